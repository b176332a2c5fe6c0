import type { ImportedFields, ImportFault, ImportRow } from '@house-hunting/domain/imports/import-preview-schemas';
import type { ImportUpdate } from '@house-hunting/domain/imports/import-update-schemas';
import type { ImportedListingRow } from './import-repository.ts';
import type { ParsedRow } from './rows/parse-row.ts';
import { findRefusal, formatListingState, listChangedFields } from './update-rules.ts';

type Comparison = Pick<ImportRow, 'status' | 'fields' | 'faults' | 'warnings' | 'changedFields' | 'update'>;

/** A deposit is usually a multiple of the rent, so it changes with the rent, and only then. */
function createUpdate(
  { rentKes, depositKes, vacantUnitCount }: ImportedFields,
  listing: ImportedListingRow,
): ImportUpdate {
  const costs = rentKes === listing.rentKes ? {} : { rentKes, depositKes };
  return { listingId: listing.id, expectedState: formatListingState(listing), vacantUnitCount, ...costs };
}

function findListingFault(
  fields: ImportedFields,
  listing: ImportedListingRow,
  hasReference: boolean,
): ImportFault | undefined {
  // References that are really row numbers move to other homes when the sheet is sorted.
  if (hasReference && fields.bedrooms !== listing.bedrooms) return { code: 'different_home', field: 'reference' };

  const bookingCount = listing.bookingCount ?? 0;
  const code = findRefusal(listing, fields, bookingCount);
  return code === 'units_reserved' ? { code, field: 'vacantUnits', bookingCount } : code && { code };
}

/** Decides what importing `row` would do. `listing` has the row's `importKey`. */
export function compareRow(row: ParsedRow, listing: ImportedListingRow | undefined): Comparison {
  const { type, bedrooms, rentKes, depositKes, vacantUnitCount } = row.fields;
  const fields = { type, bedrooms, rentKes, depositKes, vacantUnitCount };
  if (row.faults.length > 0) return { status: 'faulty', fields, faults: row.faults };
  if (!listing) return vacantUnitCount === 0 ? { status: 'not_vacant', fields } : { status: 'new', fields: row.fields };

  const fault = findListingFault(fields, listing, row.hasReference);
  if (fault) return { status: 'faulty', fields, faults: [fault] };
  if (listing.status === 'let' && !vacantUnitCount) {
    const warnings: ImportFault[] = [{ code: 'listing_let', field: 'vacantUnits' }];
    return { status: 'unchanged', fields, warnings: vacantUnitCount === 0 ? undefined : warnings };
  }

  const update = createUpdate(fields, listing);
  const changedFields = listChangedFields(listing, update);
  return changedFields.length > 0
    ? { status: 'updated', fields, update, changedFields }
    : { status: 'unchanged', fields, update };
}
