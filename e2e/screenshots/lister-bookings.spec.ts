import { followUpViewings } from '../../apps/server/src/modules/bookings/viewings/viewing-follow-up-service.ts';
import { callApi, createDispute, createVerifier } from '../../apps/server/test/support/factories.ts';
import {
  answerViewing,
  createViewingBooking,
  recordOutcome,
  setViewing,
  SATURDAY_EVENING,
} from '../../apps/server/test/support/viewing-factories.ts';
import { test } from './support/screenshot-test.ts';

async function openMyListings(app, { bookedListing }) {
  await app.launchApp(bookedListing.owner);
  await app.openTab('My Listings');
}

/** A toast keeps the language in which it appeared. */
async function waitForToastEnd(app, text) {
  await app.getText(text).waitFor();
  await app.getText(text).waitFor({ state: 'hidden' });
}

test('a lister answers a viewing', async ({ app, server, captureScreen }) => {
  await openMyListings(app, await createViewingBooking(server));
  await captureScreen('lister-viewing-requested', 'They want to see the home at this time.');

  await app.tapButton('Yes, they can come');
  await waitForToastEnd(app, 'Your answer was sent');
  await captureScreen('lister-viewing-confirmed', /agreed to this time/);

  await app.tapButton('Another time');
  await app.tapRadio('Tomorrow, 4 to 6 pm');
  await captureScreen('lister-viewing-another-time', 'Send time');

  await app.tapButton('Send time');
  await waitForToastEnd(app, 'Your answer was sent');
  await captureScreen('lister-viewing-proposed', /suggested this time/);
});

test('a booking without a time', async ({ app, server, captureScreen }) => {
  await openMyListings(app, await createViewingBooking(server, { viewing: null }));
  await captureScreen('lister-viewing-no-time', 'No viewing time yet');
});

test('a seeker took the home', async ({ app, server, captureScreen }) => {
  const booking = await createViewingBooking(server);
  await recordOutcome(server, booking, { outcome: 'took_it' });
  await openMyListings(app, booking);
  await captureScreen('lister-viewing-took-it', 'They say that they took this home');
});

test('a seeker took the home after the booking expired', async ({ app, server, captureScreen }) => {
  const booking = await createViewingBooking(server);
  server.clock.advanceTime({ hours: 49 });
  await recordOutcome(server, booking, { outcome: 'took_it' });
  await openMyListings(app, booking);
  await captureScreen('lister-viewing-reported-taken', 'Still vacant?');
});

test('a lister replies to a dispute', async ({ app, server, captureScreen }) => {
  const booking = await createViewingBooking(server);
  server.clock.advanceTime({ hours: 5 });
  await createDispute(server, booking, { reason: 'no_answer' });
  await openMyListings(app, booking);
  await captureScreen('lister-dispute', /Give your side/);
  await captureScreen('lister-viewing-unanswered', /Nobody has answered/, {
    scrollTarget: app.getText(/^Until /),
  });

  await app.tapButton(/Give your side/);
  await app.fillField('What happened?', 'Simu yangu ilizima. Nyumba bado iko wazi.');
  await captureScreen('lister-dispute-reply', 'Send reply');

  await app.tapButton('Send reply');
  await waitForToastEnd(app, 'Reply sent');
  await captureScreen('lister-dispute-replied', /You have replied/);
});

test('a dispute that is due soon, with its viewing and reply', async ({ app, server, captureScreen }) => {
  const booking = await createViewingBooking(server);
  server.clock.advanceTime({ hours: 4 });
  await followUpViewings(server.dependencies);
  await answerViewing(server, booking, { answer: 'reschedule', slot: SATURDAY_EVENING });
  await setViewing(server, booking, SATURDAY_EVENING);
  server.clock.advanceTime({ hours: 5 });
  await recordOutcome(server, booking, { outcome: 'could_not_view' });
  const dispute = await createDispute(server, booking, { reason: 'no_answer', note: 'Nobody opened the gate.' });
  const reply = 'The caretaker waited until 6 pm, and nobody called him.';
  await callApi(server, booking.bookedListing.owner, 'PUT', `/disputes/${dispute.id}/reply`, { reply });
  server.clock.advanceTime({ hours: 44, minutes: 30 });
  await app.launchApp(await createVerifier(server));
  await app.openTab('Review');
  await captureScreen('review-overview-due', /due in 3 h/);
  await captureScreen('review-overview-answers', 'Bookings answered', { scrollTarget: app.getText('Last 7 days') });

  await app.tapButton(/^Disputes/);
  await captureScreen('review-disputes-due', 'Decision due in 3 h');
  await app.tapButton(/Decision due/);
  await captureScreen('review-dispute-reply', reply);
  await captureScreen('review-dispute-viewing', reply, { scrollTarget: app.getText('Viewing') });
});
