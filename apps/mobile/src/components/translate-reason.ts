import { formatReason, reasonPartsSchema, type ReasonParts } from '@house-hunting/domain/reviews/moderation-reasons';

/** Returns the server's `text` when `parts` is missing, or has a code that this release does not know. */
export function translateReason(text: string, parts: ReasonParts | null | undefined): string {
  const { data: knownParts } = reasonPartsSchema.safeParse(parts);
  return knownParts ? formatReason(knownParts) : text;
}
