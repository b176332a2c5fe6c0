import { randomUUID } from 'node:crypto';
import type { ListingEndpoints } from '../../src/api/endpoints/listing-endpoints';
import { createListing, createUnlockedListing } from '../factories';
import { throwMissingResult, type InMemoryServer } from './in-memory-server';

export function mockListingEndpoints(server: InMemoryServer) {
  const { state, mockRequest, mockWrite, mockEmptyWrite, getListing } = server;
  return {
    getListing: mockRequest(getListing),
    getUnlockedListing: mockRequest(createUnlockedListing),
    reportListing: mockEmptyWrite(),
    blockListingOwner: mockEmptyWrite(),
    getBlockedUserCount: mockRequest(() => ({ blockedUserCount: 0 })),
    unblockUsers: mockEmptyWrite(),

    listOwnListings: mockRequest(() => ({
      listings: state.listings
        .filter(({ isOwner }) => isOwner)
        .map((listing) => ({ ...listing, reservations: [], isReportedTaken: false })),
      vacancyDueCount: 0,
      openDisputes: [],
      nextCursor: null,
    })),
    uploadPhoto: mockWrite(() => ({ id: randomUUID(), url: 'https://api.example.com/photos/uploaded' })),
    saveListing: mockWrite((id: string, { title }: { title: string }) => {
      const listing = createListing({ id, title, status: 'pending', isOwner: true });
      state.listings = [listing, ...state.listings.filter((other) => other.id !== id)];
      return listing;
    }),
    deleteListing: mockEmptyWrite(),
    markListingLet: mockWrite(getListing),
    markUnitLet: mockWrite(throwMissingResult),
    markUnbookedUnitLet: mockWrite(getListing),
    markListingAvailable: mockWrite(getListing),
    updateVacantUnitCount: mockWrite(getListing),
    confirmVacancy: mockWrite(getListing),
    confirmDueVacancies: mockEmptyWrite(),
  } satisfies ListingEndpoints;
}
