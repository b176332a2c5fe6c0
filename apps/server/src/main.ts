import { systemClock } from './clock.ts';
import { readConfig } from './config/read-config.ts';
import { createDependencies } from './create-dependencies.ts';
import { createServer } from './create-server.ts';
import { checkDatabaseConnection } from './database/check-connection.ts';
import { requireUnmarkedDatabase } from './database/development-mark.ts';
import { registerGracefulShutdown } from './graceful-shutdown.ts';
import { LISTEN_BACKLOG } from './http/accept-queue.ts';
import { startJobWorkers } from './jobs/job-workers.ts';
import { createLogger } from './logger.ts';
import { CommandError, runCommand } from './run-command.ts';

await runCommand(async () => {
  const config = readConfig(process.env);
  await checkDatabaseConnection(config.databaseUrl);

  const logger = createLogger('info');
  const dependencies = await createDependencies(config, systemClock, logger);
  await requireUnmarkedDatabase(dependencies.database);
  const server = createServer(dependencies);
  await startJobWorkers(dependencies);

  registerGracefulShutdown(server, dependencies);
  await server.listen({ host: config.host, port: config.port, backlog: LISTEN_BACKLOG }).catch((error: Error) => {
    throw new CommandError(`Cannot listen on HOST=${config.host}, PORT=${config.port} (${error.message}).`);
  });
});
