import { z } from 'zod';
import { CommandError } from '../src/run-command.ts';
import { selectNetworkAddress, type NetworkInterfaces } from './network-address.ts';

const portSchema = z.coerce.number('must be a port number').int().min(1).max(65_535);
const urlSchema = z.url({ protocol: /^https?$/, error: 'must be an http:// or https:// URL' });

const addressEnvironmentSchema = z.object({
  PORT: portSchema.default(3000),
  SIMULATOR_PORT: portSchema.default(3001),
  EXPO_PORT: portSchema.default(8081),
  PREVIEW_PORT: portSchema.default(8082),
  PUBLIC_URL: urlSchema.optional(),
  MAP_TILE_URL: urlSchema.default('https://tile.openstreetmap.org/{z}/{x}/{y}.png'),
});

export interface DevelopmentAddresses {
  /** Keyed by the environment variable that sets each port. */
  ports: Record<'PORT' | 'SIMULATOR_PORT' | 'EXPO_PORT' | 'PREVIEW_PORT', number>;
  publicUrl: string;
  mapTileUrl: string;
  simulatorUrl: string;
  expoUrl: string;
  previewUrl: string;
}

export function readDevelopmentAddresses(
  environment: NodeJS.ProcessEnv,
  interfaces: NetworkInterfaces,
): DevelopmentAddresses {
  const { data: settings, error } = addressEnvironmentSchema.safeParse(environment);
  if (error) throw new CommandError(error.issues.map(({ path, message }) => `${path.join()} ${message}.`).join('\n'));

  const { PUBLIC_URL, MAP_TILE_URL, ...ports } = settings;
  const publicUrl = PUBLIC_URL?.replace(/\/+$/, '') ?? `http://${selectNetworkAddress(interfaces)}:${ports.PORT}`;
  return {
    ports,
    publicUrl,
    mapTileUrl: MAP_TILE_URL,
    simulatorUrl: `http://localhost:${ports.SIMULATOR_PORT}`,
    expoUrl: `exp://${new URL(publicUrl).hostname}:${ports.EXPO_PORT}`,
    previewUrl: `http://localhost:${ports.PREVIEW_PORT}`,
  };
}
