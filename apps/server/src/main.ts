import closeWithGrace from 'close-with-grace';
import { systemClock } from './clock.ts';
import { readConfig } from './config/read-config.ts';
import { closeDependencies, createDependencies } from './create-dependencies.ts';
import { createServer } from './create-server.ts';
import { checkDatabaseConnection } from './database/check-connection.ts';
import { startJobWorkers } from './jobs/job-workers.ts';
import { createLogger } from './logger.ts';
import { runCommand } from './run-command.ts';

// Longer than a Daraja request, so that the response to an STK push in flight is recorded.
const SHUTDOWN_TIMEOUT_MS = 30_000;

await runCommand(async () => {
  const config = readConfig(process.env);
  await checkDatabaseConnection(config.databaseUrl);

  const logger = createLogger('info');
  const dependencies = await createDependencies(config, systemClock, logger);
  const server = createServer(dependencies);
  await startJobWorkers(dependencies);

  closeWithGrace({ delay: SHUTDOWN_TIMEOUT_MS, logger }, async ({ signal, err }) => {
    logger[err ? 'fatal' : 'info']({ signal, err }, 'Shutting down');
    await server.close();
    await closeDependencies(dependencies);
  });
  await server.listen({ host: config.host, port: config.port });
});
