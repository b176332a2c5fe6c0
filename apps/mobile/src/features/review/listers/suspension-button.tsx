import { SUSPENSION_REASON_CODES } from '@house-hunting/domain/reviews/moderation-reasons';
import { useState, type ReactElement } from 'react';
import { useApiClient, useIsOffline } from '../../../api/api-context';
import { Button } from '../../../ui/button';
import { ReasonSheet } from '../reason-sheet';
import { useApplyDecision } from '../review-queries';

interface SuspensionButtonProps {
  listerId: string;
  isSuspended: boolean;
}

/** Suspends the lister, or lifts their suspension. */
export function SuspensionButton({ listerId, isSuspended }: SuspensionButtonProps): ReactElement {
  const apiClient = useApiClient();
  const applyDecision = useApplyDecision();
  const isOffline = useIsOffline();
  // Not derived from `isSuspended`, so that a reload cannot turn an open sheet into its opposite.
  const [openSheet, setOpenSheet] = useState<'suspend' | 'lift'>();
  const closeSheet = (): void => setOpenSheet(undefined);

  return (
    <>
      <Button
        label={isSuspended ? 'Lift suspension' : 'Suspend this lister'}
        variant={isSuspended ? 'secondary' : 'destructive'}
        isDisabled={isOffline}
        onPress={() => setOpenSheet(isSuspended ? 'lift' : 'suspend')}
      />
      {openSheet === 'suspend' && (
        <ReasonSheet
          title="Suspend lister"
          message="All their listings leave Browse, and their reservations are refunded. You can lift this later."
          actionLabel="Suspend"
          presetCodes={SUSPENSION_REASON_CODES}
          onSubmit={(input) => applyDecision(apiClient.suspendLister(listerId, input), 'Lister suspended')}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'lift' && (
        <ReasonSheet
          title="Lift suspension"
          message="They can list homes again, and their listings return to the review queue."
          actionLabel="Lift suspension"
          isDestructive={false}
          onSubmit={(input) => applyDecision(apiClient.liftSuspension(listerId, input), 'Suspension lifted')}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
