import { expect, it } from 'vitest';
import { listingInputSchema } from '../../src/listings/listing-input-schema.ts';
import { listIssues } from '../list-issues.ts';

it('refuses the second contact with the same number in another format', () => {
  const { error } = listingInputSchema.shape.contacts.safeParse([
    { name: 'Joseph Mwangi', role: 'caretaker', phone: '0700 000 101' },
    { name: 'Grace Wanjiru', role: 'landlord', phone: '+254700000101' },
  ]);

  expect(listIssues({ error })).toMatchObject([{ path: [1, 'phone'], message: 'Another contact has this number' }]);
});
