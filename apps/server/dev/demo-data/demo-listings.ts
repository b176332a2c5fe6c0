import { readFileSync } from 'node:fs';
import { parse } from 'csv-parse/sync';
import { z } from 'zod';
import { ACCOUNT_NAMES } from './demo-accounts.ts';

const wordListSchema = z.string().transform((text) => text.split(' '));

/** The other columns are listing fields, which `listingInputSchema` validates on submission. */
const rowSchema = z.looseObject({
  /** Names a listing that the demo history refers to. */
  key: z.string().optional(),
  owner: z.enum(ACCOUNT_NAMES),
  isApproved: z.stringbool(),
  submittedHoursAgo: z.number(),
  confirmedHoursAgo: z.number(),
  availableInDays: z.number().optional(),
  hasLift: z.stringbool().optional(),
  amenities: wordListSchema,
  /** File names in `photos/`, without the extension. The first is the cover. */
  photoNames: wordListSchema,
  contactName: z.string(),
  contactPhone: z.string(),
});

export type DemoListing = z.infer<typeof rowSchema> & { id: string };

function parseCell(text: string): string | number | undefined {
  if (text === '') return undefined;
  return Number.isNaN(Number(text)) ? text : Number(text);
}

function readDemoListings(): DemoListing[] {
  const rows = parse(readFileSync(new URL('listings.csv', import.meta.url)), { columns: true, cast: parseCell });
  // Fixed ids distinguish the demo listings from those that a developer adds.
  return rows.map((row, index) => ({
    ...rowSchema.parse(row),
    id: `00000000-0000-4000-8000-${String(index + 1).padStart(12, '0')}`,
  }));
}

/** Model-written. No row describes a real property or person. */
export const DEMO_LISTINGS = readDemoListings();

export function getDemoListing(key: string): DemoListing {
  const listing = DEMO_LISTINGS.find((candidate) => candidate.key === key);
  if (!listing) throw new Error(`listings.csv has no such row: key=${key}`);
  return listing;
}
