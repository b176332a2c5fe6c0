import { REJECTION_REASON_CODES } from '@house-hunting/domain/reviews/moderation-reasons';
import type { ModerationReasonInput } from '@house-hunting/domain/reviews/moderation-schemas';
import type { ListingReview } from '@house-hunting/domain/reviews/review-schemas';
import { t } from 'i18next';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiClient, useIsOffline } from '../../../api/api-context';
import { hasErrorCode } from '../../../api/api-error';
import { useAction } from '../../../api/use-action';
import { ActionButton } from '../../../components/actions/action-button';
import { ActionStatus } from '../../../components/actions/action-status';
import { ScreenFooter } from '../../../components/screen/screen';
import { Button } from '../../../ui/button';
import { Row } from '../../../ui/layout';
import { Text } from '../../../ui/text';
import { ReasonSheet } from '../reason-sheet';
import { useApplyDecision } from '../review-queries';

function getRejectionMessage({ listing, openReports }: ListingReview): string {
  if (listing.lockedUnitCount === 0) return t('review.verdict.rejectMessage');
  return openReports.length > 0 ? t('review.verdict.rejectReportedMessage') : t('review.verdict.rejectReservedMessage');
}

interface DecisionFooterProps {
  review: ListingReview;
  /** False until the contacts and pin are on screen. */
  canApprove: boolean;
  /** Called when the listing has changed since it was loaded. */
  onConflict(): Promise<unknown>;
  onDecided(): void;
  onTakeDown(): void;
}

export function DecisionFooter({
  review,
  canApprove,
  onConflict,
  onDecided,
  onTakeDown,
}: DecisionFooterProps): ReactElement {
  const { t } = useTranslation();
  const { listing } = review;
  const apiClient = useApiClient();
  const applyDecision = useApplyDecision();
  const isOffline = useIsOffline();
  const [isRejectSheetOpen, setIsRejectSheetOpen] = useState(false);

  async function decideReview(approve: boolean, reason?: ModerationReasonInput): Promise<void> {
    try {
      await applyDecision(apiClient.reviewListing(listing.id, { version: listing.version, approve, ...reason }), (t) =>
        approve ? t('review.decisions.approve') : t('review.decisions.reject'),
      );
    } catch (error) {
      if (hasErrorCode(error, 'listing_changed', 'already_decided')) await onConflict();
      throw error;
    }
    onDecided();
  }

  const approveAction = useAction(() => decideReview(true));

  const isPending = listing.status === 'pending';
  const isTakenDown = listing.status === 'rejected' && review.decisions[0]?.action === 'take_down';

  return (
    <ScreenFooter>
      <ActionStatus error={approveAction.error} />
      {isPending && (
        <Row gap="md">
          <Button
            label={t('review.verdict.reject')}
            variant="destructive"
            fill
            isDisabled={isOffline}
            onPress={() => setIsRejectSheetOpen(true)}
          />
          <ActionButton label={t('review.verdict.approve')} fill action={approveAction} isDisabled={!canApprove} />
        </Row>
      )}
      {isTakenDown && <Text weight="bold">{t('review.verdict.alreadyTakenDown')}</Text>}
      {!isPending && !isTakenDown && (
        <Button
          label={t('review.verdict.takeDown')}
          variant="destructive"
          isDisabled={isOffline}
          onPress={onTakeDown}
        />
      )}
      {isRejectSheetOpen && (
        <ReasonSheet
          title={t('review.verdict.rejectTitle')}
          message={getRejectionMessage(review)}
          actionLabel={t('review.verdict.reject')}
          presetCodes={REJECTION_REASON_CODES}
          onSubmit={(reason) => decideReview(false, reason)}
          onClose={() => setIsRejectSheetOpen(false)}
        />
      )}
    </ScreenFooter>
  );
}
