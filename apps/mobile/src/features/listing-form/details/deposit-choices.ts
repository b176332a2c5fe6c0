import { parseKes } from '@house-hunting/domain/money/kes';
import { formatAmountInput } from '../../../components/forms/format-amount-input';
import type { FieldValues } from '../form-validation';

export const DEPOSIT_MONTH_COUNTS = [0, 1, 2] as const;

/** A number of months' rent, a typed amount, or null for an unstated deposit. */
export type DepositChoice = (typeof DEPOSIT_MONTH_COUNTS)[number] | 'other' | null;

/** The text of `depositKes` for `monthCount` months. It is blank while it depends on an unreadable `rentText`. */
export function formatDeposit(monthCount: number, rentText: string): string {
  const rentKes = monthCount === 0 ? 0 : parseKes(rentText);
  return rentKes === undefined ? '' : formatAmountInput(rentKes * monthCount);
}

/** Keeps `lastChoice` while the values agree with it. Resolving an edit conflict can replace them. */
export function getDepositChoice(
  { rentKes, depositKes }: Pick<FieldValues, 'rentKes' | 'depositKes'>,
  lastChoice: DepositChoice,
): DepositChoice {
  const isDeposit = (monthCount: number): boolean =>
    parseKes(formatDeposit(monthCount, rentKes)) === parseKes(depositKes);
  if (lastChoice === 'other' || (lastChoice !== null && isDeposit(lastChoice))) return lastChoice;
  if (depositKes === '') return null;
  if (parseKes(depositKes) === undefined) return 'other';
  return DEPOSIT_MONTH_COUNTS.find(isDeposit) ?? 'other';
}
