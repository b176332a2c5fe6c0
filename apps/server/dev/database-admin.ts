import { existsSync } from 'node:fs';
import pg from 'pg';
import { checkDatabaseConnection } from '../src/database/check-connection.ts';
import { CommandError } from '../src/run-command.ts';

const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@localhost:5432/rental_house_hunting';
const ENV_FILE_URL = new URL('../../../.env', import.meta.url);
const DATABASE_URL_PATTERN = /^postgres(ql)?:\/\//;
const INSUFFICIENT_PRIVILEGE_CODE = '42501';

/** Returns `DATABASE_URL`, optionally for another database on the same server. */
export function getDatabaseUrl(databaseName?: string): string {
  if (existsSync(ENV_FILE_URL)) process.loadEnvFile(ENV_FILE_URL);
  const url = URL.parse(process.env.DATABASE_URL || DEFAULT_DATABASE_URL);
  // Without `//`, the assignment to `pathname` is ignored, and the URL would still select the named database.
  if (!url || !DATABASE_URL_PATTERN.test(url.href)) {
    throw new CommandError('DATABASE_URL must be a URL such as postgres://USER:PASSWORD@HOST:5432/DATABASE.');
  }
  if (databaseName) url.pathname = encodeURI(databaseName);
  return url.href;
}

export function getDatabaseName(): string {
  const databaseName = decodeURI(new URL(getDatabaseUrl()).pathname.slice(1));
  if (!databaseName) throw new CommandError('DATABASE_URL must end in a database name, such as /rental_house_hunting.');
  return databaseName;
}

export async function runQuery(
  databaseName: string,
  statement: string,
  values: string[] = [],
): Promise<pg.QueryResult> {
  const databaseUrl = getDatabaseUrl(databaseName);
  await checkDatabaseConnection(databaseUrl);
  const client = new pg.Client(databaseUrl);
  await client.connect();
  try {
    return await client.query(statement, values);
  } catch (error) {
    if (!(error instanceof pg.DatabaseError) || error.code !== INSUFFICIENT_PRIVILEGE_CODE) throw error;
    throw new CommandError(`The role in DATABASE_URL must have CREATEDB and own its databases (${error.message}).`);
  } finally {
    await client.end();
  }
}

export function runAdminQuery(statement: string, values: string[] = []): Promise<pg.QueryResult> {
  return runQuery('postgres', statement, values);
}

async function hasDatabase(databaseName: string): Promise<boolean> {
  const { rowCount } = await runAdminQuery('SELECT FROM pg_database WHERE datname = $1', [databaseName]);
  return rowCount === 1;
}

export async function createDatabaseIfMissing(databaseName: string, templateName = 'template0'): Promise<void> {
  if (await hasDatabase(databaseName)) return;
  await runAdminQuery(
    `CREATE DATABASE ${pg.escapeIdentifier(databaseName)} TEMPLATE ${pg.escapeIdentifier(templateName)} ENCODING 'UTF8'`,
  );
}

export async function dropDatabase(databaseName: string): Promise<void> {
  if (!(await hasDatabase(databaseName))) return;
  // `WITH (FORCE)` fails for a role that is not a superuser while an autovacuum worker is connected.
  // A running server would otherwise reconnect between the termination and the drop, which then fails.
  await runAdminQuery(`ALTER DATABASE ${pg.escapeIdentifier(databaseName)} ALLOW_CONNECTIONS false`);
  await runAdminQuery(
    'SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = $1 AND usename = current_user',
    [databaseName],
  );
  await runAdminQuery(`DROP DATABASE ${pg.escapeIdentifier(databaseName)}`);
}
