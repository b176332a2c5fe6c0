import { describe, expect } from 'vitest';
import { callApi, getBooking } from '../../support/factories.ts';
import { BOOKINGS, FAILED_BOOKING_IDS, LISTING_IDS, USERS } from './records.ts';
import { readingTest as it } from './upgrade-test.ts';

async function getPayment(server, { id }) {
  const { payments } = await callApi(server, USERS.verifier, 'GET', `/payments?text=${id}`);
  return payments[0];
}

async function getCaseOfBooking(server, booking) {
  const { dispute } = (await getPayment(server, booking)).booking;
  return callApi(server, USERS.verifier, 'GET', `/disputes/${dispute.id}`);
}

describe('bookings', () => {
  it('returns every field of an active booking', async ({ server }) => {
    expect(await getBooking(server, BOOKINGS.active)).toMatchObject({
      listingId: LISTING_IDS.reserved,
      listing: { title: 'Reserved flat', areaName: 'Ruaka', rentKes: 24_000, depositKes: 24_000 },
      status: 'paid',
      feeKes: 200,
      paidAmountKes: 200,
      payerPhone: USERS.seeker.phone,
      receiptCode: 'SAC0000001',
      failReason: null,
      endReason: null,
      createdAt: '2027-01-09T08:41:02.000Z',
      paidAt: '2027-01-09T08:41:02.000Z',
      expiresAt: '2027-01-11T08:41:02.000Z',
      dispute: null,
      refundPayout: null,
    });
  });

  it.for([
    ['initiated', { status: 'initiated', paidAt: null }],
    ['awaitingPin', { status: 'awaiting_pin', paidAt: null }],
    ['paidByQuery', { status: 'paid', receiptCode: null, paidAmountKes: 200 }],
    ['seekerDisputeOpen', { status: 'paid', payerPhone: '+254744000001' }],
    ['expired', { status: 'expired', endReason: null }],
    ['released', { status: 'expired', endReason: 'released' }],
    ['markedLet', { status: 'expired', endReason: 'marked_let' }],
    ['letToSeeker', { status: 'expired', endReason: 'let_to_seeker' }],
    ['amountMismatch', { status: 'disputed', paidAmountKes: 150.5, expiresAt: null }],
    ['listingChanged', { status: 'disputed', listing: { title: 'Flat before the edit' } }],
    ['listerDisputeRefunded', { status: 'refunded', refundPayout: { amountKes: 200, payoutCode: null, paidAt: null } }],
    ['seekerDisputeRefunded', { status: 'refunded', refundPayout: { amountKes: 200, payoutCode: 'RFD0000002' } }],
    ['withPaidExtraPayment', { status: 'expired', receiptCode: 'SD327366D7', refundPayout: null }],
    ['ofDeletedListing', { status: 'expired', listing: { title: 'Flat that was deleted' } }],
    ['ofErasedLister', { status: 'refunded', listing: null }],
  ])('returns the state of the booking %s', async ([bookingName, expectedFields], { server }) => {
    expect(await getBooking(server, BOOKINGS[bookingName])).toMatchObject(expectedFields);
  });

  it.for(Object.entries(FAILED_BOOKING_IDS))('returns the fail reason %s', async ([failReason, id], { server }) => {
    expect(await getBooking(server, { id, seeker: USERS.failedPayer })).toMatchObject({ status: 'failed', failReason });
  });

  it("lists a seeker's bookings, newest first", async ({ server }) => {
    const { bookings } = await callApi(server, USERS.seeker, 'GET', '/bookings');

    expect(bookings.map(({ id }) => id)).toEqual([
      BOOKINGS.active.id,
      BOOKINGS.seekerDisputeOpen.id,
      BOOKINGS.listingRemoved.id,
      BOOKINGS.receiptAddedLater.id,
      BOOKINGS.seekerDisputeDeclined.id,
      BOOKINGS.seekerDisputeRefunded.id,
      BOOKINGS.expired.id,
    ]);
  });

  it('unlocks the private details for an active booking', async ({ server }) => {
    expect(await callApi(server, USERS.seeker, 'GET', `/listings/${LISTING_IDS.reserved}/unlocked`)).toMatchObject({
      contacts: [{ name: 'Joseph Mwangi', role: 'caretaker', phone: '+254733000021' }],
      lat: -1.205678,
      lng: 36.781234,
      arrivalNote: 'Acacia Court, door 3B',
    });
  });

  it('unlocks the contacts for an expired booking', async ({ server }) => {
    const { contacts } = await callApi(server, USERS.seeker, 'GET', `/listings/${LISTING_IDS.complete}/unlocked`);

    expect(contacts).toMatchObject([{ name: 'Grace Wanjiru' }, { name: 'Joseph Mwangi' }, { name: 'Ann Nduta' }]);
  });
});

describe('disputes', () => {
  it.for([
    ['seekerDisputeOpen', 'seeker', 'not_as_listed', 'open'],
    ['seekerDisputeRefunded', 'seeker', 'wrong_contacts', 'resolved_refund'],
    ['seekerDisputeDeclined', 'seeker', 'already_let', 'resolved_no_refund'],
    ['ofErasedSeeker', 'seeker', 'other', 'resolved_no_refund'],
    ['listerDisputeOpen', 'lister', 'already_let', 'open'],
    ['listerDisputeRefunded', 'lister', 'already_let', 'resolved_refund'],
    ['listerDisputeDeclined', 'lister', 'already_let', 'resolved_no_refund'],
    ['amountMismatch', 'system', 'amount_mismatch', 'open'],
    ['latePayment', 'system', 'late_payment', 'open'],
    ['alreadyBooked', 'system', 'already_booked', 'open'],
    ['listingUnavailable', 'system', 'listing_unavailable', 'open'],
    ['listingChanged', 'system', 'listing_changed', 'open'],
    ['listingRemoved', 'system', 'listing_removed', 'open'],
    ['seekerDeleted', 'system', 'seeker_deleted', 'open'],
    ['ofErasedLister', 'system', 'listing_removed', 'resolved_refund'],
  ])('returns the dispute of the booking %s', async ([bookingName, origin, reason, status], { server }) => {
    const { dispute } = await getCaseOfBooking(server, BOOKINGS[bookingName]);

    expect(dispute).toMatchObject({ origin, reason, status });
  });

  it('returns the evidence of a dispute', async ({ server }) => {
    expect(await getCaseOfBooking(server, BOOKINGS.seekerDisputeRefunded)).toMatchObject({
      dispute: { note: 'Nobody answers.', resolutionNote: 'The number is off.' },
      bookedTerms: { title: 'Flat with wrong contacts', rentKes: 24_000, floor: null },
      seeker: { phone: USERS.seeker.phone },
      lister: { phone: USERS.agent.phone },
    });
  });

  it.for([
    ['ofErasedLister', { lister: null, bookedTerms: null }],
    ['ofErasedSeeker', { seeker: null, booking: { payerPhone: null }, dispute: { note: '' } }],
  ])('returns no erased evidence for the booking %s', async ([bookingName, expectedFields], { server }) => {
    expect(await getCaseOfBooking(server, BOOKINGS[bookingName])).toMatchObject(expectedFields);
  });

  it('lists the open disputes', async ({ server }) => {
    const { disputes } = await callApi(server, USERS.verifier, 'GET', '/disputes');

    expect(disputes).toMatchObject(Array(9).fill({ status: 'open' }));
  });
});

describe('payments', () => {
  it.for([
    ['started', 'initiated', null],
    ['prompt_sent', 'awaitingPin', null],
    ['failed', 'paidByStatement', 'timeout'],
    ['payment_received', 'active', 'callback'],
    ['payment_received', 'paidByQuery', 'query'],
    ['payment_received', 'paidByStatement', 'statement'],
    ['receipt_added', 'receiptAddedLater', 'SA107068FE'],
    ['extra_payment_received', 'paidByStatement', 'SEX0000002'],
    ['locked', 'active', null],
    ['expired', 'released', 'released'],
    ['dispute_opened', 'latePayment', 'late_payment'],
    ['refund_approved', 'seekerDisputeRefunded', null],
    ['refund_declined', 'seekerDisputeDeclined', null],
    ['refund_sent', 'seekerDisputeRefunded', 'RFD0000002'],
  ])('returns the event %s of the booking %s', async ([type, bookingName, detail], { server }) => {
    const { events } = await getPayment(server, BOOKINGS[bookingName]);

    expect(events).toContainEqual(expect.objectContaining({ type, detail }));
  });

  it('lists the unpaid refunds of a fee and of an extra payment', async ({ server }) => {
    const { refundPayouts } = await callApi(server, USERS.verifier, 'GET', '/refund-payouts');

    expect(refundPayouts).toMatchObject([
      {
        bookingId: BOOKINGS.listerDisputeRefunded.id,
        phone: USERS.otherSeeker.phone,
        amountKes: 200,
        isExtraPayment: false,
      },
      {
        bookingId: BOOKINGS.paidByStatement.id,
        phone: null,
        receiptCode: 'SEX0000002',
        isExtraPayment: true,
      },
    ]);
  });
});
