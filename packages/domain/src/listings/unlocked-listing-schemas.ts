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

/** The answer to the SMS that asks a contact to confirm. `own_number` is the lister's, which needs none. */
const contactAnswerSchema = z.object({
  phone: z.string(),
  status: z.enum(['own_number', 'confirmed', 'waiting', 'not_asked']),
});
export type ContactAnswer = z.infer<typeof contactAnswerSchema>;

const declinedContactSchema = contactSchema.omit({ phone: true }).extend({ declinedAt: z.string() });
export type DeclinedContact = z.infer<typeof declinedContactSchema>;

export const contactAnswersSchema = z.object({
  /** One for each of `contacts`. */
  contactAnswers: z.array(contactAnswerSchema),
  /** Those who removed their number since the last approval. */
  declinedContacts: z.array(declinedContactSchema),
});
export type ContactAnswers = z.infer<typeof contactAnswersSchema>;

/** An expired booking unlocks `contacts` only. */
export const unlockedListingSchema = privateDetailsSchema.partial({ lat: true, lng: true, arrivalNote: true }).extend({
  /** The values at the last approval. Only the owner and verifiers receive them. */
  approvedDetails: privateDetailsSchema.optional(),
  /** Changes with every editable field. Only the owner and verifiers receive it. */
  revision: z.string().optional(),
  // Only the owner and verifiers receive these.
  ...contactAnswersSchema.partial().shape,
});
export type UnlockedListing = z.infer<typeof unlockedListingSchema>;
