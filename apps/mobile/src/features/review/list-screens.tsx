import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen, ScreenHeader } from '../../components/screen/screen';
import { DisputeList } from './disputes/dispute-list';
import { ReviewQueueList } from './listings/review-queue-list';
import { ListingReportList } from './moderation/listing-report-list';
import { SuspensionList } from './moderation/suspension-list';
import { PaymentLookup } from './payments/payment-lookup';
import { RefundPayoutList } from './payments/refund-payout-list';

export function ReviewQueueScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScreenHeader title={t('review.queue.title')} />
      <ReviewQueueList />
    </Screen>
  );
}

export function DisputesScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScreenHeader title={t('refunds.disputes.title')} />
      <DisputeList />
    </Screen>
  );
}

export function ListingReportsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScreenHeader title={t('review.reports.title')} />
      <ListingReportList />
    </Screen>
  );
}

export function RefundPayoutsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScreenHeader title={t('refunds.payouts.title')} />
      <RefundPayoutList />
    </Screen>
  );
}

export function SuspensionsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScreenHeader title={t('review.suspensions.title')} />
      <SuspensionList />
    </Screen>
  );
}

export function ReviewSearchScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScreenHeader title={t('refunds.lookup.title')} />
      <PaymentLookup />
    </Screen>
  );
}
