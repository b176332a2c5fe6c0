import { setImmediate as waitForNextIteration } from 'node:timers/promises';
import type { Server } from './server.ts';

/** Node's default of 511 overflows in a brief pause, and a dropped connection attempt is repeated only after 1 s. */
export const LISTEN_BACKLOG = 4096;

// Reads still start under an endless stream of connections.
const MAX_WAIT_MS = 50;

/**
 * Node accepts one connection in each iteration of the event loop, and running reads make iterations long. Excess
 * connections, callbacks among them, would then wait in the kernel's accept queue, where nothing sheds them. The
 * returned function resolves once an iteration has accepted no connection.
 */
export function monitorAcceptQueue(server: Server): () => Promise<void> {
  let connectionCount = 0;
  let draining: Promise<void> | undefined;

  async function drainAcceptQueue(): Promise<void> {
    const deadlineMs = performance.now() + MAX_WAIT_MS;
    // The first wait ends with the iteration that accepted the connection.
    await waitForNextIteration();
    let previousCount;
    do {
      previousCount = connectionCount;
      await waitForNextIteration();
    } while (connectionCount > previousCount && performance.now() < deadlineMs);
    draining = undefined;
  }

  server.server.on('connection', () => {
    connectionCount += 1;
    draining ??= drainAcceptQueue();
  });
  return async () => draining;
}
