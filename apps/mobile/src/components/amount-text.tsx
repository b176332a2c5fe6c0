import { formatKes } from '@house-hunting/domain/money/kes';
import type { ReactElement } from 'react';
import { Caption, Text } from '../ui/text';
import { TYPOGRAPHY } from '../ui/tokens';

interface AmountTextProps {
  amountKes: number;
  suffix: string;
  variant?: 'heading' | 'title';
}

export function AmountText({ amountKes, suffix, variant = 'heading' }: AmountTextProps): ReactElement {
  // Android applies the last nested text's line height to the whole line, so the caption's own would clip the amount.
  const { lineHeight } = TYPOGRAPHY[variant];
  return (
    <Text variant={variant}>
      {formatKes(amountKes)} <Caption style={{ lineHeight }}>{suffix}</Caption>
    </Text>
  );
}
