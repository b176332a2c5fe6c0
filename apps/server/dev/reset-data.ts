import { rm } from 'node:fs/promises';
import { runCommand } from '../src/run-command.ts';
import { dropDatabase, getDatabaseName } from './database-admin.ts';
import { getDevelopmentConfig } from './development-config.ts';

await runCommand(async () => {
  const { photoDirectory } = getDevelopmentConfig();
  const databaseName = getDatabaseName();
  await dropDatabase(databaseName);
  await rm(photoDirectory, { recursive: true, force: true });
  console.log(`Dropped the database ${databaseName} and deleted its photos.`);
});
