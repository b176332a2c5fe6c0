type AccountQueryName = 'account' | 'blockedUserCount' | 'notifications' | 'settings';

type SearchQueryName =
  | 'commutes'
  | 'guestSavedListings'
  | 'listingCount'
  | 'location'
  | 'mapMarkers'
  | 'markerListings'
  | 'nearbyAreas'
  | 'nearestRent'
  | 'rentHistogram'
  | 'resultBounds'
  | 'savedListings'
  | 'search'
  | 'searchAlerts'
  | 'sharedComparison'
  | 'workplaces'
  | 'similarListings';

type ListingQueryName = 'currentDetails' | 'listing' | 'ownListings' | 'usualRent';

type BookingQueryName =
  | 'bookedDetails'
  | 'booking'
  | 'bookings'
  | 'disputeCase'
  | 'disputedDetails'
  | 'disputes'
  | 'payments'
  | 'refundPayouts';

type ReviewQueryName =
  | 'listerHistory'
  | 'listerListings'
  | 'listers'
  | 'listingReports'
  | 'listingReview'
  | 'overview'
  | 'reviewCounts'
  | 'reviewQueue'
  | 'suspensions';

/** The names that `PersistentCache` stores are part of the stored format, so renaming one drops its entries. */
export type QueryName = AccountQueryName | SearchQueryName | ListingQueryName | BookingQueryName | ReviewQueryName;

export type QueryKey = [name: QueryName, ...parameters: unknown[]];

export function toCacheKey(key: QueryKey): string {
  return JSON.stringify(key);
}
