import { addHours } from 'date-fns/addHours';
import type { Instant } from '../time/nairobi-time.ts';

const DECISION_DEADLINE_HOURS = 48;

/** When the verifier's decision of a dispute is due. `openedAt` is the dispute's `createdAt`. */
export function getDecisionDeadline(openedAt: Instant): Date {
  return addHours(openedAt, DECISION_DEADLINE_HOURS);
}
