import { parseArgs } from 'node:util';
import type { Dependencies } from '../dependencies.ts';
import { CommandError } from '../run-command.ts';
import { runEraseAccounts, runResetSignInLimits, runSetRole } from './account-commands.ts';
import { runExportLedger, runReconcileStatement } from './ledger-commands.ts';
import { runRegisterPaymentUrls } from './payment-commands.ts';
import { runSetBookingFee, runSetLockHours } from './settings-commands.ts';

/** Every command takes one argument and at most one option, and returns the text to print. */
interface AdminCommand {
  optionName?: string;
  handler: (dependencies: Dependencies, argument: string, optionValue?: string) => Promise<string>;
}

interface Invocation extends AdminCommand {
  argument: string;
  optionValue?: string;
}

export const ADMIN_USAGE = `Usage: npm run admin -- COMMAND

  grant-verifier PHONE        Make an existing account a verifier
  revoke-verifier PHONE       Make a verifier an ordinary user
  reset-sign-in-limits PHONE  Clear a number's lockout and code limits
  erase-accounts FILE         After a restore, erase the accounts whose ids FILE lists, one a line
  set-booking-fee KES         Set the fee of new bookings
  set-lock-hours HOURS        Set how long new bookings lock their listing
  register-payment-urls PHONE Register with Daraja for Paybill payments; PHONE is the organization's
  export-ledger MONTH         Write the collections and refunds of a month (2027-01) to ledger-MONTH.csv
    --output FILE             Write to FILE instead
  reconcile-statement FILE    Settle and compare the transactions of an M-Pesa statement (CSV)
    --date-order ORDER        day-first or month-first, for dates that a spreadsheet made ambiguous`;

const ADMIN_COMMANDS = new Map<string, AdminCommand>([
  ['grant-verifier', { handler: (dependencies, phone) => runSetRole(dependencies, phone, 'verifier') }],
  ['revoke-verifier', { handler: (dependencies, phone) => runSetRole(dependencies, phone, 'user') }],
  ['reset-sign-in-limits', { handler: runResetSignInLimits }],
  ['erase-accounts', { handler: runEraseAccounts }],
  ['set-booking-fee', { handler: runSetBookingFee }],
  ['set-lock-hours', { handler: runSetLockHours }],
  ['register-payment-urls', { handler: runRegisterPaymentUrls }],
  ['export-ledger', { handler: runExportLedger, optionName: 'output' }],
  ['reconcile-statement', { handler: runReconcileStatement, optionName: 'date-order' }],
]);

function createUsageError(cause: string): CommandError {
  return new CommandError(`${cause}\n\n${ADMIN_USAGE}`);
}

function parseOptions(args: string[], optionName?: string): { positionals: string[]; optionValue?: string } {
  const options = optionName ? { [optionName]: { type: 'string' as const } } : {};
  try {
    const { positionals, values } = parseArgs({ args, options, allowPositionals: true });
    return { positionals, optionValue: optionName && values[optionName] };
  } catch (error) {
    throw createUsageError((error as Error).message);
  }
}

export function parseAdminArguments([commandName = '', ...args]: string[]): Invocation {
  const command = ADMIN_COMMANDS.get(commandName);
  if (!command) throw createUsageError(`Unknown command "${commandName}".`);

  const { positionals, optionValue } = parseOptions(args, command.optionName);
  const [argument] = positionals;
  if (argument === undefined) throw createUsageError(`${commandName} needs an argument.`);
  if (positionals.length > 1)
    throw createUsageError(
      `${commandName} takes 1 argument, not ${positionals.length}. Quote a value that has spaces.`,
    );
  return { ...command, argument, optionValue };
}

/** Returns the text to print. */
export async function runAdminCommand(dependencies: Dependencies, args: string[]): Promise<string> {
  const { handler, argument, optionValue } = parseAdminArguments(args);
  return handler(dependencies, argument, optionValue);
}
