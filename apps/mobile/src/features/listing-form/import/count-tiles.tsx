import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { formatNumber } from '@house-hunting/domain/money/kes';
import { Row } from '../../../ui/layout';
import { Caption, Text } from '../../../ui/text';
import { createThemedStyles } from '../../../ui/theme';
import { COMPACT_MAX_FONT_SCALE, RADIUS, SPACING } from '../../../ui/tokens';
import { Touchable } from '../../../ui/touchable';

interface CountTilesProps<Value> {
  tiles: { value: Value; label: string; count: number }[];
  selectedValue: Value | undefined;
  /** Receives undefined when the selected tile is pressed again. */
  onSelect(value: NoInfer<Value> | undefined): void;
}

/** Totals that also filter the list below them. */
export function CountTiles<Value extends string>({
  tiles,
  selectedValue,
  onSelect,
}: CountTilesProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <Row gap="sm" align="stretch">
      {tiles.map(({ value, label, count }) => (
        <Touchable
          key={value}
          role="checkbox"
          aria-label={`${label}: ${count}`}
          aria-checked={value === selectedValue}
          disabled={count === 0 && value !== selectedValue}
          onPress={() => onSelect(value === selectedValue ? undefined : value)}
          style={[styles.tile, value === selectedValue && styles.selected]}
        >
          <Text variant="title" maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
            {formatNumber(count)}
          </Text>
          <Caption maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>{label}</Caption>
        </Touchable>
      ))}
    </Row>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    tile: {
      flex: 1,
      paddingVertical: 10,
      paddingLeft: SPACING.md,
      paddingRight: SPACING.xs,
      borderWidth: 2,
      borderColor: colors.surface,
      borderRadius: RADIUS.card,
      backgroundColor: colors.surface,
    },
    selected: { borderColor: colors.text },
  }),
);
