import type { Listing } from '@house-hunting/domain/listings/listing-schemas';
import { REJECTION_REASON_CODES, TAKEDOWN_REASON_CODES } from '@house-hunting/domain/reviews/moderation-reasons';
import type { ModerationReasonInput } from '@house-hunting/domain/reviews/moderation-schemas';
import { useState, type ReactElement } from 'react';
import { useApiClient, useIsOffline } from '../../../api/api-context';
import { hasErrorCode } from '../../../api/api-error';
import { useAction } from '../../../api/use-action';
import { ActionButton } from '../../../components/actions/action-button';
import { ActionStatus } from '../../../components/actions/action-status';
import { ScreenFooter } from '../../../components/screen/screen';
import { Button } from '../../../ui/button';
import { Row } from '../../../ui/layout';
import { ReasonSheet } from '../reason-sheet';
import { useApplyDecision } from '../review-queries';

interface DecisionFooterProps {
  listing: Listing;
  /** False until the contacts and pin are on screen. */
  canApprove: boolean;
  /** Called when the listing has changed since it was loaded. */
  onConflict(): Promise<unknown>;
  onDecided(): void;
}

export function DecisionFooter({ listing, canApprove, onConflict, onDecided }: DecisionFooterProps): ReactElement {
  const apiClient = useApiClient();
  const applyDecision = useApplyDecision();
  const isOffline = useIsOffline();
  const [openSheet, setOpenSheet] = useState<'reject' | 'takeDown'>();
  const closeSheet = (): void => setOpenSheet(undefined);

  async function decideReview(approve: boolean, reason?: ModerationReasonInput): Promise<void> {
    try {
      await applyDecision(
        apiClient.reviewListing(listing.id, { version: listing.version, approve, ...reason }),
        approve ? 'Approved' : 'Rejected',
      );
    } catch (error) {
      if (hasErrorCode(error, 'listing_changed', 'already_decided')) await onConflict();
      throw error;
    }
    onDecided();
  }

  const approveAction = useAction(() => decideReview(true));

  return (
    <ScreenFooter>
      <ActionStatus error={approveAction.error} />
      {listing.status === 'pending' ? (
        <Row gap="md">
          <Button
            label="Reject"
            variant="destructive"
            fill
            isDisabled={isOffline}
            onPress={() => setOpenSheet('reject')}
          />
          <ActionButton label="Approve" fill action={approveAction} isDisabled={!canApprove} />
        </Row>
      ) : (
        <Button
          label="Take down"
          variant="destructive"
          isDisabled={isOffline}
          onPress={() => setOpenSheet('takeDown')}
        />
      )}
      {openSheet === 'reject' && (
        <ReasonSheet
          title="Reject listing"
          message="The lister sees this reason, and can fix the listing and submit it again."
          actionLabel="Reject"
          presetCodes={REJECTION_REASON_CODES}
          onSubmit={(reason) => decideReview(false, reason)}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'takeDown' && (
        <ReasonSheet
          title="Take down listing"
          message="It leaves Browse at once, and anyone who has reserved it gets a refund."
          actionLabel="Take down"
          presetCodes={TAKEDOWN_REASON_CODES}
          onSubmit={(reason) =>
            applyDecision(apiClient.takeDownListing(listing.id, reason), 'Listing taken down').then(onDecided)
          }
          onClose={closeSheet}
        />
      )}
    </ScreenFooter>
  );
}
