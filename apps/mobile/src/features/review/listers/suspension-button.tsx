import { SUSPENSION_REASON_CODES } from '@house-hunting/domain/reviews/moderation-reasons';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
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
  const { t } = useTranslation();
  const apiClient = useApiClient();
  const applyDecision = useApplyDecision();
  const isOffline = useIsOffline();
  // Not derived from `isSuspended`, so that a reload cannot turn an open sheet into its opposite.
  const [openSheet, setOpenSheet] = useState<'suspend' | 'lift'>();
  const closeSheet = (): void => setOpenSheet(undefined);

  return (
    <>
      <Button
        label={isSuspended ? t('review.suspensions.lift') : t('review.suspensions.open')}
        variant={isSuspended ? 'secondary' : 'destructive'}
        isDisabled={isOffline}
        onPress={() => setOpenSheet(isSuspended ? 'lift' : 'suspend')}
      />
      {openSheet === 'suspend' && (
        <ReasonSheet
          title={t('review.suspensions.suspendTitle')}
          message={t('review.suspensions.suspendMessage')}
          actionLabel={t('review.suspensions.suspend')}
          presetCodes={SUSPENSION_REASON_CODES}
          onSubmit={(input) =>
            applyDecision(apiClient.suspendLister(listerId, input), (t) => t('review.suspensions.suspended'))
          }
          onClose={closeSheet}
        />
      )}
      {openSheet === 'lift' && (
        <ReasonSheet
          title={t('review.suspensions.lift')}
          message={t('review.suspensions.liftMessage')}
          actionLabel={t('review.suspensions.lift')}
          isDestructive={false}
          onSubmit={(input) =>
            applyDecision(apiClient.liftSuspension(listerId, input), (t) => t('review.suspensions.lifted'))
          }
          onClose={closeSheet}
        />
      )}
    </>
  );
}
