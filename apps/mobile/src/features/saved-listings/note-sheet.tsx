import { MAX_SAVED_NOTE_LENGTH, type SavedListing } from '@house-hunting/domain/search/saved-search-schemas';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useViewerState } from '../../api/viewer-context';
import { saveUnsentNote } from '../../api/storage/unsent-notes';
import { useSavedNote } from '../../api/use-saved-note';
import { useOnBackground } from '../../device/use-on-background';
import { Button } from '../../ui/button';
import { Sheet } from '../../ui/sheet';
import { TextField } from '../../ui/text-field';
import { useToast } from '../../ui/toast';

/** Every way of leaving the sheet saves the text, including leaving the app. */
export function NoteSheet({ listing, onClose }: { listing: SavedListing; onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const { unsentNoteStore } = useViewerState().storage;
  const showToast = useToast();
  const savedText = useSavedNote(listing).text;
  const [editedText, setEditedText] = useState<string>();

  function saveNote(): void {
    if (editedText === undefined || editedText.trim() === savedText) return;
    saveUnsentNote(unsentNoteStore, listing.id, editedText.trim()).catch(() =>
      showToast((t) => t('saved.note.storageFailed')),
    );
  }

  function saveAndClose(): void {
    saveNote();
    onClose();
  }

  useOnBackground(saveNote);

  return (
    <Sheet
      title={t('saved.note.title')}
      onClose={saveAndClose}
      footer={<Button label={t('common.save')} onPress={saveAndClose} />}
    >
      <TextField
        label={listing.title}
        hint={t('saved.note.hint')}
        placeholder={t('saved.note.placeholder')}
        multiline
        maxLength={MAX_SAVED_NOTE_LENGTH}
        value={editedText ?? savedText}
        onChangeText={setEditedText}
      />
    </Sheet>
  );
}
