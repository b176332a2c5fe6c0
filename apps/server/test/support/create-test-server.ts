import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { startSimulatedServices } from '../../dev/simulated-services.ts';
import { closeConnections, createDependencies, finishPendingWork } from '../../src/create-dependencies.ts';
import { createServer } from '../../src/create-server.ts';
import { QUEUE_NAMES } from '../../src/jobs/job-queue.ts';
import { JOB_HANDLERS } from '../../src/jobs/job-workers.ts';
import { createLogger } from '../../src/logger.ts';
import { createTestClock } from './test-clock.ts';

/** Runs every queued job that is due, once. `ignoreStartAfter` includes delayed jobs and the retries of failed ones. */
async function runQueuedJobs(dependencies, { ignoreStartAfter = false } = {}) {
  const { jobQueue } = dependencies;
  for (const name of QUEUE_NAMES) {
    for (const job of await jobQueue.fetch(name, { batchSize: 1000, ignoreStartAfter })) {
      await JOB_HANDLERS[name](dependencies, job.data).then(
        () => jobQueue.complete(name, job.id),
        (error) => jobQueue.fail(name, job.id, error),
      );
    }
  }
}

/**
 * Starts the real server on a loopback port, with the Daraja simulator, the SMTP inbox and a manual clock. Job workers
 * do not run: a test calls `runQueuedJobs` or a scheduled job's function. `configureServer` runs before it listens.
 * Without `connections`, the server migrates the database and opens its own, which `stopServer` closes.
 */
export async function createTestServer(databaseUrl, { clock = createTestClock(), configureServer, connections } = {}) {
  const { daraja, inbox, config: serviceConfig, stopServices } = await startSimulatedServices(clock);
  const photoDirectory = await mkdtemp(join(tmpdir(), 'house-hunting-photos-'));
  const config = { ...serviceConfig, databaseUrl, photoDirectory, mapTileUrl: 'http://127.0.0.1/tiles/{z}/{x}/{y}' };

  const logLines = [];
  const logger = createLogger('debug', { write: (line) => logLines.push(line) });
  const dependencies = await createDependencies(config, clock, logger, connections);
  const httpServer = createServer(dependencies);
  configureServer?.(httpServer);
  config.publicUrl = await httpServer.listen({ host: '127.0.0.1', port: 0 });

  return {
    url: config.publicUrl,
    dependencies,
    database: dependencies.database,
    clock,
    daraja,
    inbox,
    logLines,
    runQueuedJobs: (options) => runQueuedJobs(dependencies, options),

    /** `user` is the result of `createUser`, or null for a signed-out request. */
    async sendRequest(user, method, url, payload, headers = {}) {
      const authorization = user && { authorization: `Bearer ${user.token}` };
      const response = await httpServer.inject({ method, url, payload, headers: { ...authorization, ...headers } });
      const isJson = response.body !== '' && response.headers['content-type']?.includes('json');
      return {
        status: response.statusCode,
        headers: response.headers,
        body: isJson ? response.json() : response.rawPayload,
      };
    },

    /** A signed-out request that is injected with `remoteAddress` as its IP address. */
    async sendRequestFrom(remoteAddress, url, payload, method = 'POST') {
      const response = await httpServer.inject({ method, url, payload, remoteAddress });
      return {
        status: response.statusCode,
        headers: response.headers,
        body: response.body === '' ? undefined : response.json(),
      };
    },

    async stopServer() {
      httpServer.server.closeAllConnections();
      await httpServer.close();
      await stopServices();
      await finishPendingWork(dependencies);
      if (!connections) await closeConnections(dependencies);
      await rm(photoDirectory, { recursive: true, force: true });
    },
  };
}
