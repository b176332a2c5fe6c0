import type { ModerationDecision } from '@house-hunting/domain/reviews/decision-schemas';
import type { ListerHistory } from '@house-hunting/domain/reviews/lister-schemas';
import type { Overview } from '@house-hunting/domain/reviews/overview-schemas';
import { subDays } from 'date-fns/subDays';
import { LISTING_TITLE, START_TIME } from './factories';

const EMPTY_QUEUE = { count: 0, oldestAt: null };

/** Each of its 7 days has 2 fees of KES 200. */
export function createOverview(queues: Partial<Overview['queues']> = {}): Overview {
  return {
    queues: {
      listings: EMPTY_QUEUE,
      disputes: EMPTY_QUEUE,
      listingReports: EMPTY_QUEUE,
      refundPayouts: { ...EMPTY_QUEUE, amountKes: 0 },
      ...queues,
    },
    suspensionCount: 0,
    activity: {
      dailyFees: [6, 5, 4, 3, 2, 1, 0].map((dayCount) => ({
        startsAt: subDays(START_TIME, dayCount).toISOString(),
        count: 2,
        amountKes: 400,
      })),
      refunds: { count: 1, amountKes: 200 },
      letToSeekerCount: 3,
      answerRate: { answeredCount: 10, bookingCount: 11 },
    },
  };
}

export function createTakedownDecision(): ModerationDecision {
  return {
    id: 1,
    action: 'take_down',
    reason: 'This listing appears to be a scam.',
    reasonParts: { code: 'scam', note: '' },
    verifierName: 'Faith Njeri',
    listingTitle: LISTING_TITLE,
    createdAt: START_TIME,
  };
}

export function createListerHistory(): ListerHistory {
  return {
    lister: {
      id: 'lister-1',
      displayName: 'Grace Wanjiru',
      phone: '+254711222333',
      suspensionReason: null,
      suspensionReasonParts: null,
      listingCount: 1,
      createdAt: START_TIME,
    },
    approvedCount: 1,
    rejectedCount: 0,
    decisions: [],
    disputes: [],
  };
}
