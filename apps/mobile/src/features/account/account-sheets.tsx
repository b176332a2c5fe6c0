import { LEGAL_PAGE_NAMES, LEGAL_PAGE_TITLES } from '@house-hunting/domain/settings/settings-schemas';
import { formatCount } from '@house-hunting/domain/text/format-count';
import FileTextIcon from 'lucide-react-native/icons/file-text';
import ReceiptIcon from 'lucide-react-native/icons/receipt';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useApiClient } from '../../api/api-context';
import { useSession } from '../../api/session-provider';
import { useAction } from '../../api/use-action';
import { useReloadQueries } from '../../api/use-api-query';
import { usePreference, useSetPreferences } from '../../api/use-preferences';
import { ActionSheet } from '../../components/actions/action-sheet';
import { useOpenUrl } from '../../components/actions/use-open-url';
import { MenuRow } from '../../ui/menu-row';
import { Notice } from '../../ui/notice';
import { SelectionRow } from '../../ui/selection-controls';
import { Sheet } from '../../ui/sheet';
import { Caption, Text } from '../../ui/text';

interface AccountSheetProps {
  onClose(): void;
}

export function DataSaverSheet({ onClose }: AccountSheetProps): ReactElement {
  const setPreferences = useSetPreferences();
  const isDataSaverOn = usePreference('isDataSaverOn');
  return (
    <Sheet title="Data saver" onClose={onClose}>
      <Text color="textSecondary">
        Photos load smaller and maps load only when you tap them, so your bundle lasts longer.
      </Text>
      <SelectionRow
        role="checkbox"
        label="Use Data saver"
        isChecked={isDataSaverOn}
        onPress={() => setPreferences({ isDataSaverOn: !isDataSaverOn })}
      />
    </Sheet>
  );
}

export function BlockedUsersSheet({
  blockedUserCount,
  onClose,
}: AccountSheetProps & { blockedUserCount: number }): ReactElement {
  const apiClient = useApiClient();
  const reloadQueries = useReloadQueries();
  const unblockAction = useAction(async () => {
    await apiClient.unblockUsers();
    onClose();
    await reloadQueries('blockedUserCount', 'savedListings');
  });
  return (
    <ActionSheet
      title="Hidden listers"
      message={`You have hidden the homes of ${formatCount(blockedUserCount, 'lister')}.`}
      actionLabel="Show them again"
      action={unblockAction}
      onClose={onClose}
    />
  );
}

export function LegalSheet({ onClose }: AccountSheetProps): ReactElement {
  const apiClient = useApiClient();
  const openUrl = useOpenUrl();
  return (
    <Sheet title="Privacy and terms" onClose={onClose}>
      <View>
        {LEGAL_PAGE_NAMES.map((pageName) => (
          <MenuRow
            key={pageName}
            icon={FileTextIcon}
            label={LEGAL_PAGE_TITLES[pageName]}
            onPress={() => openUrl(apiClient.getLegalPageUrl(pageName))}
          />
        ))}
      </View>
      <Caption>
        Town names and positions: GeoNames (CC BY 4.0). Furniture models in the sign-in picture: Scopia and Blend Swap
        contributors (CC BY 3.0).
      </Caption>
    </Sheet>
  );
}

export function SignOutSheet({ onClose }: AccountSheetProps): ReactElement {
  const { endSession } = useSession();
  const signOutAction = useAction(() => endSession('signed_out'));
  return (
    <ActionSheet
      title="Sign out?"
      message="You will need a new code to sign in again. Your bookings and listings stay in your account."
      actionLabel="Sign out"
      action={signOutAction}
      worksOffline
      onClose={onClose}
    />
  );
}

export function DeletionSheet({ onClose }: AccountSheetProps): ReactElement {
  const apiClient = useApiClient();
  const { endSession } = useSession();
  const deleteAction = useAction(async () => {
    await apiClient.requestDeletion();
    await endSession('deleted');
  });
  return (
    <ActionSheet
      title="Delete your data?"
      message="You are signed out at once and your reservations end. We erase your profile, listings, photos, saved homes and alerts. This cannot be undone."
      actionLabel="Delete my data"
      isDestructive
      action={deleteAction}
      onClose={onClose}
    >
      <Notice
        tone="neutral"
        icon={ReceiptIcon}
        title="What we keep"
        message="The amount, date and receipt of each payment, without your name or number. If a payment, dispute or refund is still open, we keep what we need until it is settled. For a year, a scrambled form of your number stays linked to past disputes and listing decisions."
      />
    </ActionSheet>
  );
}
