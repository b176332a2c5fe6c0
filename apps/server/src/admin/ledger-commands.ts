import { readFile, writeFile } from 'node:fs/promises';
import { resolve } from 'node:path';
import { z } from 'zod';
import type { Dependencies } from '../dependencies.ts';
import { exportLedger } from '../modules/ledger/export-ledger.ts';
import { reconcileStatement } from '../modules/ledger/reconcile-statement.ts';
import { DATE_ORDERS } from '../modules/ledger/statement-values.ts';
import { CommandError } from '../run-command.ts';
import { formatReconciliation } from './format-reconciliation.ts';

const MONTH_PATTERN = /^20\d\d-(0[1-9]|1[0-2])$/;

const dateOrderSchema = z.enum(DATE_ORDERS).optional();

/** npm runs a script in the project root, and passes the caller's working directory as `INIT_CWD`. */
function resolveArgumentPath(path: string): string {
  return resolve(process.env.INIT_CWD ?? '', path);
}

export async function runExportLedger(
  dependencies: Dependencies,
  month: string,
  outputPath = `ledger-${month}.csv`,
): Promise<string> {
  if (!MONTH_PATTERN.test(month)) throw new CommandError(`MONTH must have the form 2027-01, not "${month}".`);

  const path = resolveArgumentPath(outputPath);
  await writeFile(path, await exportLedger(dependencies, month), { flag: 'wx' }).catch((error: Error) => {
    throw new CommandError(`Cannot write the ledger (${error.message}). Pass another path with --output.`);
  });
  return `Wrote ${path}`;
}

export async function runReconcileStatement(
  dependencies: Dependencies,
  statementPath: string,
  dateOrderText?: string,
): Promise<string> {
  const { data: dateOrder, success } = dateOrderSchema.safeParse(dateOrderText);
  if (!success) throw new CommandError(`--date-order must be ${DATE_ORDERS.join(' or ')}, not "${dateOrderText}".`);

  const csvText = await readFile(resolveArgumentPath(statementPath), 'utf8').catch((error: Error) => {
    throw new CommandError(`Cannot read FILE (${error.message}).`);
  });
  return formatReconciliation(await reconcileStatement(dependencies, csvText, dateOrder));
}
