import { readDatabaseUrl } from './config/read-config.ts';
import { checkDatabaseConnection } from './database/check-connection.ts';
import { createDatabase } from './database/database.ts';
import { migrateDatabase } from './database/migrate-database.ts';
import { createLogger } from './logger.ts';
import { runCommand } from './run-command.ts';

await runCommand(async () => {
  const databaseUrl = readDatabaseUrl(process.env);
  await checkDatabaseConnection(databaseUrl);
  const database = createDatabase(databaseUrl, createLogger('warn'));
  await migrateDatabase(database);
  await database.destroy();
  console.log('The database is up to date.');
});
