import { formatKes } from '@house-hunting/domain/money/kes';
import type { ReactElement } from 'react';
import { Caption, Text } from '../../ui/text';

export function RentText({
  rentKes,
  variant = 'heading',
}: {
  rentKes: number;
  variant?: 'heading' | 'title';
}): ReactElement {
  return (
    <Text variant={variant}>
      {formatKes(rentKes)} <Caption>{'/\u00a0month'}</Caption>
    </Text>
  );
}
