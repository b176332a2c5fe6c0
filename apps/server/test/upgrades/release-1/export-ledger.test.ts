import { parse } from 'csv-parse/sync';
import { readFile } from 'node:fs/promises';
import { expect } from 'vitest';
import { runAdminCommand } from '../../../src/admin/admin-commands.ts';
import { createTemporaryPath } from '../../support/create-temporary-path.ts';
import { BOOKINGS } from './records.ts';
import { readingTest as it } from './upgrade-test.ts';

async function exportLedger(server, month) {
  const outputPath = await createTemporaryPath('ledger.csv');
  await runAdminCommand(server.dependencies, ['export-ledger', month, '--output', outputPath]);
  return parse(await readFile(outputPath), { bom: true, columns: true });
}

function sumColumn(records, columnName) {
  return records.reduce((total, record) => total + Number(record[columnName]), 0);
}

it.for([
  ['Collected KES', 5150.5],
  ['Refunded KES', 400],
])('exports a month whose %s is %d', async ([columnName, expectedTotalKes], { server }) => {
  expect(sumColumn(await exportLedger(server, '2027-01'), columnName)).toBe(expectedTotalKes);
});

it.for([
  ['active', { Type: 'booking_fee', 'M-Pesa code': 'SAC0000001', 'Time (Nairobi)': '2027-01-09 11:41:02' }],
  ['paidByQuery', { Type: 'booking_fee', 'M-Pesa code': '', 'Collected KES': '200.00' }],
  ['amountMismatch', { Type: 'booking_fee', 'Collected KES': '150.50' }],
  ['seekerDisputeRefunded', { Type: 'refund', 'M-Pesa code': 'RFD0000002', 'Refunded receipt': 'SD87C98219' }],
  ['withPaidExtraPayment', { Type: 'extra_payment', 'M-Pesa code': 'SEX0000001' }],
  ['withPaidExtraPayment', { Type: 'refund', 'M-Pesa code': 'RFD0000003', 'Refunded receipt': 'SEX0000001' }],
])('exports for the booking %s the entry %j', async ([bookingName, expectedColumns], { server }) => {
  const records = await exportLedger(server, '2027-01');

  expect(records).toContainEqual(expect.objectContaining({ Booking: BOOKINGS[bookingName].id, ...expectedColumns }));
});

it('exports the payments of erased accounts', async ({ server }) => {
  expect(await exportLedger(server, '2026-12')).toMatchObject([
    { Booking: BOOKINGS.ofErasedLister.id, Type: 'booking_fee', Listing: '' },
    { Booking: BOOKINGS.ofErasedLister.id, Type: 'refund', Listing: '' },
    { Booking: BOOKINGS.ofErasedSeeker.id, Type: 'booking_fee', Listing: 'Unconfirmed flat' },
  ]);
});
