import { createServer } from '../../src/create-server.ts';
import { createLogger } from '../../src/logger.ts';

/** Maps `METHOD /path` to the route's schema. Registering routes uses neither the database nor an integration. */
export async function getRouteSchemas() {
  const schemas = new Map();
  const httpServer = createServer({ config: {}, logger: createLogger('silent') });
  httpServer.addHook('onRoute', ({ method, url, schema }) => {
    if (method !== 'HEAD') schemas.set(`${method} ${url}`, schema);
  });
  await httpServer.ready();
  await httpServer.close();
  return schemas;
}
