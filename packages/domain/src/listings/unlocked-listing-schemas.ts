import { z } from 'zod';
import { CONTACT_ROLES } from './listing-enums.ts';

const contactSchema = z.object({ name: z.string(), role: z.enum(CONTACT_ROLES), phone: z.string() });
export type Contact = z.infer<typeof contactSchema>;

/** The fields of a listing that a booking unlocks. `lat` and `lng` are exact. */
export const privateDetailsSchema = z.object({
  contacts: z.array(contactSchema),
  lat: z.number(),
  lng: z.number(),
  arrivalNote: z.string(),
});
export type PrivateDetails = z.infer<typeof privateDetailsSchema>;

/** An expired booking unlocks `contacts` only. */
export const unlockedListingSchema = privateDetailsSchema.partial({ lat: true, lng: true, arrivalNote: true }).extend({
  /** The values at the last approval. Only the owner and verifiers receive them. */
  approvedDetails: privateDetailsSchema.optional(),
  /** Changes with every editable field. Only the owner and verifiers receive it. */
  revision: z.string().optional(),
});
export type UnlockedListing = z.infer<typeof unlockedListingSchema>;
