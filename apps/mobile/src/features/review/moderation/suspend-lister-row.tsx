import { SUSPENSION_REASON_CODES } from '@house-hunting/domain/reviews/moderation-reasons';
import type { ListingReview } from '@house-hunting/domain/reviews/review-schemas';
import BanIcon from 'lucide-react-native/icons/ban';
import { useState, type ReactElement } from 'react';
import { useApiClient } from '../../../api/api-context';
import { useAppNavigation } from '../../../components/routes';
import { MenuRow } from '../../../ui/menu-row';
import { Notice } from '../../../ui/notice';
import { ReasonSheet } from '../reason-sheet';
import { useApplyDecision } from '../review-queries';

export function SuspendListerRow({ lister }: { lister: ListingReview['lister'] }): ReactElement {
  const apiClient = useApiClient();
  const navigation = useAppNavigation();
  const applyDecision = useApplyDecision();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (lister.isSuspended) return <Notice tone="error" icon={BanIcon} title="This lister is suspended" />;

  return (
    <>
      <MenuRow icon={BanIcon} label="Suspend this lister" isDestructive onPress={() => setIsSheetOpen(true)} />
      {isSheetOpen && (
        <ReasonSheet
          title="Suspend lister"
          message="All their listings leave Browse, and their reservations are refunded. You can lift this later under Suspended."
          actionLabel="Suspend"
          presetCodes={SUSPENSION_REASON_CODES}
          onSubmit={(reason) =>
            applyDecision(apiClient.suspendLister(lister.id, reason), 'Lister suspended').then(navigation.goBack)
          }
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
