import { TAKEDOWN_REASON_CODES } from '@house-hunting/domain/reviews/moderation-reasons';
import type { ModerationReasonInput } from '@house-hunting/domain/reviews/moderation-schemas';
import type { ListingReview } from '@house-hunting/domain/reviews/review-schemas';
import type { ReactElement } from 'react';
import { useApiClient } from '../../../api/api-context';
import { hasErrorCode } from '../../../api/api-error';
import { useAppNavigation } from '../../../components/routes';
import { ReasonSheet } from '../reason-sheet';
import { useApplyDecision } from '../review-queries';

interface TakeDownSheetProps {
  review: ListingReview;
  onConflict(): Promise<unknown>;
  onClose(): void;
}

/** A takedown leads to the lister, whose other listings and account are the next decision. */
export function TakeDownSheet({ review: { listing, lister }, onConflict, onClose }: TakeDownSheetProps): ReactElement {
  const apiClient = useApiClient();
  const navigation = useAppNavigation();
  const applyDecision = useApplyDecision();

  async function takeDownListing(input: ModerationReasonInput): Promise<void> {
    try {
      await applyDecision(apiClient.takeDownListing(listing.id, input), 'Listing taken down');
    } catch (error) {
      if (hasErrorCode(error, 'already_decided')) await onConflict();
      throw error;
    }
    navigation.popTo('Lister', { listerId: lister.id });
  }

  return (
    <ReasonSheet
      title="Take down listing"
      message="It leaves Browse at once, and anyone who has reserved it gets a refund."
      actionLabel="Take down"
      presetCodes={TAKEDOWN_REASON_CODES}
      onSubmit={takeDownListing}
      onClose={onClose}
    />
  );
}
