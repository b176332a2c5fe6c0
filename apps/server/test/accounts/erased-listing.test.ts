import { expect } from 'vitest';
import { eraseAccount } from '../support/erase-account.ts';
import { createApprovedListing } from '../support/factories.ts';
import { it } from '../support/server-test.ts';

it("erases the costs and facts of a deleted owner's listing", async ({ server }) => {
  const listing = await createApprovedListing(server, {
    depositKes: 9000,
    floor: 3,
    toilet: 'shared',
    waterDaysPerWeek: 2,
  });
  await eraseAccount(server, listing.owner);

  const row = await server.database.selectFrom('listings').selectAll().executeTakeFirstOrThrow();
  expect(row).toMatchObject({ rentKes: 0, depositKes: null, floor: null, toilet: null, waterDaysPerWeek: null });
});
