import type { ReactElement } from 'react';
import { AmountText } from '../amount-text';

export function RentText({ rentKes, variant }: { rentKes: number; variant?: 'heading' | 'title' }): ReactElement {
  return <AmountText amountKes={rentKes} suffix={'/\u00a0month'} variant={variant} />;
}
