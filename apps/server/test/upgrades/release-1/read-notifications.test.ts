import { expect } from 'vitest';
import { callApi } from '../../support/factories.ts';
import { BOOKINGS, LISTING_IDS, USERS } from './records.ts';
import { readingTest as it } from './upgrade-test.ts';

function getFeed(server, user) {
  return callApi(server, user, 'GET', '/notifications?limit=50');
}

it.for([
  ['payment_confirmed', 'active', null],
  ['payment_disputed', 'listingRemoved', null],
  ['booking_expiring', 'expiring', null],
  ['booking_ended', 'markedLet', null],
  ['dispute_opened', 'listerDisputeOpen', null],
  ['refund_approved', 'seekerDisputeRefunded', 'The number is off.'],
  ['refund_declined', 'seekerDisputeDeclined', 'The room is still vacant.'],
  ['refund_sent', 'seekerDisputeRefunded', null],
])('lists the booking notification %s', async ([type, bookingName, note], { server }) => {
  const { id, seeker } = BOOKINGS[bookingName];

  const { notifications } = await getFeed(server, seeker);

  expect(notifications).toContainEqual(expect.objectContaining({ type, bookingId: id, note }));
});

it.for([
  ['listing_approved', 'lister', 'complete', null],
  ['listing_rejected', 'agent', 'rejectedWithPreset', 'Add clear photos of the inside of the home.'],
  ['listing_rejected', 'agent', 'rejectedWithPreset', 'Use your own photos of this home.'],
  ['listing_rejected', 'agent', 'rejectedWithPreset', 'Check the rent and the deposits.'],
  ['listing_rejected', 'agent', 'rejectedWithPreset', 'Move the pin to where the home is.'],
  ['listing_rejected', 'agent', 'rejectedWithPreset', 'We could not confirm the contacts.'],
  ['listing_rejected', 'lister', 'rejectedWithTypedReason', 'The third photo shows a shop.'],
  ['listing_taken_down', 'agent', 'takenDownWithPreset', 'This listing appears to be a scam.'],
  ['listing_taken_down', 'agent', 'takenDownWithTypedReason', 'This home is already let.'],
  ['listing_taken_down', 'agent', 'takenDownWithTypedReason', 'The photos are of another home.'],
  ['listing_taken_down', 'agent', 'takenDownWithTypedReason', 'The building is condemned.'],
  ['listing_booked', 'lister', 'reserved', null],
  ['listing_released', 'lister', 'deleted', null],
  ['listing_returned_to_review', 'agent', 'returnedToReview', null],
  ['saved_listing_available', 'seeker', 'minimal', null],
  ['search_alert_matched', 'seeker', 'alertMatched', null],
])('lists the notification %s of %s for the listing %s, with note=%s', async (row, { server }) => {
  const [type, userName, listingName, note] = row;

  const { notifications } = await getFeed(server, USERS[userName]);

  expect(notifications).toContainEqual(expect.objectContaining({ type, listingId: LISTING_IDS[listingName], note }));
});

it.for([
  ['vacancy_due', 'agent', null],
  ['account_suspended', 'reinstatedLister', 'Several reports about your listings were upheld.'],
  ['account_suspended', 'suspendedWithTypedReason', 'You used another person’s name.'],
  ['suspension_lifted', 'reinstatedLister', null],
])('lists the account notification %s of %s', async ([type, userName, note], { server }) => {
  const { notifications } = await getFeed(server, USERS[userName]);

  expect(notifications).toContainEqual(expect.objectContaining({ type, listingId: null, bookingId: null, note }));
});

it('counts only the unread notifications', async ({ server }) => {
  expect(await getFeed(server, USERS.seeker)).toMatchObject({ notifications: { length: 13 }, unreadCount: 3 });
});
