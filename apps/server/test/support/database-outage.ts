import pg from 'pg';
import { getDatabaseUrl } from '../../dev/database-admin.ts';

async function runWithAdminClient(callback) {
  const client = new pg.Client(getDatabaseUrl('postgres'));
  await client.connect();
  await callback(client).finally(() => client.end());
}

function getDatabaseName({ dependencies }) {
  return new URL(dependencies.config.databaseUrl).pathname.slice(1);
}

/** Drops and refuses every connection to the server's temporary database. Other databases are not affected. */
export function startDatabaseOutage(server) {
  const name = getDatabaseName(server);
  const terminateQuery = `
    SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = $1 AND backend_type = 'client backend'
  `;
  return runWithAdminClient(async (client) => {
    await client.query(`ALTER DATABASE ${name} ALLOW_CONNECTIONS false`);
    let connectionCount = Infinity;
    while (connectionCount > 0) connectionCount = (await client.query(terminateQuery, [name])).rowCount;
  });
}

export function endDatabaseOutage(server) {
  return runWithAdminClient((client) =>
    client.query(`ALTER DATABASE ${getDatabaseName(server)} ALLOW_CONNECTIONS true`),
  );
}

export async function runDuringDatabaseOutage(server, action) {
  await startDatabaseOutage(server);
  try {
    return await action();
  } finally {
    await endDatabaseOutage(server);
  }
}

/** Runs the background retries now, without waiting for their timer. */
export async function retryQueuedWrites({ dependencies }) {
  for (const retryQueue of Object.values(dependencies.retryQueues)) {
    // The first call can join a retry that began during the outage.
    await retryQueue.retryWrites();
    await retryQueue.retryWrites();
  }
}
