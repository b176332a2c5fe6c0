import pg from 'pg';
import { CommandError } from '../run-command.ts';

const CONNECTION_TIMEOUT_MS = 5000;

export async function checkDatabaseConnection(databaseUrl: string): Promise<void> {
  const client = new pg.Client({ connectionString: databaseUrl, connectionTimeoutMillis: CONNECTION_TIMEOUT_MS });
  await client.connect().catch((error: Error & { code?: string }) => {
    throw new CommandError(
      `Cannot connect to PostgreSQL at ${client.host}:${client.port} (${error.message || error.code}). ` +
        'Start PostgreSQL, or set DATABASE_URL to its address and login.',
    );
  });
  await client.end();
}
