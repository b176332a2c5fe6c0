import { requestDeletion } from '../../src/modules/privacy/deletion-service.ts';
import { eraseDeletedAccounts } from '../../src/modules/privacy/erasure-service.ts';
import { createUser } from '../support/factories.ts';
import { createLister, createListingModel } from './simulation-state.ts';

export const ACCOUNT_STEPS = {
  async deleteAndReplaceSeeker({ server }, { seeker }) {
    await requestDeletion(server.dependencies, seeker);
    Object.assign(seeker, await createUser(server));
  },

  async deleteAndReplaceLister({ server, listings }, { listing: { owner } }) {
    await requestDeletion(server.dependencies, owner);
    const newOwner = await createLister(server);
    for (const listing of listings) {
      if (listing.owner === owner)
        Object.assign(listing, await createListingModel(server, newOwner, listing.unitCount));
    }
  },

  eraseDeletedAccounts: ({ server }) => eraseDeletedAccounts(server.dependencies),
};
