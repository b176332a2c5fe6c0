// A service throws when it refuses a step, so the model changes only after an accepted one.
import { listingInputSchema } from '@house-hunting/domain/listings/listing-input-schema';
import { max } from 'date-fns/max';
import { subHours } from 'date-fns/subHours';
import {
  deleteListing,
  markListingAvailable,
  markListingLet,
  markUnitLet,
  updateVacantUnitCount,
} from '../../src/modules/listing-management/listing-status-service.ts';
import { saveListing } from '../../src/modules/listing-management/save-listing-service.ts';
import { confirmVacancy } from '../../src/modules/listing-management/vacancy-service.ts';
import { getListingRow } from '../../src/modules/listings/listing-repository.ts';
import { liftSuspension, suspendLister } from '../../src/modules/moderation/suspension-service.ts';
import { takeDownListing } from '../../src/modules/moderation/takedown-service.ts';
import { reviewListing } from '../../src/modules/reviews/review-service.ts';
import { createListingModel, listActiveBookings, selectItem } from './simulation-state.ts';

async function saveChanges({ dependencies, clock }, listing, changes) {
  const input = { ...listing.input, ...changes, vacantUnitCount: listing.unitCount };
  await saveListing(dependencies, listing.owner, listing.id, listingInputSchema.parse(input));
  Object.assign(listing, { input, confirmedAt: clock.now() });
}

export const LISTING_STEPS = {
  async editRent({ server }, { listing }) {
    await saveChanges(server, listing, { rentKes: listing.input.rentKes + 100 });
    listing.isApproved = false;
  },

  editAmenities: ({ server }, { listing, index }) =>
    saveChanges(server, listing, { amenities: [selectItem(['water', 'wifi', 'parking'], index)] }),

  async approveListing({ server, verifier }, { listing }) {
    const { version } = await getListingRow(server.database, listing.id);
    await reviewListing(server.dependencies, verifier, listing.id, { version, approve: true });
    listing.isApproved = true;
    listing.confirmedAt = max([listing.confirmedAt, subHours(server.clock.now(), 7 * 24)]);
  },

  async markListingLet(state, { listing, index }) {
    const activeBookingIds = listActiveBookings(state, listing).map((booking) => booking.id);
    const tenantBookingIds = selectItem([undefined, [], activeBookingIds], index);
    await markListingLet(state.server.dependencies, listing.owner, listing.id, { tenantBookingIds });
    listing.isLet = true;
  },

  async markUnitLet(state, { listing, index }) {
    const booking = selectItem(listActiveBookings(state, listing), index);
    if (!booking) return;
    await markUnitLet(state.server.dependencies, listing.owner, booking.id, selectItem([true, false], index));
    if (listing.unitCount > 1) listing.unitCount -= 1;
    else listing.isLet = true;
  },

  async markListingAvailable({ server }, { listing }) {
    await markListingAvailable(server.dependencies, listing.owner, listing.id, listing.unitCount);
    Object.assign(listing, { isLet: false, confirmedAt: server.clock.now() });
  },

  async updateVacantUnitCount({ server }, { listing, index }) {
    const unitCount = selectItem([1, 2, 3], index);
    await updateVacantUnitCount(server.dependencies, listing.owner, listing.id, unitCount);
    listing.unitCount = unitCount;
  },

  async confirmVacancy({ server }, { listing }) {
    await confirmVacancy(server.dependencies, listing.owner, listing.id);
    listing.confirmedAt = server.clock.now();
  },

  async deleteAndReplaceListing({ server }, { listing }) {
    await deleteListing(server.dependencies, listing.owner, listing.id);
    Object.assign(listing, await createListingModel(server, listing.owner, listing.unitCount));
  },

  async takeDownListing({ server, verifier }, { listing }) {
    await takeDownListing(server.dependencies, verifier, listing.id, { reason: 'Copied photos' });
    Object.assign(listing, { isApproved: false, isLet: false });
  },

  async suspendAndReinstateLister({ server, verifier, listings }, { listing: { owner } }) {
    await suspendLister(server.dependencies, verifier, owner.id, { reason: 'Copied photos' });
    await liftSuspension(server.dependencies, verifier, owner.id, { reason: 'Ownership shown' });
    for (const listing of listings) if (listing.owner === owner) listing.isApproved = false;
  },
};
