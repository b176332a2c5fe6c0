import { isShownAtLink } from '@house-hunting/domain/links/shared-links';
import type { Listing, ListingSummary, ListingTerms } from '@house-hunting/domain/listings/listing-schemas';
import type { SavedListing } from '@house-hunting/domain/search/saved-search-schemas';
import { BEDROOM_FILTERS } from '@house-hunting/domain/search/search-schemas';
import type { Dependencies } from '../../../dependencies.ts';
import { getListing } from '../../listing-management/listing-read-service.ts';
import { toListingSummary } from '../../listings/listing-mappers.ts';
import { listListingSummaries } from '../../saved-listings/saved-listing-service.ts';
import { listNearestListings } from '../../search/nearest-listing-repository.ts';
import { selectMatches } from '../../search/search-matches.ts';
import { searchListings } from '../../search/search-service.ts';
import { findPublishedListing, type PublishedListingRow } from './public-listing-repository.ts';

/** `removed` covers a deletion, a takedown, a suspension and a listing that was never public, and tells none apart. */
export type GoneReason = 'unconfirmed' | 'underReview' | 'let' | 'removed';

export interface Alternatives {
  kind: 'similar' | 'newest';
  listings: ListingSummary[];
}

export type PublicListing =
  | { listing: Listing; alternatives?: Alternatives }
  | { listing?: undefined; goneReason: GoneReason; alternatives: Alternatives };

type SimilarityTerms = Pick<ListingTerms, 'lat' | 'lng' | 'bedrooms' | 'rentKes'>;

const ALTERNATIVE_COUNT = 4;
const SIMILAR_RENT_RATIO = 1.25;
// About 17 km.
const SIMILAR_RADIUS_DEGREES = 0.15;

async function listSimilarListings(
  { database, clock, config }: Dependencies,
  { lat, lng, bedrooms, rentKes }: SimilarityTerms,
): Promise<ListingSummary[]> {
  const radius = SIMILAR_RADIUS_DEGREES;
  const filters = {
    bounds: { south: lat - radius, west: lng - radius, north: lat + radius, east: lng + radius },
    // The largest filter also matches every larger home.
    bedrooms: BEDROOM_FILTERS.filter((size) => size <= bedrooms).slice(-1),
    max: Math.round(rentKes * SIMILAR_RENT_RATIO),
  };
  const matches = selectMatches(filters, undefined, clock.now());
  const rows = await listNearestListings(database, matches, { near: { lat, lng }, limit: ALTERNATIVE_COUNT });
  return rows.map((row) => toListingSummary(row, config.publicUrl));
}

/** Bookable listings that resemble `terms`, or else the newest ones. */
export async function listAlternatives(
  dependencies: Dependencies,
  terms?: SimilarityTerms | null,
): Promise<Alternatives> {
  const similarListings = terms ? await listSimilarListings(dependencies, terms) : [];
  if (similarListings.length > 0) return { kind: 'similar', listings: similarListings };

  const { listings } = await searchListings(dependencies, undefined, { sort: 'newest', limit: ALTERNATIVE_COUNT });
  return { kind: 'newest', listings };
}

function getGoneReason(row: PublishedListingRow | undefined): GoneReason {
  // A takedown and a suspension clear `approvedVersion`.
  if (!row || row.approvedVersion === null) return 'removed';
  if (row.status === 'approved') return 'unconfirmed';
  if (row.status === 'pending') return 'underReview';
  return row.status === 'let' ? 'let' : 'removed';
}

/** What a guest sees of a bookable or reserved listing. Of any other it reveals only why it is gone. */
export async function getPublicListing(dependencies: Dependencies, listingId: string): Promise<PublicListing> {
  const row = await findPublishedListing(dependencies.database, listingId);
  const listing = row?.status === 'approved' ? await getListing(dependencies, undefined, listingId) : undefined;
  if (listing?.availability === 'bookable') return { listing };

  // The approved terms have the rounded pin, and exclude an edit that nobody has reviewed.
  const alternatives = await listAlternatives(dependencies, row?.approvedTerms);
  if (listing?.availability === 'locked') return { listing, alternatives };
  return { goneReason: getGoneReason(row), alternatives };
}

export async function listComparedListings(dependencies: Dependencies, listingIds: string[]): Promise<SavedListing[]> {
  const { savedListings } = await listListingSummaries(dependencies, listingIds);
  return savedListings.filter(isShownAtLink);
}
