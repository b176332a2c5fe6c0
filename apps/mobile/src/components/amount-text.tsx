import { formatKes } from '@house-hunting/domain/money/kes';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Caption, Text } from '../ui/text';
import { TYPOGRAPHY } from '../ui/tokens';

interface AmountTextProps {
  amountKes: number;
  suffix: string;
  variant?: 'heading' | 'title';
  maxFontSizeMultiplier?: number;
}

export function AmountText({
  amountKes,
  suffix,
  variant = 'heading',
  maxFontSizeMultiplier,
}: AmountTextProps): ReactElement {
  // Android applies the last nested text's line height to the whole line, so the caption's own would clip the amount.
  const { lineHeight } = TYPOGRAPHY[variant];
  return (
    <Text variant={variant} maxFontSizeMultiplier={maxFontSizeMultiplier} style={styles.text}>
      {formatKes(amountKes)}{' '}
      <Caption maxFontSizeMultiplier={maxFontSizeMultiplier} style={{ lineHeight }}>
        {suffix}
      </Caption>
    </Text>
  );
}

const styles = StyleSheet.create({ text: { maxWidth: '100%' } });
