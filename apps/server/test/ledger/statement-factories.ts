import { formatNairobiTime } from '@house-hunting/domain/time/nairobi-time';
import { stringify } from 'csv-stringify/sync';
import { reconcileStatement } from '../../src/modules/ledger/reconcile-statement.ts';

const COLUMNS = {
  receipt: 'Receipt No.',
  time: 'Completion Time',
  initiationTime: 'Initiation Time',
  details: 'Details',
  status: 'Transaction Status',
  paidIn: 'Paid In',
  withdrawn: 'Withdrawn',
  balance: 'Balance',
  balanceConfirmed: 'Balance Confirmed',
  reasonType: 'Reason Type',
  otherParty: 'Other Party Info',
  linkedReceipt: 'Linked Transaction ID',
  account: 'A/C No.',
};

const DEFAULT_ROW = {
  receipt: 'SBK7XY12AB',
  time: '09-01-2027 09:41:00',
  details: 'Pay Bill Online from 2547****001 - TEST PAYER',
  status: 'Completed',
  paidIn: '200.00',
  balance: '1,200.00',
  reasonType: 'Pay Bill Online',
  otherParty: '2547****001 - TEST PAYER',
};

/** Each element of `rows` overrides the cells of a completed payment of KES 200. */
export function createStatementCsv(rows, csvOptions = {}) {
  const records = rows.map((row) => ({ ...DEFAULT_ROW, ...row }));
  return stringify(records, { header: true, columns: COLUMNS, ...csvOptions });
}

export function createPaymentRow(booking, overrides = {}) {
  const time = formatNairobiTime(booking.createdAt, 'dd-MM-yyyy HH:mm:ss');
  return { receipt: booking.receiptCode ?? DEFAULT_ROW.receipt, time, account: booking.id, ...overrides };
}

export function createWithdrawalRow(reasonType, overrides = {}) {
  return { receipt: 'SPAY0UT001', paidIn: '', withdrawn: '-200.00', reasonType, details: reasonType, ...overrides };
}

/** Returns the reconciliation, with the `outcomes` of its results. */
export async function reconcileRows(server, rows) {
  const reconciliation = await reconcileStatement(server.dependencies, createStatementCsv(rows));
  return { ...reconciliation, outcomes: reconciliation.results.map((result) => result.outcome) };
}
