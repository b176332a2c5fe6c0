import { expect } from 'vitest';
import {
  createApprovedListing,
  createDispute,
  createUser,
  getBooking,
  listNotificationTypes,
} from '../support/factories.ts';
import { getDisputeCase } from '../support/moderation-requests.ts';
import { it } from '../support/server-test.ts';
import {
  answerViewing,
  createViewingBooking,
  SATURDAY_AFTERNOON,
  SATURDAY_EVENING,
  setViewing,
  SUNDAY_MORNING,
} from '../support/viewing-factories.ts';

it('names the contact who confirmed', async ({ server }) => {
  const owner = await createUser(server);
  const contacts = [{ name: 'Grace Wanjiru', role: 'landlord', phone: owner.phone }];
  const listing = await createApprovedListing(server, { owner, contacts });
  const booking = await createViewingBooking(server, { listing });

  await answerViewing(server, booking);

  expect((await getBooking(server, booking)).viewing).toMatchObject({
    status: 'confirmed',
    contactName: 'Grace Wanjiru',
  });
});

it.for([
  [{ answer: 'confirm' }, 'viewing_confirmed'],
  [{ answer: 'reschedule', slot: SUNDAY_MORNING }, 'viewing_proposed'],
])('notifies the seeker once of the repeated answer %j', async ([input, expectedType], { server }) => {
  const booking = await createViewingBooking(server);

  await answerViewing(server, booking, input);
  await answerViewing(server, booking, input);

  expect(await listNotificationTypes(server, booking.seeker)).toEqual([expectedType, 'payment_confirmed']);
});

it('answers a booking that has no slot', async ({ server }) => {
  const booking = await createViewingBooking(server, { viewing: null });

  const { body } = await answerViewing(server, booking, { answer: 'confirm', slot: null });

  expect(body).toMatchObject({ viewing: null, answeredAt: server.clock.now().toISOString(), answerDueAt: null });
});

it('refuses to confirm a slot that the seeker has since changed', async ({ server }) => {
  const booking = await createViewingBooking(server);
  await setViewing(server, booking, SUNDAY_MORNING);

  const response = await answerViewing(server, booking, { answer: 'confirm', slot: SATURDAY_AFTERNOON });

  expect(response.body.code).toBe('viewing_changed');
});

it('refuses to confirm a slot that has ended', async ({ server }) => {
  const booking = await createViewingBooking(server);
  server.clock.advanceTime({ hours: 7 });

  expect((await answerViewing(server, booking)).body.code).toBe('viewing_slot_unavailable');
});

it('refuses a fifth proposal', async ({ server }) => {
  const booking = await createViewingBooking(server);
  for (const slot of [SUNDAY_MORNING, SATURDAY_EVENING, SUNDAY_MORNING, SATURDAY_EVENING])
    await answerViewing(server, booking, { answer: 'reschedule', slot });

  const response = await answerViewing(server, booking, { answer: 'reschedule', slot: SUNDAY_MORNING });

  expect(response.body.code).toBe('viewing_limit_reached');
});

it("shows the verifier the viewing's history", async ({ server }) => {
  const booking = await createViewingBooking(server);
  await answerViewing(server, booking, { answer: 'reschedule', slot: SUNDAY_MORNING });
  await setViewing(server, booking, SUNDAY_MORNING);
  const dispute = await createDispute(server, booking, { reason: 'no_answer' });

  const { viewingEvents } = await getDisputeCase(server, dispute);

  expect(viewingEvents).toMatchObject([
    { type: 'requested', slot: SATURDAY_AFTERNOON },
    { type: 'proposed', slot: SUNDAY_MORNING },
    { type: 'accepted', slot: SUNDAY_MORNING },
  ]);
});
