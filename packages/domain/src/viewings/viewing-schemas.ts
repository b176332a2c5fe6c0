import { z } from 'zod';

export const VIEWING_PERIODS = ['morning', 'afternoon', 'evening'] as const;
export type ViewingPeriod = (typeof VIEWING_PERIODS)[number];

/** How often a seeker can replace a chosen slot. Each change sends an SMS to every contact. */
export const MAX_VIEWING_CHANGE_COUNT = 3;

/** `date` is a calendar date in Nairobi, such as `2027-01-11`. */
export const viewingSlotSchema = z.object({ date: z.iso.date(), period: z.enum(VIEWING_PERIODS) });
export type ViewingSlot = z.infer<typeof viewingSlotSchema>;

const viewingSchema = viewingSlotSchema.extend({
  /** `requested` awaits a contact's answer, and `proposed` the seeker's. */
  status: z.enum(['requested', 'confirmed', 'proposed']),
  /** The contact who confirmed or proposed the slot. Null for a lister who is not one of the contacts. */
  contactName: z.string().nullable(),
  /** The seeker recorded the slot after a call. */
  isAgreedByPhone: z.boolean(),
});
export type Viewing = z.infer<typeof viewingSchema>;

const VIEWING_OUTCOMES = ['took_it', 'not_for_me', 'could_not_view'] as const;
export type ViewingOutcome = (typeof VIEWING_OUTCOMES)[number];

/** The fields of a booking that both its seeker and its lister see. */
export const viewingStateSchema = z.object({
  /** Null until a slot is chosen, and again once the booking has ended. */
  viewing: viewingSchema.nullable().default(null),
  /** The first answer of the lister or a contact. */
  answeredAt: z.string().nullable().default(null),
  /** Set while an active booking awaits an answer. From this time on it is unanswered. */
  answerDueAt: z.string().nullable().default(null),
  outcome: z.enum(VIEWING_OUTCOMES).nullable().default(null),
});
export type ViewingState = z.infer<typeof viewingStateSchema>;

/** Sending the slot that a contact proposed accepts it. */
export const setViewingSchema = viewingSlotSchema.extend({ isAgreedByPhone: z.boolean().optional() });
export type SetViewingInput = z.infer<typeof setViewingSchema>;

export const answerViewingSchema = z.discriminatedUnion('answer', [
  z.object({
    answer: z.literal('confirm'),
    /** The slot that was displayed, or null for none. When present, the answer is refused if the slot has changed. */
    slot: viewingSlotSchema.nullish(),
  }),
  z.object({ answer: z.literal('reschedule'), slot: viewingSlotSchema }),
]);
export type AnswerViewingInput = z.infer<typeof answerViewingSchema>;

/** An omitted question is not counted. */
export const viewingOutcomeSchema = z.object({
  outcome: z.enum(VIEWING_OUTCOMES),
  matchedPhotos: z.boolean().optional(),
  hadWater: z.boolean().optional(),
  wasFeeDemanded: z.boolean().optional(),
});
export type ViewingOutcomeInput = z.infer<typeof viewingOutcomeSchema>;

export const viewingEventSchema = z.object({
  type: z.enum([
    'requested',
    'accepted',
    'agreed_by_phone',
    'confirmed',
    'proposed',
    'taken',
    'reminded',
    ...VIEWING_OUTCOMES,
  ]),
  /** Null for `confirmed` when no slot was chosen: the contact said that the home is available. */
  slot: viewingSlotSchema.nullable(),
  /** Who `confirmed`, `proposed` or answered `taken`. Null for a lister who is not one of the contacts. */
  contactName: z.string().nullable(),
  createdAt: z.string(),
});
export type ViewingEvent = z.infer<typeof viewingEventSchema>;

const questionCountsSchema = z.object({ yesCount: z.number(), answerCount: z.number() });

/** The fields of a listing that come from its viewings. */
export const viewingStatisticsSchema = z.object({
  /** Null until a viewer answers a question. */
  viewerFeedback: z
    .object({
      matchedPhotos: questionCountsSchema,
      hadWater: questionCountsSchema,
      wasFeeDemanded: questionCountsSchema,
      latestAt: z.string(),
    })
    .nullable()
    .default(null),
  /** Over the lister's recent bookings, on all their listings. Null below 3 bookings. */
  listerAnswerRate: z.object({ answeredCount: z.number(), bookingCount: z.number() }).nullable().default(null),
  /** When the lister's account was created. */
  listerSince: z.string().nullable().default(null),
});
export type ViewingStatistics = z.infer<typeof viewingStatisticsSchema>;
