import { systemClock } from '../clock.ts';
import type { Config } from '../config/config.ts';
import { closeDependencies, createDependencies } from '../create-dependencies.ts';
import { checkDatabaseConnection } from '../database/check-connection.ts';
import { createLogger } from '../logger.ts';
import { ADMIN_USAGE, parseAdminArguments, runAdminCommand } from './admin-commands.ts';

export async function runAdminCli(args: string[], getConfig: () => Config): Promise<void> {
  if (args.length === 0 || args.includes('--help')) return console.log(ADMIN_USAGE);
  // A usage error is reported before the configuration or the database is needed.
  parseAdminArguments(args);

  const config = getConfig();
  await checkDatabaseConnection(config.databaseUrl);
  const dependencies = await createDependencies(config, systemClock, createLogger('warn', process.stderr));
  try {
    console.log(await runAdminCommand(dependencies, args));
  } finally {
    await closeDependencies(dependencies);
  }
}
