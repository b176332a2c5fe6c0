import { FLAGGED_TEXT_FIELDS, type ReviewFlag } from '@house-hunting/domain/reviews/review-schemas';
import { listAddedExcerpts, TEXT_FINDING_TYPES } from '@house-hunting/domain/text/text-findings';
import type { ListingRow } from '../../../database/tables.ts';

/** Nearly every advert has numbers, so one is flagged only when an edit added it to approved text. */
export function detectSuspiciousText(listing: ListingRow): ReviewFlag[] {
  const approvedTexts = { ...listing.approvedTerms, ...listing.approvedDetails };
  return FLAGGED_TEXT_FIELDS.flatMap((field) =>
    TEXT_FINDING_TYPES.flatMap((finding): ReviewFlag[] => {
      const previousText = finding === 'number' ? (approvedTexts[field] ?? listing[field]) : '';
      const excerpts = listAddedExcerpts(previousText, listing[field], finding);
      return excerpts.length > 0 ? [{ kind: 'suspicious_text', field, finding, excerpts }] : [];
    }),
  );
}
