import { z } from 'zod';
import { listingInputSchema, MAX_VACANT_UNIT_COUNT } from '../listings/listing-input-schema.ts';
import { MAX_IMPORT_BATCH_SIZE } from './import-limits.ts';

/** The app sends it as the preview gave it. An omitted value stays as it is. Every update also confirms vacancy. */
export const importUpdateSchema = z.object({
  listingId: z.uuid().toLowerCase(),
  /** Identifies the state of the listing that the preview showed. */
  expectedState: z.string().max(40),
  rentKes: z.int().optional(),
  depositKes: z.int().optional(),
  /** 0 marks the listing let. */
  vacantUnitCount: z.int().min(0).max(MAX_VACANT_UNIT_COUNT).optional(),
});
export type ImportUpdate = z.infer<typeof importUpdateSchema>;

/** The body of `POST /imports/updates`. */
export const importUpdatesSchema = z.object({
  updates: z
    .array(
      importUpdateSchema.extend({
        rentKes: listingInputSchema.shape.rentKes.optional(),
        depositKes: listingInputSchema.shape.depositKes.pipe(z.int().optional()).optional(),
      }),
    )
    .min(1)
    .max(MAX_IMPORT_BATCH_SIZE),
});

const importUpdateResultSchema = z.object({
  listingId: z.string(),
  /** Any outcome but `applied` left the listing unchanged. A repeated update is `applied` again. */
  outcome: z.enum(['applied', 'listing_changed', 'listing_not_found', 'listing_rejected', 'units_reserved']),
  /** Whether the listing now waits for a verifier. */
  isInReview: z.boolean(),
});
export type ImportUpdateResult = z.infer<typeof importUpdateResultSchema>;

/** One result for each update, in the request's order. */
export const importUpdateResultsSchema = z.object({ results: z.array(importUpdateResultSchema) });
