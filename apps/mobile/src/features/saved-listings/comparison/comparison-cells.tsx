import type { ComparisonCell } from '@house-hunting/domain/comparison/mark-best-cells';
import { formatSize } from '@house-hunting/domain/listings/listing-texts';
import type { SavedListing } from '@house-hunting/domain/search/saved-search-schemas';
import CheckIcon from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSavedNote } from '../../../api/use-saved-note';
import { ListingPhoto } from '../../../components/listing/listing-photo';
import { useAppNavigation } from '../../../components/routes';
import { Row } from '../../../ui/layout';
import { LineIcon } from '../../../ui/line-icon';
import { Caption, CompactTextProvider, Text } from '../../../ui/text';
import { createThemedStyles, useColors } from '../../../ui/theme';
import { MIN_TOUCH_SIZE, RADIUS, SPACING, TONES } from '../../../ui/tokens';
import { Touchable } from '../../../ui/touchable';
import { NoteButton } from '../note-button';
import { getStatusBadge } from '../saved-status';

const MAX_NOTE_LINE_COUNT = 8;

interface CellProps {
  listing: SavedListing;
}

export function PhotoCell({ listing }: CellProps): ReactElement {
  const styles = useStyles();
  return (
    <ListingPhoto
      photos={listing}
      size="small"
      style={[styles.photo, listing.availability === 'unavailable' && styles.faded]}
    />
  );
}

export function NameCell({ listing }: CellProps): ReactElement {
  useTranslation();
  const styles = useStyles();
  const badge = getStatusBadge(listing);
  return (
    <View accessible style={styles.cell}>
      <CompactTextProvider>
        <Text variant="caption" weight="bold" numberOfLines={2}>
          {listing.areaName}
        </Text>
        <Caption>{formatSize(listing)}</Caption>
        {badge && (
          <Text variant="badge" color={TONES[badge.tone].content}>
            {badge.label}
          </Text>
        )}
      </CompactTextProvider>
    </View>
  );
}

/** Its accessible name includes the listing's title, because a screen reader does not convey the column. */
export function ValueCell({ cell }: { cell: ComparisonCell }): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const styles = useStyles();
  const { listing, text, detail, isBest, isMissing } = cell;
  const plainColor = isMissing || listing.availability === 'unavailable' ? 'textSecondary' : 'text';
  const label = [listing.title, text, detail, isBest && t('comparison.best')].filter(Boolean).join(', ');
  return (
    <View accessible aria-label={label} style={styles.cell}>
      <Row align="flex-start" style={styles.value}>
        {isBest && <LineIcon icon={CheckIcon} size={14} strokeWidth={3} color={colors.primary} />}
        <Caption color={isBest ? 'primary' : plainColor} weight={isBest ? 'bold' : undefined} style={styles.valueText}>
          {text}
        </Caption>
      </Row>
      {detail !== undefined && <Caption>{detail}</Caption>}
    </View>
  );
}

export function NoteCell({ listing }: CellProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { text } = useSavedNote(listing);
  return (
    <NoteButton listing={listing} style={styles.note}>
      <Text variant="caption" numberOfLines={MAX_NOTE_LINE_COUNT} style={text === '' && styles.link}>
        {text === '' ? t('saved.note.addShort') : text}
      </Text>
    </NoteButton>
  );
}

export function ViewCell({ listing }: CellProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  return (
    <Touchable
      aria-label={t('comparison.viewHome', { title: listing.title })}
      onPress={() => navigation.navigate('ListingDetail', { listingId: listing.id, summary: listing })}
      style={styles.viewButton}
    >
      <Text variant="caption" weight="bold">
        {t('comparison.view')}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    cell: { flex: 1 },
    photo: { flex: 1, height: 96, borderRadius: RADIUS.control },
    faded: { opacity: 0.45 },
    value: { gap: 2 },
    valueText: { flexShrink: 1 },
    note: { flex: 1, minHeight: SPACING.xxl },
    link: { textDecorationLine: 'underline' },
    viewButton: {
      flex: 1,
      minHeight: MIN_TOUCH_SIZE,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: RADIUS.control,
      backgroundColor: colors.surface,
    },
  }),
);
