import type { SavedListing } from '../search/saved-search-schemas.ts';

export const MIN_COMPARED_COUNT = 2;
export const MAX_COMPARED_COUNT = 4;

const LINK_PATTERN = /\/(?:homes|compare)\/([^?#]*)/i;
const LISTING_ID_PATTERN = /[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}/g;

export function getListingPath(listingId: string): string {
  return `/homes/${listingId}`;
}

/** The path holds the ids only, so it reveals nothing about the person who compared the listings. */
export function getComparisonPath(listingIds: string[]): string {
  return `/compare/${listingIds.join(',')}`;
}

/** A shared comparison shows a listing only while it is bookable or reserved, as the listing's own page does. */
export function isShownAtLink({ availability, isUnderReview }: SavedListing): boolean {
  return availability !== 'unavailable' && !isUnderReview;
}

/**
 * Returns the distinct, complete listing ids in the URL of a listing or a comparison. Any other text in its path is
 * ignored, because chat apps truncate links and include the punctuation that follows them.
 */
export function parseSharedListingIds(url: string): string[] {
  const idText = LINK_PATTERN.exec(url)?.[1]?.toLowerCase() ?? '';
  return [...new Set(idText.match(LISTING_ID_PATTERN))].slice(0, MAX_COMPARED_COUNT);
}
