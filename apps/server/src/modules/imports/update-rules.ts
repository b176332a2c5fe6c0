// The preview and the update share these rules, so that the preview predicts the result.
import type { ImportUpdate } from '@house-hunting/domain/imports/import-update-schemas';
import type { ListingRow } from '../../database/tables.ts';

type ListingState = Pick<
  ListingRow,
  'status' | 'version' | 'rejectReason' | 'rentKes' | 'depositKes' | 'vacantUnitCount'
>;
const UPDATED_FIELDS = ['rentKes', 'depositKes', 'vacantUnitCount'] as const;
type UpdatedField = (typeof UPDATED_FIELDS)[number];
type UpdatedValues = Pick<ImportUpdate, UpdatedField>;

/** A let listing's stored count is the number of units that were let. */
export function getVacantUnitCount({ status, vacantUnitCount }: ListingState): number {
  return status === 'let' ? 0 : vacantUnitCount;
}

/** Changes with an edit, a let unit or Mark let, but not with an approval. */
export function formatListingState(listing: ListingState): string {
  return `${listing.version}:${getVacantUnitCount(listing)}`;
}

export function listChangedFields(listing: ListingState, values: UpdatedValues): UpdatedField[] {
  const currentValues = { ...listing, vacantUnitCount: getVacantUnitCount(listing) };
  return UPDATED_FIELDS.filter((field) => values[field] !== undefined && values[field] !== currentValues[field]);
}

/**
 * A sheet neither resubmits what a verifier refused, which a let listing's `rejectReason` also shows, nor removes a
 * unit that a seeker has paid or is paying for.
 */
export function findRefusal(
  listing: ListingState,
  { vacantUnitCount }: UpdatedValues,
  bookingCount: number,
): 'listing_rejected' | 'units_reserved' | undefined {
  const isRejected = listing.status === 'rejected' || listing.rejectReason !== null;
  if (isRejected && vacantUnitCount !== 0) return 'listing_rejected';

  const isLowered = vacantUnitCount !== undefined && vacantUnitCount < getVacantUnitCount(listing);
  return isLowered && vacantUnitCount < bookingCount ? 'units_reserved' : undefined;
}
