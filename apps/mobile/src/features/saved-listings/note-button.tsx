import type { SavedListing } from '@house-hunting/domain/search/saved-search-schemas';
import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { useSavedNote } from '../../api/use-saved-note';
import { SPACING } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';
import { NoteSheet } from './note-sheet';

interface NoteButtonProps {
  listing: SavedListing;
  style: StyleProp<ViewStyle>;
}

/** Opens the editor of the listing's note. `children` show the note. */
export function NoteButton({ listing, style, children }: PropsWithChildren<NoteButtonProps>): ReactElement {
  const { t } = useTranslation();
  const note = useSavedNote(listing).text;
  const [isEditing, setIsEditing] = useState(false);
  const { title } = listing;
  return (
    <>
      <Touchable
        aria-label={note === '' ? t('saved.note.addFor', { title }) : t('saved.note.editFor', { title, note })}
        hitSlop={SPACING.sm}
        onPress={() => setIsEditing(true)}
        style={style}
      >
        {children}
      </Touchable>
      {isEditing && <NoteSheet listing={listing} onClose={() => setIsEditing(false)} />}
    </>
  );
}
