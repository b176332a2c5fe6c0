import type { User } from '@house-hunting/domain/accounts/account-schemas';
import { ACTIVITY_DAY_COUNT, type Overview } from '@house-hunting/domain/reviews/overview-schemas';
import type { ReviewCounts } from '@house-hunting/domain/reviews/review-schemas';
import { getNairobiDayStart } from '@house-hunting/domain/time/nairobi-time';
import { subHours } from 'date-fns/subHours';
import type { Dependencies } from '../../dependencies.ts';
import { requireVerifier } from '../users/authorization.ts';
import { countAnswersSince, countLetToSeekerSince, listDailyFees, sumRefundsSince } from './activity-repository.ts';
import { countSuspensions, summarizeQueues } from './queue-repository.ts';

export async function getOverview({ database, clock }: Dependencies, user: User): Promise<Overview> {
  requireVerifier(user);
  const startsAt = subHours(getNairobiDayStart(clock.now()), (ACTIVITY_DAY_COUNT - 1) * 24);
  return {
    queues: await summarizeQueues(database, user.id),
    suspensionCount: await countSuspensions(database),
    activity: {
      dailyFees: await listDailyFees(database, startsAt, ACTIVITY_DAY_COUNT),
      refunds: await sumRefundsSince(database, startsAt),
      letToSeekerCount: await countLetToSeekerSince(database, startsAt),
      answerRate: await countAnswersSince(database, startsAt),
    },
  };
}

export async function getReviewCounts({ database }: Dependencies, user: User): Promise<ReviewCounts> {
  requireVerifier(user);
  const { listings, disputes, listingReports, refundPayouts } = await summarizeQueues(database, user.id);
  return {
    listingCount: listings.count,
    disputeCount: disputes.count,
    listingReportCount: listingReports.count,
    refundPayoutCount: refundPayouts.count,
  };
}
