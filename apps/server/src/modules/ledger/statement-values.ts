import { utc } from '@date-fns/utc';
import { addSeconds } from 'date-fns/addSeconds';
import { secondsInDay } from 'date-fns/constants';
import { isValid } from 'date-fns/isValid';
import { parse } from 'date-fns/parse';

export const DATE_ORDERS = ['day-first', 'month-first'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

const DATE_SEPARATOR_PATTERN = /[-/.,\s]+|(?<=\d)T/g;
const NUMERIC_DATE_FORMATS = { 'day-first': ['d M yy', 'd M yyyy'], 'month-first': ['M d yy', 'M d yyyy'] };
const MONTH_NAME_DATE_FORMATS = ['d MMMM yy', 'd MMMM yyyy', 'MMMM d yy', 'MMMM d yyyy'];
const TIME_FORMATS = ['H:mm:ss', 'H:mm', 'h:mm:ss a', 'h:mm a'];
// A spreadsheet saves a date in an unformatted cell as the number of days since this time.
const SERIAL_DATE_EPOCH = new Date('1899-12-30T00:00+03:00');
const SERIAL_DATE_PATTERN = /^\d{5}(\.\d+)?$/;

const CURRENCY_PATTERN = /KES|KSh/i;
const NEGATIVE_AMOUNT_PATTERN = /^[-−]\s*(.+)$|^\((.+)\)$/;
const DECIMAL_POINT_PATTERN = /^(\d+|\d{1,3}([,\s]\d{3})+)(\.\d{1,2})?$/;
const DECIMAL_COMMA_PATTERN = /^(\d+|\d{1,3}([.\s]\d{3})+),\d{1,2}$/;

/** Parses a Nairobi date and time. `dateOrder` applies only to a numeric date that ends with its year. */
export function parseStatementTime(text: string, dateOrder: DateOrder, now: Date): Date | undefined {
  if (SERIAL_DATE_PATTERN.test(text)) return addSeconds(SERIAL_DATE_EPOCH, Math.round(Number(text) * secondsInDay));

  const normalizedText = `${text.replace(DATE_SEPARATOR_PATTERN, ' ')} +03`;
  const dateFormats = /^\d{4}/.test(text)
    ? ['yyyy M d']
    : [...NUMERIC_DATE_FORMATS[dateOrder], ...MONTH_NAME_DATE_FORMATS];

  for (const timeFormat of TIME_FORMATS) {
    for (const dateFormat of dateFormats) {
      const time = parse(normalizedText, `${dateFormat} ${timeFormat} X`, now, { in: utc });
      if (isValid(time)) return new Date(time.getTime());
    }
  }
  return undefined;
}

function parseUnsignedAmount(text: string): number | undefined {
  if (DECIMAL_POINT_PATTERN.test(text)) return Number(text.replace(/[,\s]/g, ''));
  if (DECIMAL_COMMA_PATTERN.test(text)) return Number(text.replace(/[.\s]/g, '').replace(',', '.'));
  return undefined;
}

/** An empty cell or a dash is 0. `1.200` gives undefined, because its point can separate decimals or thousands. */
export function parseStatementAmount(text: string): number | undefined {
  if (text === '' || text === '-') return 0;
  const signedText = text.replace(CURRENCY_PATTERN, '').trim();
  const amount = parseUnsignedAmount(signedText.replace(NEGATIVE_AMOUNT_PATTERN, '$1$2'));
  return amount && NEGATIVE_AMOUNT_PATTERN.test(signedText) ? -amount : amount;
}
