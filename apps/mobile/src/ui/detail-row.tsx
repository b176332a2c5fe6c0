import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Row } from './layout';
import { Text } from './text';
import { SPACING } from './tokens';

interface DetailRowProps {
  label: string;
  value: string;
  isTotal?: boolean;
}

export function DetailRow({ label, value, isTotal }: DetailRowProps): ReactElement {
  const weight = isTotal ? 'bold' : 'medium';
  return (
    <Row justify="space-between" wrap style={styles.row}>
      <Text color={isTotal ? 'text' : 'textSecondary'} weight={weight} style={styles.label}>
        {label}
      </Text>
      <Text weight={weight} align="right" selectable style={styles.value}>
        {value}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { columnGap: SPACING.md },
  label: { maxWidth: '100%' },
  // No flexShrink: Yoga gives the only child that both grows and shrinks a basis of 0, so it would never wrap.
  value: { flexGrow: 1, maxWidth: '100%' },
});
