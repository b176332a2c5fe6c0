import { z } from 'zod';
import { coordinatesParameterSchema } from '../search/parameter-schemas.ts';
import { LISTING_TYPES } from './listing-enums.ts';
import { MAX_BEDROOM_COUNT } from './listing-input-schema.ts';

export const usualRentQuerySchema = z.object({
  near: coordinatesParameterSchema,
  type: z.enum(LISTING_TYPES),
  bedrooms: z.string().transform(Number).pipe(z.int().min(0).max(MAX_BEDROOM_COUNT)),
});
export type UsualRentQuery = z.infer<typeof usualRentQuerySchema>;

export const usualRentSchema = z.object({
  /** Null when too few other listers have such a home nearby. */
  range: z.object({ minKes: z.number(), maxKes: z.number() }).nullable(),
});
export type UsualRent = z.infer<typeof usualRentSchema>;
