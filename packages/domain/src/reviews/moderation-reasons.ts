import { t } from 'i18next';
import { z } from 'zod';
import { moderation } from '../i18n/en/moderation.ts';

export const REJECTION_REASON_CODES = [
  'unclear_photos',
  'not_own_photos',
  'wrong_costs',
  'wrong_pin',
  'unconfirmed_contacts',
] as const;
export const TAKEDOWN_REASON_CODES = ['scam', 'already_let', 'copied_photos'] as const;
export const SUSPENSION_REASON_CODES = ['fake_listings', 'advance_payment', 'upheld_reports'] as const;

/** The codes that a verifier can choose. */
export const PRESET_REASON_CODES = [...REJECTION_REASON_CODES, ...TAKEDOWN_REASON_CODES, ...SUSPENSION_REASON_CODES];
export type PresetReasonCode = (typeof PRESET_REASON_CODES)[number];

/** A moderation reason as a translatable code and the verifier's typed note. At least one of them is set. */
export const reasonPartsSchema = z.object({
  code: z.enum([...PRESET_REASON_CODES, 'inherited_suspension']).nullable(),
  note: z.string(),
});
export type ReasonParts = z.infer<typeof reasonPartsSchema>;

export const REASON_TEXTS = moderation.reasons;
type ReasonCode = keyof typeof REASON_TEXTS;
const REASON_CODES = Object.keys(REASON_TEXTS) as ReasonCode[];

/** The English text of a reason: the preset, then the note. */
export function formatReason({ code, note }: ReasonParts): string {
  return code === null ? note : `${REASON_TEXTS[code]} ${note}`.trim();
}

function parseReason<Code extends ReasonCode>(text: string, codes: Code[]): { code: Code | null; note: string } {
  const code = codes.find((candidate) => text.startsWith(REASON_TEXTS[candidate]));
  return code ? { code, note: text.slice(REASON_TEXTS[code].length).trim() } : { code: null, note: text };
}

/** Without `reasonCode`, a `reason` that starts with a preset's text gets that preset's code. */
export function toReasonParts({
  reasonCode,
  reason,
}: {
  reasonCode?: PresetReasonCode | null;
  reason?: string | null;
}): ReasonParts {
  const text = reason ?? '';
  if (reasonCode) return { code: reasonCode, note: text };
  return parseReason(text, PRESET_REASON_CODES);
}

/**
 * The stored English `text` in the app's language. The typed note stays as it is. A draft's reason and the note of a
 * reversal have no `parts`, so `text` is parsed.
 */
export function translateReason(text: string, parts?: ReasonParts | null): string {
  const { code, note } = parts ?? parseReason(text, REASON_CODES);
  // A newer server can send a code that this release does not know.
  if (code === null || !REASON_CODES.includes(code)) return text;
  return `${t(`moderation.reasons.${code}`)} ${note}`.trim();
}
