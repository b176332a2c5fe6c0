import { listingTermsSchema } from '@house-hunting/domain/listings/listing-schemas';
import { privateDetailsSchema, type PrivateDetails } from '@house-hunting/domain/listings/unlocked-listing-schemas';
import { UNSTATED_DETAILS, UNSTATED_TERMS } from '@house-hunting/domain/listings/unstated-fields';
import { searchFiltersSchema } from '@house-hunting/domain/search/search-schemas';
import type { KyselyPlugin, UnknownRow } from 'kysely';
import { z } from 'zod';

const storedPhotoSchema = z.object({ id: z.string(), thumbhash: z.string() });
export type StoredPhoto = z.infer<typeof storedPhotoSchema>;

const storedTermsSchema = listingTermsSchema
  .omit({ photoUrls: true, photoThumbhashes: true })
  .extend({ photos: z.array(storedPhotoSchema) });
/** A copy of a listing's terms. It holds photo ids in place of URLs, because `PUBLIC_URL` can change. */
export type StoredTerms = z.infer<typeof storedTermsSchema>;

function parseStoredTerms(json: object): StoredTerms {
  return storedTermsSchema.parse({ ...UNSTATED_TERMS, ...json });
}

function parseStoredDetails(json: object): PrivateDetails {
  return privateDetailsSchema.parse({ ...UNSTATED_DETAILS, ...json });
}

const PARSERS_BY_COLUMN = Object.entries<(json: object) => unknown>({
  listingTerms: parseStoredTerms,
  approvedTerms: parseStoredTerms,
  privateDetails: parseStoredDetails,
  approvedDetails: parseStoredDetails,
  filters: (json) => searchFiltersSchema.parse(json),
});

function parseJsonColumns(row: UnknownRow): UnknownRow {
  for (const [column, parseJson] of PARSERS_BY_COLUMN) {
    const json = row[column];
    if (json) row[column] = parseJson(json);
  }
  return row;
}

/** Parses the JSON columns of every result, so that a value stored by an earlier release gains the newer fields. */
export const storedJsonPlugin: KyselyPlugin = {
  transformQuery: ({ node }) => node,
  transformResult: async ({ result }) => ({ ...result, rows: result.rows.map(parseJsonColumns) }),
};
