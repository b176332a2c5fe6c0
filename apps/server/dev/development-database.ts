// Production reads the same `.env`, so DATABASE_URL can name real data. Development changes only a marked database.
import pg from 'pg';
import { DEVELOPMENT_COMMENT } from '../src/database/development-mark.ts';
import { CommandError } from '../src/run-command.ts';
import { createDatabaseIfMissing, dropDatabase, getDatabaseName, runAdminQuery, runQuery } from './database-admin.ts';

type DatabaseState = 'missing' | 'marked' | 'unmarked_empty' | 'unmarked_with_tables';

async function hasTables(databaseName: string): Promise<boolean> {
  const { rows } = await runQuery(
    databaseName,
    "SELECT FROM pg_tables WHERE schemaname NOT IN ('pg_catalog', 'information_schema') LIMIT 1",
  );
  return rows.length > 0;
}

async function getDatabaseState(databaseName: string): Promise<DatabaseState> {
  const { rows } = await runAdminQuery(
    "SELECT shobj_description(oid, 'pg_database') AS comment FROM pg_database WHERE datname = $1",
    [databaseName],
  );
  if (rows.length === 0) return 'missing';
  if (rows[0].comment === DEVELOPMENT_COMMENT) return 'marked';
  return (await hasTables(databaseName)) ? 'unmarked_with_tables' : 'unmarked_empty';
}

function formatMarkStatement(databaseName: string): string {
  return `COMMENT ON DATABASE ${pg.escapeIdentifier(databaseName)} IS ${pg.escapeLiteral(DEVELOPMENT_COMMENT)};`;
}

function createUnmarkedDatabaseError(databaseName: string): CommandError {
  return new CommandError(
    [
      `DATABASE_URL names the database ${databaseName}, which has tables and is not marked for development. Nothing was changed.`,
      'End DATABASE_URL in a new database name, and `npm run dev` will create that database.',
      `Or, only if \`npm run dev\` of release 1.0.0 created ${databaseName} and its data is disposable, mark it in psql:`,
      `  ${formatMarkStatement(databaseName)}`,
    ].join('\n'),
  );
}

/** Creates the database at DATABASE_URL if it is missing, and marks it. Throws if it is unmarked and has tables. */
export async function prepareDevelopmentDatabase(): Promise<void> {
  const databaseName = getDatabaseName();
  const state = await getDatabaseState(databaseName);
  if (state === 'unmarked_with_tables') throw createUnmarkedDatabaseError(databaseName);
  if (state === 'marked') return;

  await createDatabaseIfMissing(databaseName);
  await runAdminQuery(formatMarkStatement(databaseName));
}

/** Drops the database at DATABASE_URL if it is marked. Throws if it is unmarked and has tables. */
export async function dropDevelopmentDatabase(): Promise<void> {
  const databaseName = getDatabaseName();
  const state = await getDatabaseState(databaseName);
  if (state === 'unmarked_with_tables') throw createUnmarkedDatabaseError(databaseName);
  if (state === 'marked') await dropDatabase(databaseName);
}
