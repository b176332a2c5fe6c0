import { TAKEDOWN_REASON_CODES } from '@house-hunting/domain/reviews/moderation-reasons';
import type { ModerationReasonInput } from '@house-hunting/domain/reviews/moderation-schemas';
import type { ListingReview } from '@house-hunting/domain/reviews/review-schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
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
  const { t } = useTranslation();
  const apiClient = useApiClient();
  const navigation = useAppNavigation();
  const applyDecision = useApplyDecision();

  async function takeDownListing(input: ModerationReasonInput): Promise<void> {
    try {
      await applyDecision(apiClient.takeDownListing(listing.id, input), (t) => t('review.verdict.takenDown'));
    } catch (error) {
      if (hasErrorCode(error, 'already_decided')) await onConflict();
      throw error;
    }
    navigation.popTo('Lister', { listerId: lister.id });
  }

  return (
    <ReasonSheet
      title={t('review.verdict.takeDownTitle')}
      message={t('review.verdict.takeDownMessage')}
      actionLabel={t('review.verdict.takeDown')}
      presetCodes={TAKEDOWN_REASON_CODES}
      onSubmit={takeDownListing}
      onClose={onClose}
    />
  );
}
