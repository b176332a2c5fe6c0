import { CARETAKER, createListingWithContactLink, LANDLORD } from '../../apps/server/test/support/contact-factories.ts';
import { approveListing, createVerifier } from '../../apps/server/test/support/factories.ts';
import { getLinkPath, requestLinkPage } from '../../apps/server/test/support/viewing-factories.ts';
import { test } from './support/screenshot-test.ts';

async function createDeclinedListing(server, contacts) {
  const listing = await approveListing(server, await createListingWithContactLink(server, { contacts }));
  await requestLinkPage(server, listing.linkPath, { answer: 'decline' });
  return listing;
}

test("the contacts' answers in a review", async ({ app, server, captureScreen }) => {
  const agent = { name: 'Brian Otieno', role: 'agent', phone: '+254700000103' };
  const listing = await createDeclinedListing(server, [CARETAKER, LANDLORD, agent]);
  await requestLinkPage(server, await getLinkPath(server, LANDLORD.phone), { answer: 'confirm' });
  await app.launchApp(await createVerifier(server));
  await app.openTab('Review');
  await app.tapButton(/^Listings/);
  await app.getText(listing.title).click();

  const scrollTarget = app.getText(/declined to be listed/);
  await captureScreen('review-contact-answers', 'Confirmed by SMS', { scrollTarget });
});

test('an own listing with no contact left', async ({ app, server, captureScreen }) => {
  const listing = await createDeclinedListing(server, [CARETAKER]);
  await app.launchApp(listing.owner, { listingId: listing.id });

  const scrollTarget = app.getText(/declined to be listed/);
  await captureScreen('listing-no-contact-left', 'No contact is left', { scrollTarget });
});
