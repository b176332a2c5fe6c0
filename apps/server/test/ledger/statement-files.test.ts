import { readFile } from 'node:fs/promises';
import { formatNairobiTime } from '@house-hunting/domain/time/nairobi-time';
import { expect } from 'vitest';
import { settlePayment } from '../../src/modules/bookings/payments/settle-payment.ts';
import { reconcileStatement } from '../../src/modules/ledger/reconcile-statement.ts';
import { createPendingBooking } from '../support/factories.ts';
import { it } from '../support/server-test.ts';

const PAID_BOOKING_COUNT = 3;

/** Creates the bookings that the file names, and returns the outcomes of reconciling it. */
async function reconcileFile(server, name) {
  const template = await readFile(new URL(`fixtures/statement-${name}.csv`, import.meta.url), 'utf8');
  let csvText = template.replace(
    /10[-/]01[-/]2027 03:28:51/g,
    formatNairobiTime(server.clock.now(), 'dd-MM-yyyy HH:mm:ss'),
  );
  for (const placeholder of new Set(template.match(/B00K00000\d/g))) {
    const index = Number(placeholder.at(-1));
    const { id } = await createPendingBooking(server);
    if (index < PAID_BOOKING_COUNT)
      await settlePayment(server.dependencies, id, 'callback', { receiptCode: `UAA000000${index}` });
    csvText = csvText.replaceAll(placeholder, id);
  }
  const { results } = await reconcileStatement(server.dependencies, csvText);
  return results.map((result) => result.outcome);
}

it.for([
  ['per-account', ['charge', 'matched', 'matched', 'matched', 'internal_transfer']],
  ['own-transfer', ['matched', 'matched', 'matched', 'internal_transfer']],
  ['account-only-in-details', ['matched', 'matched', 'matched', 'locked']],
  ['reversal-unlinked', ['reversed', 'matched', 'matched', 'matched', 'reversed']],
  ['combined', ['matched']],
  ['zero-adjustment', ['matched', 'matched', 'matched', 'no_amount']],
  ['pasted-two-exports', ['matched', 'matched', 'matched']],
])('reconciles statement-%s.csv', async ([name, expectedOutcomes], { server }) => {
  expect(await reconcileFile(server, name)).toEqual(expectedOutcomes);
});

it("refuses another Paybill's statement and names both short codes", async ({ server }) => {
  await expect(reconcileFile(server, 'other-shortcode')).rejects.toThrow(
    "Line 2: the statement is for short code 600999, but this server's Paybill is 174379.",
  );
});
