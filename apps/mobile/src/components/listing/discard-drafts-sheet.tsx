import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { deleteDrafts } from '../../api/storage/listing-drafts';
import { useAction } from '../../api/use-action';
import { useSignedInState } from '../../api/viewer-context';
import { useDevice } from '../../device/device-context';
import { ActionSheet } from '../actions/action-sheet';

interface DiscardDraftsSheetProps {
  title: string;
  listingIds: string[];
  onClose(): void;
}

export function DiscardDraftsSheet({ title, listingIds, onClose }: DiscardDraftsSheetProps): ReactElement {
  const { t } = useTranslation();
  const device = useDevice();
  const { draftStore } = useSignedInState().storage;
  const discardAction = useAction(() => deleteDrafts(draftStore, device.photos, listingIds).then(onClose));

  return (
    <ActionSheet
      title={title}
      message={t('myListings.draft.discardMessage')}
      actionLabel={t('myListings.delete')}
      isDestructive
      worksOffline
      action={discardAction}
      onClose={onClose}
    />
  );
}
