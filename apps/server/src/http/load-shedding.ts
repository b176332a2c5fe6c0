import { randomUUID } from 'node:crypto';
import type { IncomingMessage } from 'node:http';
import { bulkhead, type BulkheadPolicy } from 'cockatiel';
import type { FastifyReply } from 'fastify';
import type { Clock } from '../clock.ts';
import { monitorAcceptQueue } from './accept-queue.ts';
import { sendBusyPage, sendBusyResponse } from './busy-response.ts';
import { waitForCompletion } from './request-completion.ts';
import type { Server } from './server.ts';

/** `payment` and `unlimited` requests are never shed. A `payment` request is authenticated on the payment pool. */
type Workload = 'read' | 'photo' | 'payment' | 'unlimited';

declare module 'fastify' {
  interface FastifyContextConfig {
    /** The default is `read` for GET and HEAD, and `unlimited` for the other methods. */
    workload?: Workload;
  }
  interface FastifyRequest {
    isShed: boolean;
  }
}

// The limits count requests, so a slow machine sheds nothing while its queues are short.
export const READ_LIMITS = {
  // Below the size of the general pool, which leaves connections for writes and jobs. More reads would also lengthen
  // the event loop's iterations, and each of a callback's 25 queries waits for one.
  concurrency: 6,
  // The signed-out part must last for the 200 ms in which `deploy/haproxy.cfg` forwards no read, or the server idles.
  queueLength: 300,
  /** The last slots of the queue admit only requests that carry a token, so signed-out reads are shed first. */
  signedInSlotCount: 60,
};
const PHOTO_LIMITS = { concurrency: 8, queueLength: 500 };
const READ_TIMEOUT_MS = 15_000;
const SHED_LOG_INTERVAL_MS = 10_000;

function getDefaultWorkload(method: string | string[]): Workload {
  return method === 'GET' || method === 'HEAD' ? 'read' : 'unlimited';
}

/** Runs a few reads at a time, queues some more, and answers the rest with 503 before any database work. */
export function registerLoadShedding(server: Server, clock: Clock): void {
  const waitForEmptyAcceptQueue = monitorAcceptQueue(server);
  const readBulkhead = bulkhead(READ_LIMITS.concurrency, READ_LIMITS.queueLength);
  const bulkheads: Partial<Record<Workload, BulkheadPolicy>> = {
    read: readBulkhead,
    photo: bulkhead(PHOTO_LIMITS.concurrency, PHOTO_LIMITS.queueLength),
  };

  function hasQueueSlot(policy: BulkheadPolicy, { headers }: IncomingMessage): boolean {
    const isSignedOutRead = policy === readBulkhead && !headers.authorization;
    return policy.queueSlots > (isSignedOutRead ? READ_LIMITS.signedInSlotCount : 0);
  }

  let shedCount = 0;
  const logTimer = setInterval(() => {
    if (shedCount > 0) server.log.warn({ shedCount }, 'Requests were shed');
    shedCount = 0;
  }, SHED_LOG_INTERVAL_MS).unref();
  server.addHook('onClose', async () => clearInterval(logTimer));

  function shedRequest(reply: FastifyReply): void {
    shedCount += 1;
    reply.request.isShed = true;
    reply.hijack();
    if (reply.request.routeOptions.config.isPage) sendBusyPage(reply);
    else sendBusyResponse(reply.raw, reply.request.id, clock);
  }

  const apiReadUrls = new Set<string>();
  server.decorateRequest('isShed', false);
  server.addHook('onRoute', (route) => {
    const workload = route.config?.workload ?? getDefaultWorkload(route.method);
    route.config = { ...route.config, workload };
    if (bulkheads[workload]) route.handlerTimeout = READ_TIMEOUT_MS;
    if (workload === 'read' && !route.config.isPage) apiReadUrls.add(route.url);
  });

  // Routing would double the cost of a shed request. This finds only routes without parameters, such as search.
  server.server.removeAllListeners('request').on('request', (request, response) => {
    const [path = ''] = String(request.url).split('?', 1);
    const isApiRead = request.method === 'GET' && apiReadUrls.has(path);
    if (!isApiRead || hasQueueSlot(readBulkhead, request)) return server.routing(request, response);
    shedCount += 1;
    sendBusyResponse(response, randomUUID(), clock);
  });

  server.addHook('onRequest', (request, reply, done) => {
    const { workload = 'unlimited' } = request.routeOptions.config;
    const policy = bulkheads[workload];
    if (policy && !hasQueueSlot(policy, request.raw)) return shedRequest(reply);
    request.log.debug({ req: request }, 'Request was admitted');
    if (!policy) return done();

    async function runRequest(): Promise<void> {
      await waitForEmptyAcceptQueue();
      // The request timed out, or its client disconnected, while it was queued.
      if (reply.sent || request.socket.destroyed) return;
      const completion = waitForCompletion(request);
      done();
      await completion;
    }
    policy.execute(runRequest).catch(() => shedRequest(reply));
  });
}
