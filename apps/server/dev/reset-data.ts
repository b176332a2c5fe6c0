import { rm } from 'node:fs/promises';
import { runCommand } from '../src/run-command.ts';
import { getDatabaseName } from './database-admin.ts';
import { getDevelopmentConfig } from './development-config.ts';
import { dropDevelopmentDatabase } from './development-database.ts';

await runCommand(async () => {
  const { photoDirectory } = getDevelopmentConfig();
  await dropDevelopmentDatabase();
  await rm(photoDirectory, { recursive: true, force: true });
  console.log(`The database ${getDatabaseName()} has no data or photos now.`);
});
