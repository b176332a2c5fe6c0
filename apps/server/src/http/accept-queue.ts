import { setImmediate as waitForNextIteration } from 'node:timers/promises';
import type { Server } from './server.ts';

// Reads still start under an endless stream of connections.
const MAX_WAIT_MS = 50;

/**
 * Node accepts one connection in each iteration of the event loop, and running reads make iterations long. Excess
 * connections, callbacks among them, would then wait in the kernel's accept queue, where nothing sheds them. The
 * returned function resolves once an iteration has accepted no connection.
 */
export function monitorAcceptQueue(server: Server): () => Promise<void> {
  let recentConnectionCount = 0;
  server.server.on('connection', () => {
    recentConnectionCount += 1;
    // The inner callback runs at the end of the next iteration.
    setImmediate(() => setImmediate(() => (recentConnectionCount -= 1)));
  });

  return async function waitForEmptyAcceptQueue() {
    const deadlineMs = performance.now() + MAX_WAIT_MS;
    while (recentConnectionCount > 0 && performance.now() < deadlineMs) await waitForNextIteration();
  };
}
