import { sql } from 'kysely';
import { CommandError } from '../run-command.ts';
import type { Database } from './database.ts';

// A comment on the database is not part of a schema, so a dump of the demo data does not mark its destination.
export const DEVELOPMENT_COMMENT = 'house-hunting-development';

/** `npm run dev:reset` drops a marked database, so real data must never be stored in one. */
export async function requireUnmarkedDatabase(database: Database): Promise<void> {
  const { rows } = await sql`
    SELECT FROM pg_database
    WHERE datname = current_database() AND shobj_description(oid, 'pg_database') = ${DEVELOPMENT_COMMENT}
  `.execute(database);
  if (rows.length > 0)
    throw new CommandError('DATABASE_URL names a database that `npm run dev` created. Name another for production.');
}
