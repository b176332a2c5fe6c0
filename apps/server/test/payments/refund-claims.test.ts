import { expect } from 'vitest';
import { createVerifier } from '../support/factories.ts';
import { createRefundedBooking, listRefundPayouts, recordRefundPayout } from '../support/payment-factories.ts';
import { it } from '../support/server-test.ts';
import { reverseTransaction, sendPayoutAction } from '../support/transaction-factories.ts';

async function arrangePayout(server) {
  const booking = await createRefundedBooking(server);
  const [payout] = await listRefundPayouts(server);
  const [firstVerifier, secondVerifier] = [await createVerifier(server), await createVerifier(server)];
  return {
    booking,
    firstVerifier,
    secondVerifier,
    claimPayout: (verifier, body = {}) => sendPayoutAction(server, verifier, payout, 'claim', body),
    releasePayout: (verifier) => sendPayoutAction(server, verifier, payout, 'release'),
  };
}

it('gives a payout to one of two verifiers who claim it concurrently', async ({ server }) => {
  const { firstVerifier, secondVerifier, claimPayout } = await arrangePayout(server);

  const responses = await Promise.all([claimPayout(firstVerifier), claimPayout(secondVerifier)]);

  expect(responses.map((response) => response.status).toSorted()).toEqual([200, 409]);
});

it('lets a verifier reopen their own claim', async ({ server }) => {
  const { firstVerifier, claimPayout } = await arrangePayout(server);
  await claimPayout(firstVerifier);

  expect(await claimPayout(firstVerifier)).toMatchObject({ status: 200, body: { claim: { isOwn: true } } });
});

it('shows a claim to other verifiers', async ({ server }) => {
  const { firstVerifier, claimPayout } = await arrangePayout(server);

  await claimPayout(firstVerifier);

  expect(await listRefundPayouts(server)).toMatchObject([
    { claim: { isOwn: false, verifierName: firstVerifier.displayName, canTakeOver: false } },
  ]);
});

it('lets another verifier claim a released payout', async ({ server }) => {
  const { firstVerifier, secondVerifier, claimPayout, releasePayout } = await arrangePayout(server);
  await claimPayout(firstVerifier);

  await releasePayout(firstVerifier);

  expect((await claimPayout(secondVerifier)).status).toBe(200);
});

it("does not release another verifier's claim", async ({ server }) => {
  const { firstVerifier, secondVerifier, claimPayout, releasePayout } = await arrangePayout(server);
  await claimPayout(firstVerifier);

  await releasePayout(secondVerifier);

  expect((await claimPayout(secondVerifier)).body.code).toBe('payout_claimed');
});

it.for([
  [29, true, 409],
  [30, false, 409],
  [30, true, 200],
])(
  'answers a second claim after %i minutes with isTakeover=%s with %i',
  async ([minutes, isTakeover, expectedStatus], { server }) => {
    const { firstVerifier, secondVerifier, claimPayout } = await arrangePayout(server);
    await claimPayout(firstVerifier);
    server.clock.advanceTime({ minutes });

    expect((await claimPayout(secondVerifier, { isTakeover })).status).toBe(expectedStatus);
  },
);

it('refuses the claim of a recorded payout', async ({ server }) => {
  const { firstVerifier, claimPayout } = await arrangePayout(server);
  await recordRefundPayout(server, 'SPAY0UT001');

  expect((await claimPayout(firstVerifier)).body.code).toBe('payout_already_recorded');
});

it('refuses the claim of a reversed payment', async ({ server }) => {
  const { booking, firstVerifier, claimPayout } = await arrangePayout(server);
  await reverseTransaction(server, booking.receiptCode);

  expect((await claimPayout(firstVerifier)).body.code).toBe('payment_reversed');
});
