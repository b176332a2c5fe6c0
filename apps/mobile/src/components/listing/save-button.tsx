import type { ListingSummary } from '@house-hunting/domain/listings/listing-schemas';
import HeartIcon from 'lucide-react-native/icons/heart';
import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getErrorMessage } from '../../api/error-messages';
import { useSavedListing } from '../../api/saved-listing-queries';
import { useAction } from '../../api/use-action';
import { useSavedNote } from '../../api/use-saved-note';
import { useSetSaved } from '../../api/use-set-saved';
import { useIsGuest } from '../../api/viewer-context';
import { useDevice } from '../../device/device-context';
import { Card } from '../../ui/card';
import { IconButton, type IconButtonProps } from '../../ui/icon-button';
import { Text } from '../../ui/text';
import { useToast } from '../../ui/toast';
import { ActionSheet } from '../actions/action-sheet';

interface SaveButtonProps {
  listing: ListingSummary;
  variant?: IconButtonProps['variant'];
}

interface SaveToggleProps extends SaveButtonProps {
  isSaved: boolean;
  serverNote: string | undefined;
}

interface RemoveSheetProps {
  note: string;
  onRemove(): void;
  onClose(): void;
}

function RemoveSheet({ note, onRemove, onClose }: RemoveSheetProps): ReactElement {
  const { t } = useTranslation();
  const isGuest = useIsGuest();
  const action = useAction(async () => {
    onClose();
    onRemove();
  });
  return (
    <ActionSheet
      title={t('saved.remove.title')}
      message={t('saved.remove.message')}
      actionLabel={t('saved.remove.action')}
      action={action}
      isDestructive
      worksOffline={isGuest}
      onClose={onClose}
    >
      <Card>
        <Text>{note}</Text>
      </Card>
    </ActionSheet>
  );
}

// Memoized, so that a change to the list re-renders only the button whose state changed.
const SaveToggle = memo(function SaveToggle({
  listing,
  variant = 'floating',
  isSaved,
  serverNote,
}: SaveToggleProps): ReactElement {
  const { t } = useTranslation();
  const setSaved = useSetSaved(listing);
  const device = useDevice();
  const showToast = useToast();
  const note = useSavedNote({ id: listing.id, note: serverNote }).text;
  const [isConfirming, setIsConfirming] = useState(false);

  function toggleSaved(): void {
    device.triggerHaptic('selection');
    setSaved(!isSaved).catch((error: unknown) => showToast(() => getErrorMessage(error)));
  }

  return (
    <>
      <IconButton
        icon={HeartIcon}
        label={isSaved ? t('listingParts.unsave') : t('listingParts.save')}
        variant={variant}
        fillColor={isSaved ? 'error' : undefined}
        onPress={isSaved && note !== '' ? () => setIsConfirming(true) : toggleSaved}
      />
      {isConfirming && isSaved && (
        <RemoveSheet note={note} onRemove={toggleSaved} onClose={() => setIsConfirming(false)} />
      )}
    </>
  );
});

export function SaveButton(buttonProps: SaveButtonProps): ReactElement {
  const savedListing = useSavedListing(buttonProps.listing.id);
  return <SaveToggle {...buttonProps} isSaved={savedListing !== undefined} serverNote={savedListing?.note} />;
}
