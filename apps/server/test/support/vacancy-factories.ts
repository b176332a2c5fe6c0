import { sendVacancyReminders } from '../../src/modules/listing-management/vacancy-service.ts';
import { createApprovedListing, createUser } from './factories.ts';
import { getLinkPath } from './viewing-factories.ts';

/** One lister's listings, one for each of `overridesList`, 7 days later. Each has the reminder's `linkPath`. */
export async function createRemindedListings(server, overridesList, owner) {
  owner ??= await createUser(server, { displayName: 'Grace Wanjiru' });
  const listings = [];
  for (const overrides of overridesList) listings.push(await createApprovedListing(server, { owner, ...overrides }));

  server.clock.advanceTime({ days: 7 });
  await sendVacancyReminders(server.dependencies);
  const linkPath = await getLinkPath(server, owner.phone);
  return listings.map((listing) => ({ ...listing, linkPath }));
}
