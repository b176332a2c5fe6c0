import type { OutgoingHttpHeaders } from 'node:http';
import type { ErrorBody } from '@house-hunting/domain/errors/error-codes';
import { bulkhead, type BulkheadPolicy } from 'cockatiel';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { getPageLanguage, setPageHeaders } from '../modules/pages/page-reply.ts';
import { renderRetryPage } from '../modules/pages/public-page.ts';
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
  interface FastifyRequest {
    isShed: boolean;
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
const SHED_LOG_INTERVAL_MS = 10_000;

const { statusCode, code, message, details } = createServerBusyError('The request queue is full');
const BUSY_BODY = JSON.stringify({ code, message, ...details } satisfies ErrorBody);
const BUSY_HEADERS = {
  'content-type': 'application/json',
  'content-length': BUSY_BODY.length,
  'retry-after': details.retryAfterSeconds,
};

function sendBusyPage(reply: FastifyReply): void {
  const language = getPageLanguage(reply.request);
  setPageHeaders(reply.header('retry-after', details.retryAfterSeconds).hijack(), language);
  reply.raw.writeHead(statusCode, reply.getHeaders() as OutgoingHttpHeaders).end(renderRetryPage(language, 'busy'));
}

/** Bypasses the error handler and the hooks, because under overload most requests end here. */
function sendBusyResponse(reply: FastifyReply): void {
  reply.request.isShed = true;
  if (reply.request.routeOptions.config.isPage) return sendBusyPage(reply);
  reply.headers(BUSY_HEADERS).hijack();
  reply.raw.writeHead(statusCode, reply.getHeaders() as OutgoingHttpHeaders).end(BUSY_BODY);
}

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

  function hasQueueSlot(policy: BulkheadPolicy, { headers }: FastifyRequest): boolean {
    const isSignedOutRead = policy === readBulkhead && !headers.authorization;
    return policy.queueSlots > (isSignedOutRead ? READ_LIMITS.signedInSlotCount : 0);
  }

  let shedCount = 0;
  const logTimer = setInterval(() => {
    if (shedCount > 0) server.log.warn({ shedCount }, 'Requests were shed');
    shedCount = 0;
  }, SHED_LOG_INTERVAL_MS).unref();
  server.addHook('onClose', async () => clearInterval(logTimer));

  server.decorateRequest('isShed', false);
  server.addHook('onRoute', (route) => {
    const workload = route.config?.workload ?? getDefaultWorkload(route.method);
    route.config = { ...route.config, workload };
    if (bulkheads[workload]) route.handlerTimeout = READ_TIMEOUT_MS;
  });

  server.addHook('onRequest', (request, reply, done) => {
    const { workload = 'unlimited' } = request.routeOptions.config;
    const policy = bulkheads[workload];
    if (policy && !hasQueueSlot(policy, request)) {
      shedCount += 1;
      return sendBusyResponse(reply);
    }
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
    policy.execute(runRequest).catch(() => sendBusyResponse(reply));
  });
}
