import type { ReactElement } from 'react';
import { Screen, ScreenHeader } from '../../components/screen/screen';
import { DisputeList } from './disputes/dispute-list';
import { ReviewQueueList } from './listings/review-queue-list';
import { ListingReportList } from './moderation/listing-report-list';
import { SuspensionList } from './moderation/suspension-list';
import { PaymentLookup } from './payments/payment-lookup';
import { RefundPayoutList } from './payments/refund-payout-list';

export function ReviewQueueScreen(): ReactElement {
  return (
    <Screen>
      <ScreenHeader title="Listings to review" />
      <ReviewQueueList />
    </Screen>
  );
}

export function DisputesScreen(): ReactElement {
  return (
    <Screen>
      <ScreenHeader title="Disputes" />
      <DisputeList />
    </Screen>
  );
}

export function ListingReportsScreen(): ReactElement {
  return (
    <Screen>
      <ScreenHeader title="Reports" />
      <ListingReportList />
    </Screen>
  );
}

export function RefundPayoutsScreen(): ReactElement {
  return (
    <Screen>
      <ScreenHeader title="Refunds to pay" />
      <RefundPayoutList />
    </Screen>
  );
}

export function SuspensionsScreen(): ReactElement {
  return (
    <Screen>
      <ScreenHeader title="Suspended listers" />
      <SuspensionList />
    </Screen>
  );
}

export function ReviewSearchScreen(): ReactElement {
  return (
    <Screen>
      <ScreenHeader title="Find a payment or lister" />
      <PaymentLookup />
    </Screen>
  );
}
