import { LANGUAGES } from '@house-hunting/domain/i18n/languages';
import { EN_CATALOG } from '../../apps/server/src/i18n/en-catalog.ts';
import { SW_CATALOG } from '../../apps/server/src/i18n/sw-catalog.ts';
import { callApi, createApprovedListing, createUser } from '../../apps/server/test/support/factories.ts';
import {
  createLinkedBooking,
  recordOutcome,
  setViewing,
  SUNDAY_MORNING,
} from '../../apps/server/test/support/viewing-factories.ts';
import { uploadDemoPhotos } from '../support/demo-photos.ts';
import { test } from './support/screenshot-test.ts';

async function createBedsitter(server, language) {
  const owner = await createUser(server, { displayName: 'Grace Wanjiru', language });
  return createApprovedListing(server, {
    ...(await uploadDemoPhotos(server, owner, ['bedsitter-1'])),
    title: 'Bedsitter near Congo stage',
    rentKes: 9500,
    vacantUnitCount: 4,
  });
}

// The page's language comes from its link, not from the device.
for (const language of LANGUAGES) {
  test(`the caretaker's link in ${language}`, async ({ app, server, captureScreen }) => {
    const { viewingPage: texts, linkPage } = language === 'en' ? EN_CATALOG : SW_CATALOG;
    const listing = await createBedsitter(server, language);
    const capturePage = (name, expectedText) => captureScreen(`link-${language}-${name}`, expectedText);
    const openLink = ({ linkPath }) => app.page.goto(server.url + linkPath);

    const booking = await createLinkedBooking(server, { listing });
    await openLink(booking);
    await capturePage('requested', texts.confirm);
    await setViewing(server, booking, SUNDAY_MORNING);
    await app.tapButton(texts.confirm);
    await capturePage('changed', texts.refusals.title);
    await app.tapButton(texts.confirm);
    await capturePage('confirmed', texts.status.confirmed.byYou);
    await app.tapButton(texts.reschedule);
    await capturePage('slots', texts.slotChoice.title);
    await app.page.getByRole('button').first().click();
    await capturePage('proposed', texts.status.proposed.byYou);
    await app.tapButton(texts.taken);
    await capturePage('tenant', texts.tenant.title);
    await app.tapButton(texts.tenant.other);
    await capturePage('let', texts.ended.marked_let.detail);

    const unscheduledBooking = await createLinkedBooking(server, { listing, viewing: null });
    await openLink(unscheduledBooking);
    await capturePage('unscheduled', texts.confirmAvailable);
    await app.tapButton(texts.confirmAvailable);
    await capturePage('available', texts.status.available.byYou);
    await recordOutcome(server, unscheduledBooking, { outcome: 'took_it' });
    await openLink(unscheduledBooking);
    await capturePage('took-it', texts.markLet);

    const lateBooking = await createLinkedBooking(server, { listing });
    server.clock.advanceTime({ hours: 7 });
    await openLink(lateBooking);
    await capturePage('passed', texts.status.passed.title);
    await callApi(server, lateBooking.seeker, 'POST', `/bookings/${lateBooking.id}/release`);
    await openLink(lateBooking);
    await capturePage('released', texts.ended.released.title);
    server.clock.advanceTime({ hours: 48 });
    await openLink(lateBooking);
    await capturePage('expired', linkPage.expired.title);
    await openLink({ linkPath: `/r/0123?lang=${language}` });
    await capturePage('truncated', linkPage.unknown.title);
  });
}
