import type { PageQuery } from '@house-hunting/domain/paging/page-schemas';
import { sql, type SelectQueryBuilder } from 'kysely';
import { z } from 'zod';
import { HttpError } from '../http/http-error.ts';

export interface RowPage<Row> {
  rows: Row[];
  nextCursor: string | null;
}

/** The position of a page's last row: its sort value (a time is in epoch milliseconds) and its id. */
export type Cursor = [sortValue: number, id: string];

interface TimeOrder {
  timeColumn: string;
  idColumn: string;
  direction: 'asc' | 'desc';
  cursorSchema?: z.ZodType<Cursor>;
}

const MAX_SORT_VALUE = Date.UTC(9999, 0);

export function createCursorSchema(idSchema: z.ZodType<string>): z.ZodType<Cursor> {
  return z.tuple([z.coerce.number().min(0).max(MAX_SORT_VALUE), idSchema]);
}

const UUID_CURSOR_SCHEMA = createCursorSchema(z.guid());

export function decodeCursor(cursor: string, cursorSchema = UUID_CURSOR_SCHEMA): Cursor {
  const result = cursorSchema.safeParse(Buffer.from(cursor, 'base64url').toString().split(','));
  if (!result.success) throw new HttpError('invalid_request', 'cursor is not a nextCursor value of this route');
  return result.data;
}

/** `rows` must come from a query limited to `limit + 1`. The extra row shows that another page exists. */
export function toRowPage<Row>(rows: Row[], limit: number, getCursor: (row: Row) => Cursor): RowPage<Row> {
  const lastRow = rows[limit - 1];
  if (rows.length <= limit || lastRow === undefined) return { rows, nextCursor: null };
  return { rows: rows.slice(0, limit), nextCursor: Buffer.from(getCursor(lastRow).join(',')).toString('base64url') };
}

/** Restricts `query` to the `limit + 1` rows after `cursor`, ordered by time and id. */
export function pageByTime<DB, Table extends keyof DB, Row>(
  query: SelectQueryBuilder<DB, Table, Row>,
  { cursor, limit }: PageQuery,
  { timeColumn, idColumn, direction, cursorSchema }: TimeOrder,
): SelectQueryBuilder<DB, Table, Row> {
  const orderedQuery = query
    .orderBy(sql.ref(timeColumn), direction)
    .orderBy(sql.ref(idColumn), direction)
    .limit(limit + 1);
  if (cursor === undefined) return orderedQuery;

  const [timeMs, id] = decodeCursor(cursor, cursorSchema);
  return orderedQuery.where(
    sql`(${sql.ref(timeColumn)}, ${sql.ref(idColumn)})`,
    direction === 'asc' ? '>' : '<',
    sql`(${new Date(timeMs)}, ${id})`,
  );
}
