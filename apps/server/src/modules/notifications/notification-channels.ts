import type { Notification } from '@house-hunting/domain/notifications/notification-schemas';

/** `daily_sms` is an SMS of low priority, of which a user gets at most one in 24 hours. */
export type NotificationChannel = 'feed' | 'sms' | 'daily_sms';

export const NOTIFICATION_CHANNELS = {
  payment_confirmed: ['feed'],
  payment_disputed: ['feed'],
  booking_expiring: ['feed', 'sms'],
  booking_ended: ['feed', 'sms'],
  dispute_opened: ['feed'],
  refund_approved: ['feed', 'sms'],
  refund_declined: ['feed', 'sms'],
  refund_sent: ['feed'],
  listing_approved: ['feed', 'sms'],
  listing_rejected: ['feed', 'sms'],
  listing_booked: ['feed', 'sms'],
  listing_released: ['feed'],
  listing_returned_to_review: ['feed'],
  dispute_reported: ['feed', 'sms'],
  dispute_dismissed: ['feed'],
  dispute_upheld: ['feed'],
  listing_taken_down: ['feed', 'sms'],
  contact_declined: ['feed', 'sms'],
  vacancy_due: ['feed', 'sms'],
  account_suspended: ['feed'],
  suspension_lifted: ['feed'],
  saved_listing_available: ['feed'],
  search_alert_matched: ['feed', 'daily_sms'],
  booking_answered: ['feed', 'sms'],
  viewing_confirmed: ['feed', 'sms'],
  viewing_proposed: ['feed', 'sms'],
  viewing_unanswered: ['feed', 'sms'],
  viewing_outcome_due: ['feed', 'sms'],
  let_to_seeker: ['feed', 'sms'],
  viewing_requested: ['feed', 'sms'],
  viewing_agreed: ['feed', 'sms'],
  viewing_answered: ['feed', 'sms'],
  viewing_reminder: ['feed', 'sms'],
  viewing_cancelled: ['feed', 'sms'],
  let_requested: ['feed', 'sms'],
} as const satisfies Record<Notification['type'], NotificationChannel[]>;

/** The most SMS of a type that a user gets in 24 hours. An agent can have hundreds of listings decided in one day. */
export const DAILY_SMS_LIMITS: Partial<Record<Notification['type'], number>> = {
  listing_approved: 1,
  listing_rejected: 3,
  listing_taken_down: 3,
  contact_declined: 3,
};

type ChannelTable = typeof NOTIFICATION_CHANNELS;

/** The types that have an SMS channel. */
export type SmsNotificationType = {
  [Type in keyof ChannelTable]: ChannelTable[Type][number] extends 'feed' ? never : Type;
}[keyof ChannelTable];
