import { bulkhead, type BulkheadPolicy } from 'cockatiel';
import type { FastifyRequest } from 'fastify';
import { monitorAcceptQueue } from './accept-queue.ts';
import { waitForCompletion } from './request-completion.ts';
import { createServerBusyError } from './server-busy-error.ts';
import type { Server } from './server.ts';

/** `payment` and `unlimited` requests are never shed. A `payment` request is authenticated on the payment pool. */
type Workload = 'read' | 'photo' | 'payment' | 'unlimited';

declare module 'fastify' {
  interface FastifyContextConfig {
    /** The default is `read` for GET and HEAD, and `unlimited` for the other methods. */
    workload?: Workload;
  }
}

// The limits count requests, so a slow machine sheds nothing while its queues are short.
export const READ_LIMITS = {
  // Below the size of the general pool, which leaves connections for writes and jobs.
  concurrency: 8,
  queueLength: 120,
  /** The last slots of the queue admit only requests that carry a token, so signed-out reads are shed first. */
  signedInSlotCount: 60,
};
const PHOTO_LIMITS = { concurrency: 8, queueLength: 500 };
const READ_TIMEOUT_MS = 15_000;

// One instance, because capturing a stack trace is a large part of the cost of shedding a request.
const QUEUE_FULL_ERROR = createServerBusyError('The request queue is full');

function getDefaultWorkload(method: string | string[]): Workload {
  return method === 'GET' || method === 'HEAD' ? 'read' : 'unlimited';
}

/** Runs a few reads at a time, queues some more, and answers the rest with 503 before any database work. */
export function registerLoadShedding(server: Server): void {
  const waitForEmptyAcceptQueue = monitorAcceptQueue(server);
  const readBulkhead = bulkhead(READ_LIMITS.concurrency, READ_LIMITS.queueLength);
  const bulkheads: Partial<Record<Workload, BulkheadPolicy>> = {
    read: readBulkhead,
    photo: bulkhead(PHOTO_LIMITS.concurrency, PHOTO_LIMITS.queueLength),
  };

  function isShedAsSignedOut({ headers }: FastifyRequest): boolean {
    return !headers.authorization && readBulkhead.queueSlots <= READ_LIMITS.signedInSlotCount;
  }

  server.addHook('onRoute', (route) => {
    const workload = route.config?.workload ?? getDefaultWorkload(route.method);
    route.config = { ...route.config, workload };
    if (bulkheads[workload]) route.handlerTimeout = READ_TIMEOUT_MS;
  });

  server.addHook('onRequest', (request, reply, done) => {
    const { workload = 'unlimited' } = request.routeOptions.config;
    const policy = bulkheads[workload];
    if (!policy) return done();
    if (workload === 'read' && isShedAsSignedOut(request)) return done(QUEUE_FULL_ERROR);

    async function runRequest(): Promise<void> {
      await waitForEmptyAcceptQueue();
      // The request timed out, or its client disconnected, while it was queued.
      if (reply.sent || request.socket.destroyed) return;
      const completion = waitForCompletion(request);
      done();
      await completion;
    }
    policy.execute(runRequest).catch(() => done(QUEUE_FULL_ERROR));
  });
}
