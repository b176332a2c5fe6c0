import { existsSync } from 'node:fs';
import pg from 'pg';
import { checkDatabaseConnection } from '../src/database/check-connection.ts';

const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@localhost:5432/rental_house_hunting';
const ENV_FILE_URL = new URL('../../../.env', import.meta.url);

/** Returns `DATABASE_URL`, optionally for another database on the same server. */
export function getDatabaseUrl(databaseName?: string): string {
  if (existsSync(ENV_FILE_URL)) process.loadEnvFile(ENV_FILE_URL);
  const url = new URL(process.env.DATABASE_URL || DEFAULT_DATABASE_URL);
  if (databaseName) url.pathname = databaseName;
  return url.href;
}

async function runAdminQuery(statement: string, values: string[] = []): Promise<pg.QueryResult> {
  const adminUrl = getDatabaseUrl('postgres');
  await checkDatabaseConnection(adminUrl);
  const client = new pg.Client(adminUrl);
  await client.connect();
  return client.query(statement, values).finally(() => client.end());
}

export async function createDatabaseIfMissing(databaseName: string, templateName = 'template0'): Promise<void> {
  const { rowCount } = await runAdminQuery('SELECT FROM pg_database WHERE datname = $1', [databaseName]);
  if (rowCount === 0)
    await runAdminQuery(
      `CREATE DATABASE ${pg.escapeIdentifier(databaseName)} TEMPLATE ${pg.escapeIdentifier(templateName)} ENCODING 'UTF8'`,
    );
}

export async function dropDatabase(databaseName: string): Promise<void> {
  await runAdminQuery(`DROP DATABASE IF EXISTS ${pg.escapeIdentifier(databaseName)} WITH (FORCE)`);
}
