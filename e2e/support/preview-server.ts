import { fileURLToPath } from 'node:url';
import fastifyStatic from '@fastify/static';
import { createTestServer } from '../../apps/server/test/support/create-test-server.ts';
import { createTestClock } from '../../apps/server/test/support/test-clock.ts';

const PREVIEW_DIRECTORY =
  process.env.PREVIEW_DIRECTORY ?? fileURLToPath(new URL('../../dev/preview/dist', import.meta.url));
const BLANK_TILE = '<svg xmlns="http://www.w3.org/2000/svg"/>';

/** Advances by itself, as the app expects of server time, and also on `advanceTime`. */
function createRunningClock() {
  const manualClock = createTestClock();
  const startTimeMs = Date.now();
  return {
    advanceTime: manualClock.advanceTime,
    now: () => new Date(manualClock.now().getTime() + Date.now() - startTimeMs),
  };
}

async function servePreview(scope) {
  scope.addHook('onRoute', (route) => {
    route.config = { ...route.config, isPublic: true };
  });
  scope.addHook('onRequest', async (request) => {
    request.headers['x-no-compression'] = 'true';
  });
  scope.get('/tiles/*', (_request, reply) => reply.type('image/svg+xml').send(BLANK_TILE));
  await scope.register(fastifyStatic, { root: PREVIEW_DIRECTORY, wildcard: false });
}

/** The real server, which also serves the built preview and blank map tiles from its own origin. */
export async function startPreviewServer(databaseUrl) {
  const server = await createTestServer(databaseUrl, {
    clock: createRunningClock(),
    configureServer: (httpServer) => httpServer.register(servePreview),
  });
  server.dependencies.config.mapTileUrl = `${server.url}/tiles/{z}/{x}/{y}`;
  return server;
}
