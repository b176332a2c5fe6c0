import type { ReviewCounts } from '@house-hunting/domain/reviews/review-schemas';
import { useState, type ReactElement } from 'react';
import { Screen, TabHeader } from '../../components/screen/screen';
import { Chip, ChipBar } from '../../ui/chip';
import { DisputeList } from './disputes/dispute-list';
import { ReviewQueueList } from './listings/review-queue-list';
import { ListingReportList } from './moderation/listing-report-list';
import { SuspensionList } from './moderation/suspension-list';
import { PaymentLookup } from './payments/payment-lookup';
import { RefundPayoutList } from './payments/refund-payout-list';
import { useReviewCounts } from './review-queries';

const SECTIONS: { label: string; countName?: keyof ReviewCounts; component(): ReactElement }[] = [
  { label: 'Listings', countName: 'listingCount', component: ReviewQueueList },
  { label: 'Disputes', countName: 'disputeCount', component: DisputeList },
  { label: 'Reports', countName: 'listingReportCount', component: ListingReportList },
  { label: 'Refunds to pay', countName: 'refundPayoutCount', component: RefundPayoutList },
  { label: 'Payments', component: PaymentLookup },
  { label: 'Suspended', component: SuspensionList },
];

export function ReviewScreen(): ReactElement {
  const [sectionIndex, setSectionIndex] = useState(0);
  const counts = useReviewCounts();
  const SelectedSection = SECTIONS[sectionIndex]?.component ?? ReviewQueueList;

  return (
    <Screen>
      <TabHeader title="Review" />
      <ChipBar>
        {SECTIONS.map(({ label, countName }, index) => {
          const count = countName && counts?.[countName];
          return (
            <Chip
              key={label}
              label={count ? `${label} · ${count}` : label}
              isSelected={index === sectionIndex}
              onPress={() => setSectionIndex(index)}
            />
          );
        })}
      </ChipBar>
      <SelectedSection />
    </Screen>
  );
}
