import { z } from 'zod';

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

/** Release 1.0.0 of the app sends and shows a preset as this text, so `toReasonParts` depends on the exact wording. */
export const REASON_TEXTS: Record<NonNullable<ReasonParts['code']>, string> = {
  unclear_photos: 'Add clear photos of the inside of the home.',
  not_own_photos: 'Use your own photos of this home.',
  wrong_costs: 'Check the rent and the deposits.',
  wrong_pin: 'Move the pin to where the home is.',
  unconfirmed_contacts: 'We could not confirm the contacts.',
  scam: 'This listing appears to be a scam.',
  already_let: 'This home is already let.',
  copied_photos: 'The photos are of another home.',
  fake_listings: 'You posted listings that are not real.',
  advance_payment: 'You asked for money before a viewing.',
  upheld_reports: 'Several reports about your listings were upheld.',
  inherited_suspension: 'An earlier account with this number was suspended.',
};

/** The English text of a reason: the preset, then the note. */
export function formatReason({ code, note }: ReasonParts): string {
  return code === null ? note : `${REASON_TEXTS[code]} ${note}`.trim();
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

  const code = PRESET_REASON_CODES.find((presetCode) => text.startsWith(REASON_TEXTS[presetCode]));
  return code ? { code, note: text.slice(REASON_TEXTS[code].length).trim() } : { code: null, note: text };
}
