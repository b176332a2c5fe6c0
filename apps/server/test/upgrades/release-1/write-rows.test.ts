import { describe, expect } from 'vitest';
import { startJobWorkers } from '../../../src/jobs/job-workers.ts';
import { callApi, getBooking, requestDeletion, resolveDispute } from '../../support/factories.ts';
import { listTablesContaining } from '../../support/list-tables-containing.ts';
import { createSuccessCallback, listRefundPayouts, recordRefundPayout } from '../../support/payment-factories.ts';
import { sendCode, signIn, verifyCode } from '../../support/sign-in-requests.ts';
import {
  BOOKINGS,
  CALLBACK_TOKENS,
  FAILED_BOOKING_IDS,
  LISTING_IDS,
  LOCKED_OUT_PHONE,
  MINIMAL_LISTING_INPUT,
  SIGN_IN_CODE,
  UNATTACHED_PHOTO_ID,
  USERS,
} from './records.ts';
import { writingTest as it } from './upgrade-test.ts';

const JOB_TIMEOUT_MS = 30_000;

function sendSuccessCallback(server, callbackToken) {
  const body = createSuccessCallback({ Amount: 200, MpesaReceiptNumber: 'SNEW000001' });
  return callApi(server, null, 'POST', `/payments/callback/${callbackToken}`, body);
}

function editMinimalListing(server, changes) {
  const body = { ...MINIMAL_LISTING_INPUT, ...changes };
  return callApi(server, USERS.lister, 'PUT', `/listings/${LISTING_IDS.minimal}`, body);
}

/** Enqueues what the stored schedule would, and waits until a worker has completed it. */
async function runErasureJob({ dependencies }) {
  const queueName = 'erase-deleted-accounts';
  // The queue holds one waiting job, so this adds none if the stored schedule was due when the server started.
  await dependencies.jobQueue.send(queueName);
  await startJobWorkers(dependencies);
  await expect
    .poll(() => dependencies.jobQueue.findJobs(queueName), { timeout: JOB_TIMEOUT_MS })
    .toContainEqual(expect.objectContaining({ state: 'completed' }));
}

describe('payments', () => {
  it.for(['initiated', 'awaitingPin'])('settles the booking %s on its stored terms', async (name, { server }) => {
    await sendSuccessCallback(server, CALLBACK_TOKENS[name]);

    // The fee is now KES 250 for 72 hours. The booking was started at KES 200 for 48 hours.
    expect(await getBooking(server, BOOKINGS[name])).toMatchObject({
      status: 'paid',
      receiptCode: 'SNEW000001',
      expiresAt: '2027-01-11T08:59:40.000Z',
    });
  });

  it('records the payment of a booking that had timed out', async ({ server }) => {
    await sendSuccessCallback(server, CALLBACK_TOKENS.timedOut);

    const booking = await getBooking(server, { id: FAILED_BOOKING_IDS.timeout, seeker: USERS.failedPayer });
    expect(booking).toMatchObject({ status: 'paid', receiptCode: 'SNEW000001', failReason: null });
  });

  it('adds the receipt to a booking that was paid by query', async ({ server }) => {
    await sendSuccessCallback(server, CALLBACK_TOKENS.paidByQuery);

    expect(await getBooking(server, BOOKINGS.paidByQuery)).toMatchObject({ receiptCode: 'SNEW000001' });
  });

  it('releases an active booking', async ({ server }) => {
    const booking = await callApi(server, USERS.seeker, 'POST', `/bookings/${BOOKINGS.active.id}/release`);

    expect(booking).toMatchObject({ status: 'expired', endReason: 'released' });
  });

  it.for(['seekerDisputeOpen', 'listerDisputeOpen', 'latePayment'])(
    'refunds the booking %s',
    async (name, { server }) => {
      const { dispute } = await getBooking(server, BOOKINGS[name]);

      await resolveDispute(server, dispute, { refund: true });

      expect(await getBooking(server, BOOKINGS[name])).toMatchObject({
        status: 'refunded',
        refundPayout: { amountKes: 200 },
      });
    },
  );

  it('records the payout of a fee', async ({ server }) => {
    await recordRefundPayout(server, 'RFD0000004');

    const { refundPayout } = await getBooking(server, BOOKINGS.listerDisputeRefunded);
    expect(refundPayout).toMatchObject({ payoutCode: 'RFD0000004' });
  });

  it('records the payout of an extra payment', async ({ server }) => {
    const { id } = (await listRefundPayouts(server)).find((payout) => payout.isExtraPayment);

    await callApi(server, USERS.verifier, 'POST', `/refund-payouts/${id}/record`, { payoutCode: 'RFD0000004' });

    expect(await listRefundPayouts(server)).toMatchObject([{ isExtraPayment: false }]);
  });
});

describe('listings', () => {
  it('keeps a listing approved when its original request is repeated', async ({ server }) => {
    expect(await editMinimalListing(server, {})).toMatchObject({ status: 'approved', version: 1 });
  });

  it('returns an edited listing to review', async ({ server }) => {
    expect(await editMinimalListing(server, { rentKes: 5500 })).toMatchObject({ status: 'pending', rentKes: 5500 });
  });

  it('attaches a photo that was uploaded before the upgrade', async ({ server }) => {
    const photoIds = [UNATTACHED_PHOTO_ID];

    expect(await editMinimalListing(server, { photoIds })).toMatchObject({ photoIds });
  });

  it('approves an edit', async ({ server }) => {
    const url = `/listings/${LISTING_IDS.editedAfterApproval}/review`;

    const listing = await callApi(server, USERS.verifier, 'POST', url, { version: 2, approve: true });

    expect(listing).toMatchObject({ status: 'approved', title: 'Flat after the edit' });
  });
});

describe('accounts', () => {
  it('accepts a sign-in code', async ({ server }) => {
    const response = await verifyCode(server, SIGN_IN_CODE, USERS.seeker.phone);

    expect(response).toMatchObject({ status: 200, body: { user: { id: USERS.seeker.id } } });
  });

  it('counts a code that was sent before the upgrade toward the limit', async ({ server }) => {
    expect(await sendCode(server, USERS.seeker.phone)).toMatchObject({ body: { code: 'code_rate_limited' } });
  });

  it('keeps a number locked out', async ({ server }) => {
    expect(await verifyCode(server, '000000', LOCKED_OUT_PHONE)).toMatchObject({ body: { code: 'sign_in_locked' } });
  });

  it('suspends a new account with the number of an erased, suspended lister', async ({ server }) => {
    expect(await signIn(server, USERS.erasedLister.phone)).toMatchObject({ suspensionReason: expect.any(String) });
  });

  it('completes a pending deletion', async ({ server }) => {
    expect(await listTablesContaining(server, 'Daniel Maina')).toEqual(['users']);

    await runErasureJob(server);

    expect(await listTablesContaining(server, 'Daniel Maina')).toEqual([]);
  });

  it('erases the number of a seeker who requests deletion', async ({ server }) => {
    await requestDeletion(server, USERS.alertOwner);
    // This seeker's booking is `initiated`. Its payer's number is kept until the last payment query, after 24 hours.
    server.clock.advanceTime({ days: 2 });
    await server.runQueuedJobs();

    await runErasureJob(server);

    expect(await listTablesContaining(server, USERS.alertOwner.phone)).toEqual([]);
  });

  it('erases the listings of a lister who requests deletion', async ({ server }) => {
    await requestDeletion(server, USERS.reinstatedLister);

    await runErasureJob(server);

    expect(await listTablesContaining(server, 'Flat of a blocked lister')).toEqual([]);
  });
});
