import { z } from 'zod';
import { pageSchema } from '../paging/page-schemas.ts';
import { reasonPartsSchema } from '../reviews/moderation-reasons.ts';

export const notificationSchema = z.object({
  id: z.number(),
  type: z.enum([
    'payment_confirmed',
    'payment_disputed',
    'booking_expiring',
    'booking_ended',
    'dispute_opened',
    'refund_approved',
    'refund_declined',
    'refund_sent',
    'listing_approved',
    'listing_rejected',
    'listing_booked',
    'listing_released',
    'listing_returned_to_review',
    'dispute_reported',
    'dispute_dismissed',
    'dispute_upheld',
    'listing_taken_down',
    'contact_declined',
    'vacancy_due',
    'account_suspended',
    'suspension_lifted',
    'saved_listing_available',
    'search_alert_matched',
    'booking_answered',
    'viewing_confirmed',
    'viewing_proposed',
    'viewing_unanswered',
    'viewing_outcome_due',
    'let_to_seeker',
    'viewing_requested',
    'viewing_agreed',
    'viewing_answered',
    'viewing_reminder',
    'viewing_cancelled',
    'let_requested',
  ]),
  listingId: z.string().nullable(),
  listingTitle: z.string().nullable(),
  bookingId: z.string().nullable(),
  /** A verifier's reason or note. */
  note: z.string().nullable(),
  /** Set when `note` is the text of a moderation reason. */
  noteParts: reasonPartsSchema.nullish(),
  isRead: z.boolean(),
  createdAt: z.string(),
});
export type Notification = z.infer<typeof notificationSchema>;

export const notificationPageSchema = pageSchema.extend({
  notifications: z.array(notificationSchema),
  unreadCount: z.number(),
});
export type NotificationPage = z.infer<typeof notificationPageSchema>;
