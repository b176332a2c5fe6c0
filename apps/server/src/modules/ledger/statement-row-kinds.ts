import type { StatementRow } from './parse-statement.ts';

export type StatementRowKind = 'payment' | 'charge' | 'reversal' | 'internal_transfer' | 'withdrawal' | 'no_amount';

const OWN_ACCOUNT_PATTERN = /\b(utility|mmf|working|settlement|charges paid) account\b/gi;

export function getRowKind({ amountKes, reasonType, details }: StatementRow): StatementRowKind {
  // From the first phone number or "Acc." on, Details has a name and an account number that the payer chose.
  const description = `${reasonType} ${details.split(/\d|\bAcc\./i, 1).join()}`;
  const ownAccountNames = new Set(description.toLowerCase().match(OWN_ACCOUNT_PATTERN));

  if (amountKes === 0) return 'no_amount';
  if (/\bcharge\b/i.test(description)) return 'charge';
  if (/\brevers(al|ed)\b/i.test(description)) return 'reversal';
  if (ownAccountNames.size > 1) return 'internal_transfer';
  return amountKes > 0 ? 'payment' : 'withdrawal';
}
