import { formatSize } from '@house-hunting/domain/listings/listing-texts';
import type { SavedListing } from '@house-hunting/domain/search/saved-search-schemas';
import PencilLineIcon from 'lucide-react-native/icons/pencil-line';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useIsOffline } from '../../api/api-context';
import { useSavedNote } from '../../api/use-saved-note';
import { joinParts } from '../../components/join-parts';
import { ListingPhoto } from '../../components/listing/listing-photo';
import { RentText } from '../../components/listing/rent-text';
import { SaveButton } from '../../components/listing/save-button';
import { useTitleLineCount } from '../../components/listing/use-title-line-count';
import { useAppNavigation } from '../../components/routes';
import { Badge } from '../../ui/badge';
import { IconText } from '../../ui/icon-text';
import { Column, Divider, Row } from '../../ui/layout';
import { SelectionIndicator } from '../../ui/selection-controls';
import { Caption, Text } from '../../ui/text';
import { createThemedStyles } from '../../ui/theme';
import { RADIUS, SPACING } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';
import { NoteButton } from './note-button';
import { getStatusBadge } from './saved-status';

const PHOTO_SIZE = 88;

function ListingSummaryView({ listing }: { listing: SavedListing }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const titleLineCount = useTitleLineCount();
  const badge = getStatusBadge(listing);
  return (
    <Row gap="md" align="flex-start" fill>
      <ListingPhoto
        photos={listing}
        size="small"
        style={[styles.photo, listing.availability === 'unavailable' && styles.faded]}
      />
      <Column fill gap="xs">
        <View>
          <RentText rentKes={listing.rentKes} />
          <Text variant="caption" weight="semibold" numberOfLines={titleLineCount}>
            {listing.title}
          </Text>
          <Caption>{joinParts([listing.areaName, formatSize(listing)])}</Caption>
        </View>
        {badge && <Badge {...badge} />}
        {listing.isUnderReview && <Caption>{t('listingParts.card.backSoon')}</Caption>}
      </Column>
    </Row>
  );
}

function RowNote({ listing }: { listing: SavedListing }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isOffline = useIsOffline();
  const { text, isUnsent } = useSavedNote(listing);
  const isEmpty = text === '';
  return (
    <>
      <NoteButton listing={listing} style={isEmpty ? styles.emptyNote : styles.note}>
        <IconText icon={PencilLineIcon} iconColor="textSecondary" color={isEmpty ? 'textSecondary' : 'text'}>
          {isEmpty ? t('saved.note.add') : text}
        </IconText>
      </NoteButton>
      {isUnsent && isOffline && !isEmpty && (
        <Text variant="badge" weight="medium" color="textSecondary">
          {t('saved.note.unsent')}
        </Text>
      )}
    </>
  );
}

interface SavedListingRowProps {
  listing: SavedListing;
  /** Makes the row a checkbox, while the user chooses listings to compare. */
  selection?: { isSelected: boolean; onToggle(): void };
}

export function SavedListingRow({ listing, selection }: SavedListingRowProps): ReactElement {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const openListing = (): void => navigation.navigate('ListingDetail', { listingId: listing.id, summary: listing });
  return (
    <Column gap="sm">
      <View>
        <Touchable
          role={selection ? 'checkbox' : 'button'}
          aria-checked={selection?.isSelected}
          onPress={selection?.onToggle ?? openListing}
          style={styles.summary}
        >
          <ListingSummaryView listing={listing} />
          <View style={styles.indicator}>
            {selection && <SelectionIndicator role="checkbox" isChecked={selection.isSelected} />}
          </View>
        </Touchable>
        {!selection && (
          <View style={styles.saveButton}>
            <SaveButton listing={listing} variant="plain" />
          </View>
        )}
      </View>
      <RowNote listing={listing} />
      <Divider />
    </Column>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    summary: { flexDirection: 'row', gap: SPACING.xs },
    photo: { width: PHOTO_SIZE, height: PHOTO_SIZE, borderRadius: RADIUS.control },
    faded: { opacity: 0.45 },
    indicator: { width: SPACING.xl },
    // Centers the 44 dp button on the indicator's position.
    saveButton: { position: 'absolute', top: -10, right: -10 },
    emptyNote: { paddingVertical: SPACING.sm },
    note: {
      marginBottom: SPACING.xs,
      paddingHorizontal: SPACING.md,
      paddingVertical: SPACING.sm,
      borderRadius: RADIUS.control,
      backgroundColor: colors.surface,
    },
  }),
);
