import { describe, expect } from 'vitest';
import { callApi, createApprovedListing, createUser, getBooking, requestDeletion } from '../support/factories.ts';
import { getListing } from '../support/listing-requests.ts';
import { it } from '../support/server-test.ts';
import {
  createLinkedBooking,
  getLinkPath,
  recordOutcome,
  requestLinkPage,
  SATURDAY_AFTERNOON,
  setViewing,
  SUNDAY_MORNING,
} from '../support/viewing-factories.ts';

describe('the page', () => {
  it("shows the seeker's name, slot and number", async ({ server }) => {
    const { linkPath, seeker } = await createLinkedBooking(server);

    const { html } = await requestLinkPage(server, linkPath);

    expect(html).toMatch(/Achieng wants to see the home.*Today, afternoon/s);
    expect(html).toContain(`href="tel:${seeker.phone}"`);
  });

  it('is under 10 kB, with no script', async ({ server }) => {
    const { html, body } = await requestLinkPage(server, (await createLinkedBooking(server)).linkPath);

    expect(html).not.toContain('<script');
    expect(body.length).toBeLessThan(10_000);
  });

  it('withholds a number that the seeker did not agree to share', async ({ server }) => {
    const { linkPath } = await createLinkedBooking(server, { viewing: null, isPhoneShared: undefined });

    expect((await requestLinkPage(server, linkPath)).html).not.toContain('tel:');
  });

  it.for([
    ['', 'Achieng anataka kuona nyumba'],
    ['?lang=en', 'Achieng wants to see the home'],
  ])('opens from a Kiswahili SMS with the query %j as "%s"', async ([query, expectedText], { server }) => {
    const listing = await createApprovedListing(server, { owner: await createUser(server, { language: 'sw' }) });
    const { linkPath } = await createLinkedBooking(server, { listing });

    expect((await requestLinkPage(server, linkPath + query)).html).toContain(expectedText);
  });

  it("escapes the seeker's name", async ({ server }) => {
    const seeker = await createUser(server, { displayName: '<i>Achieng' });
    const { linkPath } = await createLinkedBooking(server, { seeker });

    expect((await requestLinkPage(server, linkPath)).html).toContain('<h1>&lt;i&gt;Achieng');
  });

  it('takes no answer from a GET request', async ({ server }) => {
    const booking = await createLinkedBooking(server);

    await requestLinkPage(server, `${booking.linkPath}?answer=confirm`);

    expect(await getBooking(server, booking)).toMatchObject({ viewing: { status: 'requested' }, answeredAt: null });
  });

  it("explains a released booking without the seeker's details", async ({ server }) => {
    const { id, seeker, linkPath } = await createLinkedBooking(server);
    await callApi(server, seeker, 'POST', `/bookings/${id}/release`);

    const { html } = await requestLinkPage(server, linkPath, { answer: 'confirm' });

    expect(html).toContain('The reservation was released');
    expect(html).not.toMatch(/Achieng|tel:/);
  });

  it("expires when the lister's account is deleted", async ({ server }) => {
    const { bookedListing, linkPath } = await createLinkedBooking(server);

    await requestDeletion(server, bookedListing.owner);

    expect((await requestLinkPage(server, linkPath)).status).toBe(410);
  });
});

describe('confirm', () => {
  it("confirms the slot in the contact's name", async ({ server }) => {
    const booking = await createLinkedBooking(server);

    const { html } = await requestLinkPage(server, booking.linkPath, { answer: 'confirm', ...SATURDAY_AFTERNOON });

    expect(html).toContain('You confirmed');
    expect((await getBooking(server, booking)).viewing).toMatchObject({
      status: 'confirmed',
      contactName: 'Joseph Mwangi',
    });
  });

  it("shows the answer on another contact's page", async ({ server }) => {
    const { linkPath, bookedListing } = await createLinkedBooking(server);
    await requestLinkPage(server, linkPath, { answer: 'confirm' });

    const { html } = await requestLinkPage(server, await getLinkPath(server, bookedListing.owner.phone));

    expect(html).toContain('Joseph Mwangi confirmed');
  });

  it('shows the new slot instead of confirming it from a stale page', async ({ server }) => {
    const booking = await createLinkedBooking(server, { viewing: null });
    await setViewing(server, booking, SUNDAY_MORNING);

    const { status, html } = await requestLinkPage(server, booking.linkPath, { answer: 'confirm', date: '' });

    expect(status).toBe(409);
    expect(html).toMatch(/The time has just changed.*Tomorrow, morning/s);
  });
});

describe('reschedule', () => {
  it('lists the slots within the booking', async ({ server }) => {
    const { linkPath } = await createLinkedBooking(server);

    const { html } = await requestLinkPage(server, linkPath, { answer: 'reschedule' });

    expect(html.match(/name="period"/g)).toHaveLength(6);
  });

  it('proposes the chosen slot', async ({ server }) => {
    const booking = await createLinkedBooking(server);

    await requestLinkPage(server, booking.linkPath, { answer: 'reschedule', ...SUNDAY_MORNING });

    expect((await getBooking(server, booking)).viewing).toMatchObject({ ...SUNDAY_MORNING, status: 'proposed' });
  });
});

describe('taken', () => {
  it('asks once more before it changes anything', async ({ server }) => {
    const booking = await createLinkedBooking(server);

    const { html } = await requestLinkPage(server, booking.linkPath, { answer: 'taken' });

    expect(html).toContain('Who took the home?');
    expect((await getBooking(server, booking)).status).toBe('paid');
  });

  it('opens a dispute when someone else took the unit', async ({ server }) => {
    const booking = await createLinkedBooking(server);

    await requestLinkPage(server, booking.linkPath, { answer: 'taken', tenant: 'other' });

    expect(await getBooking(server, booking)).toMatchObject({
      endReason: 'marked_let',
      dispute: { origin: 'lister', reason: 'already_let' },
    });
  });

  it('marks one unit let when the form is submitted twice at once', async ({ server }) => {
    const listing = await createApprovedListing(server, { vacantUnitCount: 3 });
    const { linkPath } = await createLinkedBooking(server, { listing });
    const form = { answer: 'taken', tenant: 'seeker' };

    await Promise.all([requestLinkPage(server, linkPath, form), requestLinkPage(server, linkPath, form)]);

    expect((await getListing(server, listing)).vacantUnitCount).toBe(2);
  });

  it('is the main action after the seeker took the home', async ({ server }) => {
    const booking = await createLinkedBooking(server);

    await recordOutcome(server, booking, { outcome: 'took_it' });

    expect((await requestLinkPage(server, booking.linkPath)).html).toMatch(/Achieng took the home.*Mark it let/s);
  });
});
