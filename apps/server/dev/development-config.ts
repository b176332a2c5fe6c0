import { networkInterfaces } from 'node:os';
import { join } from 'node:path';
import type { Config } from '../src/config/config.ts';
import { getDatabaseName, getDatabaseUrl } from './database-admin.ts';
import { readDevelopmentAddresses, type DevelopmentAddresses } from './development-addresses.ts';

/** With `SimulatedServices['config']`, this makes a complete `Config`. */
export type DevelopmentConfig = DevelopmentAddresses & Pick<Config, 'databaseUrl' | 'host' | 'port' | 'photoDirectory'>;

const DATA_DIRECTORY = join(import.meta.dirname, '../../../.data');

export function getDevelopmentConfig(): DevelopmentConfig {
  // This call also loads `.env`, so it precedes the other reads of `process.env`.
  const databaseUrl = getDatabaseUrl();
  const addresses = readDevelopmentAddresses(process.env, networkInterfaces());
  return {
    ...addresses,
    databaseUrl,
    host: '0.0.0.0',
    port: addresses.ports.PORT,
    photoDirectory: join(DATA_DIRECTORY, getDatabaseName(), 'photos'),
  };
}
