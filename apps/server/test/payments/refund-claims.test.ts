import { expect } from 'vitest';
import { createVerifier } from '../support/factories.ts';
import { createRefundedBooking, listRefundPayouts, recordRefundPayout } from '../support/payment-factories.ts';
import { it } from '../support/server-test.ts';
import { reverseTransaction, sendPayoutAction } from '../support/transaction-factories.ts';

async function arrangePayout(server) {
  const booking = await createRefundedBooking(server);
  const [payout] = await listRefundPayouts(server);
  const [first, second] = [await createVerifier(server), await createVerifier(server)];
  return {
    booking,
    first,
    second,
    claimPayout: (verifier, body = {}) => sendPayoutAction(server, verifier, payout, 'claim', body),
    releasePayout: (verifier) => sendPayoutAction(server, verifier, payout, 'release'),
  };
}

it('gives a payout to one of two verifiers who claim it concurrently', async ({ server }) => {
  const { first, second, claimPayout } = await arrangePayout(server);

  const responses = await Promise.all([claimPayout(first), claimPayout(second)]);

  expect(responses.map((response) => response.status).toSorted()).toEqual([200, 409]);
});

it('lets a verifier reopen their own claim', async ({ server }) => {
  const { first, claimPayout } = await arrangePayout(server);
  await claimPayout(first);

  expect(await claimPayout(first)).toMatchObject({ status: 200, body: { claim: { isOwn: true } } });
});

it('shows a claim to other verifiers', async ({ server }) => {
  const { first, claimPayout } = await arrangePayout(server);

  await claimPayout(first);

  expect(await listRefundPayouts(server)).toMatchObject([
    { claim: { isOwn: false, verifierName: first.displayName, canTakeOver: false } },
  ]);
});

it('lets another verifier claim a released payout', async ({ server }) => {
  const { first, second, claimPayout, releasePayout } = await arrangePayout(server);
  await claimPayout(first);

  await releasePayout(first);

  expect((await claimPayout(second)).status).toBe(200);
});

it("does not release another verifier's claim", async ({ server }) => {
  const { first, second, claimPayout, releasePayout } = await arrangePayout(server);
  await claimPayout(first);

  await releasePayout(second);

  expect((await claimPayout(second)).body.code).toBe('payout_claimed');
});

it.for([
  [29, true, 409],
  [30, false, 409],
  [30, true, 200],
])(
  'answers a second claim after %i minutes with isTakeover=%s with %i',
  async ([minutes, isTakeover, expectedStatus], { server }) => {
    const { first, second, claimPayout } = await arrangePayout(server);
    await claimPayout(first);
    server.clock.advanceTime({ minutes });

    expect((await claimPayout(second, { isTakeover })).status).toBe(expectedStatus);
  },
);

it('refuses the claim of a recorded payout', async ({ server }) => {
  const { first, claimPayout } = await arrangePayout(server);
  await recordRefundPayout(server, 'SPAY0UT001');

  expect((await claimPayout(first)).body.code).toBe('payout_already_recorded');
});

it('refuses the claim of a reversed payment', async ({ server }) => {
  const { booking, first, claimPayout } = await arrangePayout(server);
  await reverseTransaction(server, booking.receiptCode);

  expect((await claimPayout(first)).body.code).toBe('payment_reversed');
});
