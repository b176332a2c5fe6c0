import type { RouteOptions } from 'fastify';
import { systemClock } from '../../src/clock.ts';
import { createServer } from '../../src/create-server.ts';
import type { Dependencies } from '../../src/dependencies.ts';
import { createLogger } from '../../src/logger.ts';

export async function listRoutes(): Promise<RouteOptions[]> {
  // No handler runs, so the database and the integrations are not needed.
  const server = createServer({ config: {}, clock: systemClock, logger: createLogger('silent') } as Dependencies);
  const routes: RouteOptions[] = [];
  server.addHook('onRoute', ({ method, url, schema, config, handler }) => {
    if (method !== 'HEAD') routes.push({ method, url, schema, config, handler });
  });
  await server.ready();
  await server.close();
  return routes;
}
