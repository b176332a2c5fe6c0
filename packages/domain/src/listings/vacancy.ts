import { millisecondsInDay } from 'date-fns/constants';

const VACANCY_DUE_DAYS = 7;
export const VACANCY_STALE_DAYS = 14;

/** A vacancy confirmed at or before this time needs a new confirmation. */
export function getVacancyDueCutoff(now: Date): Date {
  return new Date(now.getTime() - VACANCY_DUE_DAYS * millisecondsInDay);
}

/** A listing whose vacancy was confirmed at or before this time is not bookable. */
export function getVacancyStaleCutoff(now: Date): Date {
  return new Date(now.getTime() - VACANCY_STALE_DAYS * millisecondsInDay);
}
