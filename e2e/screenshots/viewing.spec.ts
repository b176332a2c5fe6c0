import { DEMO_LISTINGS } from '../../apps/server/dev/demo-data/demo-listings.ts';
import { followUpViewings } from '../../apps/server/src/modules/bookings/viewings/viewing-follow-up-service.ts';
import { callApi, createUser } from '../../apps/server/test/support/factories.ts';
import {
  answerViewing,
  createViewingBooking,
  recordOutcome,
  SUNDAY_MORNING,
} from '../../apps/server/test/support/viewing-factories.ts';
import { launchTab, openBooking } from '../tests/support/screens.ts';
import { demoTest } from './support/demo-test.ts';

const LISTING = DEMO_LISTINGS.find(({ title }) => title === 'Sunny one-bedroom with balcony');

function bookDemoListing(server, demo, input = {}) {
  return createViewingBooking(server, { listing: { ...LISTING, owner: demo.lister }, seeker: demo.seeker, ...input });
}

demoTest('viewing on Pay', async ({ app, demo, captureScreen }) => {
  await app.launchApp(demo.seeker, { listingId: LISTING.id });
  await app.tapButton('Book');
  await app.tapRadio('Today, 12 to 4 pm');
  await captureScreen('viewing-pay', 'Booking fee');
  await captureScreen('viewing-pay-scrolled', 'Booking fee', { scrollTarget: app.getText('M-Pesa number') });
});

demoTest('viewing states', async ({ app, server, demo, captureScreen }) => {
  const booking = await bookDemoListing(server, demo, { viewing: null });
  await openBooking(app, booking);
  await captureScreen('viewing-no-time', 'Choose a time');
  await app.tapButton('Choose a time');
  await app.tapRadio('Today, 12 to 4 pm');
  await captureScreen('viewing-choose-time', 'Viewing time');
  await app.tapButton('Ask for this time');
  await app.getText('We have texted the contacts').waitFor();
  await openBooking(app, booking);
  await captureScreen('viewing-waiting', 'Waiting for an answer');
  await app.page.context().setOffline(true);
  await captureScreen('viewing-offline', /this may have changed/);
  await app.page.context().setOffline(false);

  await answerViewing(server, booking, { answer: 'reschedule', slot: SUNDAY_MORNING });
  await openBooking(app, booking);
  await captureScreen('viewing-proposed', /suggests this time instead/);
  await app.tapButton('Accept');
  await app.getText('Viewing confirmed').waitFor();
  await openBooking(app, booking);
  await captureScreen('viewing-confirmed', /confirmed your viewing/);
  await app.tapButton('Change');
  await app.tapRadio('Today, 4 to 6 pm');
  await app.tapCheckbox('We already agreed this by phone');
  await captureScreen('viewing-agreed-by-phone', 'Confirm this time');
  await launchTab(app, demo.seeker, 'My Bookings');
  await captureScreen('viewing-my-bookings', 'Earlier');

  await callApi(server, demo.lister, 'POST', `/bookings/${booking.id}/mark-let`, { isLetToSeeker: false });
  await openBooking(app, booking);
  await captureScreen('viewing-taken', 'This home has been taken');
});

demoTest('unanswered viewing', async ({ app, server, demo, captureScreen }) => {
  const booking = await bookDemoListing(server, demo);
  server.clock.advanceTime({ hours: 5 });
  await followUpViewings(server.dependencies);
  await openBooking(app, booking);
  await captureScreen('viewing-unanswered', 'No answer yet');

  await app.tapButton('How did it go?');
  await app.tapRadio("Couldn't view");
  await captureScreen('viewing-could-not-view', 'Send and report the problem');
  await app.tapButton('Send and report the problem');
  await app.tapRadio('Nobody answered or came');
  await captureScreen('viewing-report', 'Send report');
  await app.tapButton('Send report');
  await app.getText(/We will decide by/).waitFor();
  await openBooking(app, booking);
  await captureScreen('viewing-reported', /We will decide by/);
});

demoTest('not for me', async ({ app, server, demo, captureScreen }) => {
  const booking = await bookDemoListing(server, demo);
  await answerViewing(server, booking);
  server.clock.advanceTime({ hours: 7 });
  await followUpViewings(server.dependencies);
  await app.launchApp(demo.seeker);
  await app.tapButton(/^Notifications/);
  await captureScreen('viewing-notifications', 'Your viewing is confirmed');

  await openBooking(app, booking);
  await app.getText('I took it').waitFor();
  await openBooking(app, booking);
  await captureScreen('viewing-outcome-due', 'Tell us');
  await app.tapButton('Tell us');
  await app.tapRadio('Not for me');
  await app.tapCheckbox('As in the photos? Yes');
  await app.tapCheckbox('Water running? Yes');
  await app.tapCheckbox('Asked for a viewing fee? No');
  await captureScreen('viewing-outcome', 'Send and release the home');
  await app.tapButton('Send and release the home');
  await app.getText('Similar homes').waitFor();
  await openBooking(app, booking);
  await captureScreen('viewing-not-for-me', 'Similar homes');
});

demoTest('I took it', async ({ app, server, demo, captureScreen }) => {
  const booking = await bookDemoListing(server, demo);
  await recordOutcome(server, booking, { outcome: 'took_it' });
  await openBooking(app, booking);
  await captureScreen('viewing-took-it', 'Welcome home');
  await captureScreen('viewing-took-it-scrolled', 'Your other reservations', {
    scrollTarget: app.getText('Pay the deposit safely'),
  });
});

demoTest("viewers' counts", async ({ app, server, demo, captureScreen }) => {
  for (const hadWater of [true, true, false]) {
    const booking = await bookDemoListing(server, demo, { seeker: await createUser(server) });
    await recordOutcome(server, booking, {
      outcome: 'not_for_me',
      matchedPhotos: true,
      hadWater,
      wasFeeDemanded: false,
    });
  }
  await app.launchApp(demo.seeker, { listingId: LISTING.id });
  await captureScreen('viewing-counts', 'From people who viewed it', { scrollTarget: app.getText('To move in') });
});
