import { addDays } from 'date-fns/addDays';
import { differenceInDays } from 'date-fns/differenceInDays';
import { subDays } from 'date-fns/subDays';
import type { AccountBooking } from './ledger-repository.ts';
import type { StatementRow } from './parse-statement.ts';
import { StatementError } from './statement-error.ts';
import { DATE_ORDERS, parseStatementTime, type DateOrder } from './statement-values.ts';

interface RowWithBooking extends StatementRow {
  /** The booking that the account number names. */
  booking?: AccountBooking;
}

export interface StatementTransaction extends RowWithBooking {
  completedAt: Date;
}

const MPESA_TIME_PATTERN = /^\d\d-\d\d-\d{4} \d\d:\d\d:\d\d$/;
const CLOCK_TOLERANCE_DAYS = 1;

function createTimeError({ lineNumber, completionTimeText }: StatementRow, cause: string): StatementError {
  return new StatementError(lineNumber, `Completion Time "${completionTimeText}" ${cause}`);
}

/** Returns the error of the first row whose time is impossible in `dateOrder`, if there is one. */
function applyDateOrder(
  rows: RowWithBooking[],
  dateOrder: DateOrder,
  now: Date,
): StatementTransaction[] | StatementError {
  const transactions = [];
  for (const row of rows) {
    const completedAt = parseStatementTime(row.completionTimeText, dateOrder, now);
    if (!completedAt) return createTimeError(row, 'is not a date and time such as 31-01-2027 14:30:00.');

    const advice = 'A spreadsheet may have swapped day and month: use the original export.';
    if (completedAt > addDays(now, CLOCK_TOLERANCE_DAYS)) return createTimeError(row, `is in the future. ${advice}`);
    if (row.booking && completedAt < subDays(row.booking.createdAt, CLOCK_TOLERANCE_DAYS))
      return createTimeError(row, `is before booking ${row.booking.id} was created. ${advice}`);
    transactions.push({ ...row, completedAt });
  }
  return transactions;
}

function countPaymentsOnBookingDay(transactions: StatementTransaction[]): number {
  return transactions.filter(
    ({ booking, completedAt }) => booking && differenceInDays(completedAt, booking.createdAt) === 0,
  ).length;
}

function selectInterpretation(
  dayFirst: StatementTransaction[],
  monthFirst: StatementTransaction[],
): StatementTransaction[] {
  const ambiguousRow = dayFirst.find(
    ({ completionTimeText, completedAt }, index) =>
      !MPESA_TIME_PATTERN.test(completionTimeText) &&
      completedAt.getTime() !== monthFirst[index]?.completedAt.getTime(),
  );
  if (!ambiguousRow) return dayFirst;

  const countDifference = countPaymentsOnBookingDay(dayFirst) - countPaymentsOnBookingDay(monthFirst);
  if (countDifference === 0)
    throw createTimeError(ambiguousRow, `is ambiguous. Pass --date-order ${DATE_ORDERS.join(' or --date-order ')}.`);
  return countDifference > 0 ? dayFirst : monthFirst;
}

/**
 * M-Pesa writes the day first, but a spreadsheet can save either order. Without `dateOrder`, the order is the only
 * one that makes every time possible, or else the one that puts payments on the days of their bookings.
 */
export function resolveCompletionTimes(
  rows: RowWithBooking[],
  now: Date,
  dateOrder?: DateOrder,
): StatementTransaction[] {
  if (dateOrder) {
    const result = applyDateOrder(rows, dateOrder, now);
    if (result instanceof StatementError) throw result;
    return result;
  }

  const dayFirst = applyDateOrder(rows, 'day-first', now);
  const monthFirst = applyDateOrder(rows, 'month-first', now);
  if (Array.isArray(dayFirst)) return Array.isArray(monthFirst) ? selectInterpretation(dayFirst, monthFirst) : dayFirst;
  if (Array.isArray(monthFirst)) return monthFirst;
  // The order that failed later is the more probable one, so its error names the faulty row.
  throw monthFirst.lineNumber > dayFirst.lineNumber ? monthFirst : dayFirst;
}
