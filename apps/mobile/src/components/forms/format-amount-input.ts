import { formatNumber } from '@house-hunting/domain/money/kes';

/** The text that an `AmountField` shows for `amountKes`. */
export function formatAmountInput(amountKes: number | null | undefined): string {
  return typeof amountKes === 'number' ? formatNumber(amountKes) : '';
}
