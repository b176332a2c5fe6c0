import type { FastifyRequest } from 'fastify';
import type { Server } from './server.ts';

const completionCallbacks = new WeakMap<FastifyRequest, () => void>();
const requestsInHandler = new WeakSet<FastifyRequest>();

export function trackRequestCompletion(server: Server): void {
  server.addHook('preHandler', async (request) => {
    requestsInHandler.add(request);
  });
  server.addHook('onSend', async (request) => completionCallbacks.get(request)?.());
}

/**
 * Resolves when the response is ready, so that a slow download does not count. A disconnection resolves it only before
 * the handler starts, because a running handler keeps its connection and memory. Call it at most once for a request.
 */
export async function waitForCompletion(request: FastifyRequest): Promise<void> {
  const { socket } = request;
  if (socket.destroyed) return;

  const { promise, resolve } = Promise.withResolvers<undefined>();
  function handleDisconnection(): void {
    if (!requestsInHandler.has(request)) resolve(undefined);
  }
  completionCallbacks.set(request, () => resolve(undefined));
  socket.once('close', handleDisconnection);
  await promise;
  socket.off('close', handleDisconnection);
}
