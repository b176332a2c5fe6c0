import { z } from 'zod';

export const ACTIVITY_DAY_COUNT = 7;

const queueSummarySchema = z.object({
  count: z.number(),
  /** When the oldest item entered the queue. Null for an empty queue. */
  oldestAt: z.string().nullable(),
});
export type QueueSummary = z.infer<typeof queueSummarySchema>;

const dailyFeesSchema = z.object({
  /** The start of the day in Nairobi. */
  startsAt: z.string(),
  count: z.number(),
  amountKes: z.number(),
});
export type DailyFees = z.infer<typeof dailyFeesSchema>;

export const overviewSchema = z.object({
  queues: z.object({
    listings: queueSummarySchema,
    disputes: queueSummarySchema,
    listingReports: queueSummarySchema,
    refundPayouts: queueSummarySchema.extend({ amountKes: z.number() }),
  }),
  suspensionCount: z.number(),
  /** The last `ACTIVITY_DAY_COUNT` days in Nairobi, including today. */
  activity: z.object({
    /** Oldest first. */
    dailyFees: z.array(dailyFeesSchema),
    /** The booking fees that were sent back in these days, whenever they were paid. */
    refunds: z.object({ count: z.number(), amountKes: z.number() }),
    /** The bookings whose seeker took the unit, according to the seeker or the lister. */
    letToSeekerCount: z.number(),
    /** Of the bookings paid in these days. Omits those that still have time for an answer. */
    answerRate: z.object({ answeredCount: z.number(), bookingCount: z.number() }),
  }),
});
export type Overview = z.infer<typeof overviewSchema>;
