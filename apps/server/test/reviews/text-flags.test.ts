import { expect } from 'vitest';
import { createApprovedListing, createPendingListing, editListing } from '../support/factories.ts';
import { listReviewFlags } from '../support/moderation-requests.ts';
import { it } from '../support/server-test.ts';

it('flags only the number that an edit added', async ({ server }) => {
  const listing = await createApprovedListing(server, { description: 'Has 2 balconies.' });

  await editListing(server, listing, { description: 'Has 2 balconies. Ask for 5123456.' });

  expect(await listReviewFlags(server, listing)).toEqual([
    { kind: 'suspicious_text', field: 'description', finding: 'number', excerpts: ['5123456'] },
  ]);
});

it('does not flag the numbers of a new listing', async ({ server }) => {
  const listing = await createPendingListing(server, { description: 'Has 2 balconies.' });

  expect(await listReviewFlags(server, listing)).toEqual([]);
});

it.for([
  { field: 'title', text: 'Flat by @gracehomes', finding: 'handle' },
  { field: 'depositNote', text: 'Viewing fee 500', finding: 'viewing_fee' },
])('flags a $finding in the $field of a new listing', async ({ field, text, finding }, { server }) => {
  const listing = await createPendingListing(server, { [field]: text });

  expect(await listReviewFlags(server, listing)).toMatchObject([{ field, finding }]);
});
