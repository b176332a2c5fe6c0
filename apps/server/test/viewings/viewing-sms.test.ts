import { describe, expect } from 'vitest';
import { followUpViewings } from '../../src/modules/bookings/viewings/viewing-follow-up-service.ts';
import { CARETAKER } from '../support/contact-factories.ts';
import { createPaidBooking, listNotificationTypes } from '../support/factories.ts';
import { releaseBooking } from '../support/payment-factories.ts';
import { it } from '../support/server-test.ts';
import {
  answerViewing,
  createLinkedBooking,
  recordOutcome,
  requestLinkPage,
  setViewing,
  SUNDAY_MORNING,
} from '../support/viewing-factories.ts';

/** The texts that `phone` receives for the jobs that are queued now. */
async function listNewTexts(server, phone) {
  const earlierCount = server.inbox.listTexts(phone).length;
  await server.runQueuedJobs();
  return server.inbox.listTexts(phone).slice(earlierCount);
}

async function runFollowUpTwice(server, duration) {
  server.clock.advanceTime(duration);
  await Promise.all([followUpViewings(server.dependencies), followUpViewings(server.dependencies)]);
}

describe('to a contact', () => {
  it("gives the seeker's name, number and slot, and a link", async ({ server }) => {
    const { id, seeker, linkPath } = await createLinkedBooking(server);

    expect(server.inbox.listTexts(CARETAKER.phone)).toEqual([
      `House Hunting: Achieng Otieno (0${seeker.phone.slice(4)}) reserved "Sunny one-bedroom with balcony" until Mon 11 Jan, 9:41 am and asks to view it on Sat 9 Jan, 12 to 4 pm. Booking ${id}. Answer: ${server.url}${linkPath}`,
    ]);
  });

  it('omits a number that the seeker did not agree to share', async ({ server }) => {
    await createPaidBooking(server);

    expect(await listNewTexts(server, CARETAKER.phone)).toEqual([expect.stringContaining('Achieng Otieno reserved')]);
  });

  it.for([
    ['asks to view', (server, booking) => setViewing(server, booking, SUNDAY_MORNING)],
    ['will come', (server, booking) => setViewing(server, booking, { ...SUNDAY_MORNING, isAgreedByPhone: true })],
    ['The lister confirmed', (server, booking) => answerViewing(server, booking)],
    ['mark it let', (server, booking) => recordOutcome(server, booking, { outcome: 'took_it' })],
    ['is cancelled', releaseBooking],
  ])('says "%s"', async ([expectedText, applyAction], { server }) => {
    await applyAction(server, await createLinkedBooking(server));

    expect(await listNewTexts(server, CARETAKER.phone)).toEqual([expect.stringContaining(expectedText)]);
  });

  it("omits the recipient's own answer", async ({ server }) => {
    await requestLinkPage(server, (await createLinkedBooking(server)).linkPath, { answer: 'confirm' });

    expect(await listNewTexts(server, CARETAKER.phone)).toEqual([]);
  });
});

describe('to the seeker', () => {
  it.for([
    ['Joseph confirmed your viewing', { answer: 'confirm' }],
    ['Joseph suggests Sun 10 Jan, 8 am to 12', { answer: 'reschedule', ...SUNDAY_MORNING }],
    ['We are reviewing a refund', { answer: 'taken', tenant: 'other' }],
    ['Congratulations', { answer: 'taken', tenant: 'seeker' }],
  ])('says "%s"', async ([expectedText, form], { server }) => {
    const { linkPath, seeker } = await createLinkedBooking(server);

    await requestLinkPage(server, linkPath, form);

    expect(await listNewTexts(server, seeker.phone)).toEqual([expect.stringContaining(expectedText)]);
  });

  it('omits a confirmation of a slot that the seeker changed before the job ran', async ({ server }) => {
    const booking = await createLinkedBooking(server);
    await answerViewing(server, booking);

    await setViewing(server, booking, SUNDAY_MORNING);

    expect(await listNewTexts(server, booking.seeker.phone)).toEqual([]);
  });
});

describe('followUpViewings', () => {
  it('reminds the contacts and tells the seeker once after 4 daytime hours', async ({ server }) => {
    const { seeker } = await createLinkedBooking(server);

    await runFollowUpTwice(server, { hours: 4 });

    expect(await listNewTexts(server, CARETAKER.phone)).toEqual([expect.stringContaining('still waiting')]);
    expect(server.inbox.listTexts(seeker.phone)).toEqual([expect.stringContaining('claim your fee')]);
  });

  it('does not count the night', async ({ server }) => {
    server.clock.setTime('2027-01-09T17:00+03:00');
    const { seeker } = await createLinkedBooking(server, { viewing: null });

    await runFollowUpTwice(server, { hours: 17 });

    expect(await listNotificationTypes(server, seeker)).toEqual(['payment_confirmed']);
  });

  it('asks once for the outcome after a confirmed slot, and sends no reminder', async ({ server }) => {
    const booking = await createLinkedBooking(server);
    await answerViewing(server, booking);
    await server.runQueuedJobs();

    await runFollowUpTwice(server, { hours: 7 });

    expect(await listNewTexts(server, booking.seeker.phone)).toEqual([expect.stringContaining('how did it go')]);
  });

  it('does not ask for an outcome that is already recorded', async ({ server }) => {
    const booking = await createLinkedBooking(server);
    await recordOutcome(server, booking, { outcome: 'took_it' });

    await runFollowUpTwice(server, { hours: 7 });

    expect(await listNotificationTypes(server, booking.seeker)).toEqual(['payment_confirmed']);
  });
});
