import type { BlockedUserCount } from '@house-hunting/domain/accounts/account-schemas';
import type { SaveListingInput } from '@house-hunting/domain/listings/listing-input-schema';
import type { Listing } from '@house-hunting/domain/listings/listing-schemas';
import type { MarkLetInput, OwnListingPage, OwnListingQuery } from '@house-hunting/domain/listings/own-listing-schemas';
import type { UnlockedListing } from '@house-hunting/domain/listings/unlocked-listing-schemas';
import type { UploadedPhoto } from '@house-hunting/domain/photos/photo-schemas';
import type { ReportListingInput } from '@house-hunting/domain/reviews/moderation-schemas';
import type { HttpClient } from '../http-client';

/** A listing as a seeker reads it and as its owner manages it. */
export interface ListingEndpoints {
  getListing(listingId: string): Promise<Listing>;
  getUnlockedListing(listingId: string, bookingId?: string): Promise<UnlockedListing>;
  reportListing(listingId: string, input: ReportListingInput): Promise<void>;
  blockListingOwner(listingId: string): Promise<void>;
  getBlockedUserCount(): Promise<BlockedUserCount>;
  unblockUsers(): Promise<void>;

  listOwnListings(
    filters: Pick<OwnListingQuery, 'listingId' | 'text' | 'status'>,
    cursor?: string,
  ): Promise<OwnListingPage>;
  uploadPhoto(jpegBytes: ArrayBuffer, onProgress?: (fraction: number) => void): Promise<UploadedPhoto>;
  saveListing(listingId: string, input: SaveListingInput): Promise<Listing>;
  deleteListing(listingId: string): Promise<void>;
  markListingLet(listingId: string, input: MarkLetInput): Promise<Listing>;
  markUnitLet(bookingId: string, isLetToSeeker: boolean): Promise<Listing>;
  markUnbookedUnitLet(listingId: string, expectedVacantUnitCount: number, isRetry: boolean): Promise<Listing>;
  markListingAvailable(listingId: string, vacantUnitCount?: number): Promise<Listing>;
  updateVacantUnitCount(listingId: string, vacantUnitCount: number): Promise<Listing>;
  confirmVacancy(listingId: string): Promise<Listing>;
  confirmDueVacancies(): Promise<void>;
}

export function createListingEndpoints({ sendRequest }: HttpClient): ListingEndpoints {
  return {
    getListing: (id) => sendRequest('GET', `/listings/${id}`),
    getUnlockedListing: (id, bookingId) => sendRequest('GET', `/listings/${id}/unlocked`, { params: { bookingId } }),
    reportListing: (id, data) => sendRequest('POST', `/listings/${id}/reports`, { data }),
    blockListingOwner: (id) => sendRequest('POST', `/listings/${id}/block-owner`),
    getBlockedUserCount: () => sendRequest('GET', '/account/blocked-users'),
    unblockUsers: () => sendRequest('DELETE', '/account/blocked-users'),

    listOwnListings: (filters, cursor) => sendRequest('GET', '/account/listings', { params: { ...filters, cursor } }),
    uploadPhoto: (bytes, onProgress) =>
      sendRequest('POST', '/photos', { upload: { bytes, contentType: 'image/jpeg', onProgress } }),
    saveListing: (id, data) => sendRequest('PUT', `/listings/${id}`, { data }),
    deleteListing: (id) => sendRequest('DELETE', `/listings/${id}`),
    markListingLet: (id, data) => sendRequest('POST', `/listings/${id}/mark-let`, { data }),
    markUnitLet: (id, isLetToSeeker) => sendRequest('POST', `/bookings/${id}/mark-let`, { data: { isLetToSeeker } }),
    markUnbookedUnitLet: (id, expectedVacantUnitCount, isRetry) =>
      sendRequest('POST', `/listings/${id}/mark-unit-let`, { data: { expectedVacantUnitCount, isRetry } }),
    markListingAvailable: (id, vacantUnitCount) =>
      sendRequest('POST', `/listings/${id}/mark-available`, { data: { vacantUnitCount } }),
    updateVacantUnitCount: (id, vacantUnitCount) =>
      sendRequest('PUT', `/listings/${id}/vacant-unit-count`, { data: { vacantUnitCount } }),
    confirmVacancy: (id) => sendRequest('POST', `/listings/${id}/confirm-vacancy`),
    confirmDueVacancies: () => sendRequest('POST', '/account/listings/confirm-vacancy'),
  };
}
