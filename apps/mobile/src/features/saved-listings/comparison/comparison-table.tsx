import type { ComparisonRow } from '@house-hunting/domain/comparison/term-rows';
import type { SavedListing } from '@house-hunting/domain/search/saved-search-schemas';
import CheckIcon from 'lucide-react-native/icons/check';
import type { ComponentType, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedScrollHandler, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { ScreenFooter } from '../../../components/screen/screen';
import { IconText } from '../../../ui/icon-text';
import { Row } from '../../../ui/layout';
import { Caption, Text } from '../../../ui/text';
import { createThemedStyles } from '../../../ui/theme';
import { SPACING } from '../../../ui/tokens';
import { NameCell, NoteCell, PhotoCell, ValueCell, ViewCell } from './comparison-cells';

/** Fits a name such as Kawangware on one line. Four columns fit a screen of 390 dp, and three one of 320 dp. */
const MIN_COLUMN_WIDTH = 81;
/** Two columns fit a screen of 360 dp, and the edge of a third shows that the table scrolls. */
const MAX_COLUMN_SCALE = 1.8;
const COLUMN_GAP = SPACING.sm;
const NAME_ROW_INDEX = 1;

interface ComparisonTableProps {
  listings: SavedListing[];
  rows: ComparisonRow[];
  /** Only a saved listing has a note. */
  hasNotes?: boolean;
}

/** When the columns do not fit, they scroll sideways and the row labels stay in place. */
export function ComparisonTable({ listings, rows, hasNotes }: ComparisonTableProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { width: screenWidth } = useSafeAreaFrame();
  const { fontScale } = useWindowDimensions();
  const columnWidth = MIN_COLUMN_WIDTH * Math.min(fontScale, MAX_COLUMN_SCALE);
  const minWidth = listings.length * (columnWidth + COLUMN_GAP) - COLUMN_GAP + 2 * SPACING.screen;
  const allCells = rows.flatMap((row) => row.cells);

  const scrollX = useSharedValue(0);
  const handleScroll = useAnimatedScrollHandler((event) => scrollX.set(event.contentOffset.x));
  const translationStyle = useAnimatedStyle(() => ({ transform: [{ translateX: scrollX.get() }] }));
  const pinnedStyle = [{ width: screenWidth - 2 * SPACING.screen }, translationStyle];

  const renderLabel = (label: string): ReactElement => (
    <Animated.View style={pinnedStyle}>
      <Text variant="badge" color="textSecondary" role="heading">
        {label}
      </Text>
    </Animated.View>
  );
  const renderCells = (Cell: ComponentType<{ listing: SavedListing }>): ReactElement => (
    <Row align="flex-start" style={styles.cells}>
      {listings.map((listing) => (
        <Cell key={listing.id} listing={listing} />
      ))}
    </Row>
  );

  return (
    <Animated.ScrollView
      horizontal
      bounces={false}
      keyboardShouldPersistTaps="handled"
      onScroll={handleScroll}
      scrollEventThrottle={16}
    >
      <View style={{ width: Math.max(screenWidth, minWidth) }}>
        <ScrollView
          stickyHeaderIndices={[NAME_ROW_INDEX]}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          {renderCells(PhotoCell)}
          <View style={[styles.row, styles.nameRow]}>{renderCells(NameCell)}</View>
          {rows.map(({ name, label, cells }) => (
            <View key={name} style={styles.row}>
              {renderLabel(label)}
              <Row align="flex-start" style={styles.cells}>
                {cells.map((cell) => (
                  <ValueCell key={cell.listing.id} cell={cell} />
                ))}
              </Row>
            </View>
          ))}
          {hasNotes && (
            <View style={styles.row}>
              {renderLabel(t('saved.note.title'))}
              {renderCells(NoteCell)}
            </View>
          )}
          <Animated.View style={[styles.legend, pinnedStyle]}>
            {allCells.some((cell) => cell.isBest) && (
              <IconText icon={CheckIcon} iconColor="primary" color="textSecondary">
                {t('comparison.legend')}
              </IconText>
            )}
            {allCells.some((cell) => cell.isLowerBound) && <Caption>{t('comparison.minimumLegend')}</Caption>}
          </Animated.View>
        </ScrollView>
        <ScreenFooter>{renderCells(ViewCell)}</ScreenFooter>
      </View>
    </Animated.ScrollView>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    content: { paddingHorizontal: SPACING.screen, paddingTop: SPACING.xs, paddingBottom: SPACING.lg },
    row: { gap: SPACING.xs, paddingVertical: 10, borderBottomWidth: 1, borderColor: colors.border },
    nameRow: { paddingTop: SPACING.sm, backgroundColor: colors.background },
    cells: { gap: COLUMN_GAP },
    legend: { gap: SPACING.xs, paddingTop: SPACING.md },
  }),
);
