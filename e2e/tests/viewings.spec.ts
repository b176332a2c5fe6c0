import { expect } from '@playwright/test';
import {
  createApprovedListing,
  createUser,
  getBooking,
  listNotificationTypes,
} from '../../apps/server/test/support/factories.ts';
import { getLinkPath } from '../../apps/server/test/support/viewing-factories.ts';
import { test } from '../support/app-test.ts';
import { openBooking } from './support/screens.ts';

/** Pays in the app for a viewing this afternoon, then opens the link of the caretaker's SMS. Returns the booking. */
async function payAndOpenLink(app, server) {
  const bookedListing = await createApprovedListing(server);
  const seeker = await createUser(server);
  await app.launchApp(seeker, { listingId: bookedListing.id });
  await app.tapButton('Book');
  await app.tapRadio('Today, 12 to 4 pm');
  await app.tapButton('Pay KES 200');
  await app.getText('Prompt sent').waitFor();
  const id = server.daraja.prompts[0].accountReference;
  await server.daraja.answerPrompt(id, 0);
  await app.getText('Waiting for an answer').waitFor();

  await app.page.goto(server.url + (await getLinkPath(server, bookedListing.input.contacts[0].phone)));
  return { id, seeker, bookedListing };
}

/** The caretaker confirms, and the seeker opens her booking after the slot. */
async function openOutcomeSheet(app, server) {
  const booking = await payAndOpenLink(app, server);
  await app.tapButton('Yes, that works');
  await app.page.getByText('You confirmed').waitFor();
  server.clock.advanceTime({ hours: 7 });
  await openBooking(app, booking);
  await app.getByRole('dialog', 'How did it go?').waitFor();
  return booking;
}

test('a time that the caretaker suggests from his link is accepted in the app', async ({ app, server }) => {
  const booking = await payAndOpenLink(app, server);
  await app.getText('Another time').click();
  await app.page
    .getByRole('button', { name: /Evening/ })
    .first()
    .click();
  await app.page.getByText('You suggested this time').waitFor();

  await openBooking(app, booking);
  await app.tapButton('Accept');

  await expect(app.getText('Joseph Mwangi confirmed your viewing')).toBeVisible();
  await expect(app.getText('Today, 4 to 6 pm')).toBeVisible();
});

test("a home that the caretaker's link reports as taken shows the seeker her refund", async ({ app, server }) => {
  const booking = await payAndOpenLink(app, server);
  await app.getText('The home is taken').click();
  await app.tapButton('Someone else took it');
  await app.page.getByText('Marked as let').waitFor();

  await openBooking(app, booking);

  await expect(app.getText('This home has been taken')).toBeVisible();
  await expect(app.getText('We asked for a refund for you')).toBeVisible();
});

test('"I took it" congratulates the seeker and asks the lister to mark the home let', async ({ app, server }) => {
  const { bookedListing } = await openOutcomeSheet(app, server);

  await app.tapRadio('I took it');
  await app.tapButton('Send');

  await expect(app.getText('Congratulations on your new home!')).toBeVisible();
  expect(await listNotificationTypes(server, bookedListing.owner)).toContain('let_requested');
});

test('"Not for me" releases the home and shows a similar one', async ({ app, server }) => {
  const similarListing = await createApprovedListing(server, { title: 'Flat next door' });
  await openOutcomeSheet(app, server);

  await app.tapRadio('Not for me');
  await app.tapButton('Send and release the home');

  await expect(app.getText('You released this home.')).toBeVisible();
  await expect(app.getText(similarListing.title)).toBeVisible();
});

test('"Couldn\'t view" opens a report, which gets a decision deadline', async ({ app, server }) => {
  const booking = await openOutcomeSheet(app, server);

  await app.tapRadio("Couldn't view");
  await app.tapButton('Send and report the problem');
  await app.tapRadio('Nobody answered or came');
  await app.tapButton('Send report');

  await expect(app.getText(/We will decide by Mon\s11\sJan/)).toBeVisible();
  expect((await getBooking(server, booking)).dispute.reason).toBe('no_answer');
});
