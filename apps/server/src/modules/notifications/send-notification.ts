import type { Notification } from '@house-hunting/domain/notifications/notification-schemas';
import { formatReason, type ReasonParts } from '@house-hunting/domain/reviews/moderation-reasons';
import { subHours } from 'date-fns/subHours';
import type { TransactionContext } from '../../dependencies.ts';
import { enqueueJobs, type SmsJob } from '../../jobs/job-queue.ts';
import { tryConsumeDailyQuotas } from '../rate-limits/daily-quota.ts';
import { DAILY_SMS_LIMITS, NOTIFICATION_CHANNELS, type NotificationChannel } from './notification-channels.ts';
import { claimDailySms, insertNotifications } from './notification-repository.ts';

interface NewNotification {
  type: Notification['type'];
  userIds: string[];
  listingId?: string;
  /** The recipient's own booking, which the feed links to. */
  bookingId?: string;
  note?: string | null;
  /** A moderation reason, whose text becomes the note. */
  reasonParts?: ReasonParts;
  /** The SMS goes to these of the booking's lister (index 0) and contacts, who need no account. */
  smsContacts?: { bookingId: string; recipientIndexes: number[] };
  isFeedOnly?: boolean;
}

const DAILY_SMS_INTERVAL_HOURS = 24;
// Below the default of 0. One listing can alert thousands of seekers, which must not delay an SMS about a booking.
const DAILY_SMS_PRIORITY = -1;

/** One job for each recipient, so that a retry repeats no delivered message. */
function listSmsJobs({ type, userIds, listingId, bookingId, smsContacts }: NewNotification): SmsJob[] {
  if (smsContacts) {
    return smsContacts.recipientIndexes.map((recipientIndex) => ({
      kind: type,
      bookingId: smsContacts.bookingId,
      recipientIndex,
    }));
  }
  // A booking names its seeker, so the job needs no user id that would outlive the seeker's erasure.
  if (bookingId) return [{ kind: type, bookingId }];
  return userIds.map((userId) => ({ kind: type, userId, listingId }));
}

/** Counts one SMS for each user that it returns. */
async function filterByDailyLimit(context: TransactionContext, { type, userIds }: NewNotification): Promise<string[]> {
  const maxCount = DAILY_SMS_LIMITS[type];
  if (maxCount === undefined) return userIds;

  const allowedUserIds = [];
  for (const userId of userIds) {
    const quota = { action: `${type}_sms`, subject: userId, maxCount };
    if (await tryConsumeDailyQuotas(context, [quota])) allowedUserIds.push(userId);
  }
  return allowedUserIds;
}

/** Delivers on the channels that `NOTIFICATION_CHANNELS` gives for the type, if the transaction commits. */
export async function sendNotification(context: TransactionContext, notification: NewNotification): Promise<void> {
  const { transaction, now } = context;
  const { type, userIds, listingId, bookingId, reasonParts } = notification;
  const note = reasonParts ? formatReason(reasonParts) : notification.note;
  const channels: NotificationChannel[] = notification.isFeedOnly ? ['feed'] : NOTIFICATION_CHANNELS[type];

  if (channels.includes('feed')) {
    await insertNotifications(transaction, userIds, {
      type,
      listingId,
      bookingId,
      note: note || null,
      noteParts: reasonParts,
      createdAt: now,
    });
  }
  if (channels.includes('sms')) {
    const payloads = listSmsJobs({ ...notification, userIds: await filterByDailyLimit(context, notification) });
    await enqueueJobs(context, { name: 'send-sms', payloads });
  }
  if (channels.includes('daily_sms')) {
    const dueUsers = await claimDailySms(transaction, userIds, subHours(now, DAILY_SMS_INTERVAL_HOURS), now);
    const payloads = listSmsJobs({ ...notification, userIds: dueUsers.map((user) => user.id) });
    await enqueueJobs(context, { name: 'send-sms', payloads, priority: DAILY_SMS_PRIORITY });
  }
}
