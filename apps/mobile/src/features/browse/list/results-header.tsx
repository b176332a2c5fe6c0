import ChevronDownIcon from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { BrowseSort } from '../../../api/storage/preferences';
import { Row } from '../../../ui/layout';
import { Caption } from '../../../ui/text';
import { useColors } from '../../../ui/theme';
import { SPACING } from '../../../ui/tokens';
import { Touchable } from '../../../ui/touchable';
import { useAnnouncement } from '../../../ui/use-announcement';
import { formatCappedCount, getSortLabel } from '../filter-labels';
import { SortSheet } from './sort-sheet';

export function ResultsHeader({ listingCount, sort }: { listingCount: number; sort: BrowseSort }): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const [isSortSheetOpen, setIsSortSheetOpen] = useState(false);
  const countText = t('browse.list.verifiedCount', { count: listingCount, countText: formatCappedCount(listingCount) });
  useAnnouncement(countText);

  return (
    <Row justify="space-between" wrap style={styles.row}>
      <Caption weight="bold" color="text">
        {countText}
      </Caption>
      <Touchable hitSlop={SPACING.md} onPress={() => setIsSortSheetOpen(true)} style={styles.sortButton}>
        <Caption>{getSortLabel(sort)}</Caption>
        <ChevronDownIcon size={16} color={colors.textSecondary} />
      </Touchable>
      {isSortSheetOpen && <SortSheet sort={sort} onClose={() => setIsSortSheetOpen(false)} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { columnGap: SPACING.md },
  sortButton: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs, minHeight: 32 },
});
