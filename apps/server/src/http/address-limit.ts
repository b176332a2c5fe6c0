import { normalizeIP } from '@fastify/rate-limit';
import { millisecondsInMinute } from 'date-fns/constants';
import type { onRequestAsyncHookHandler } from 'fastify';
import { HttpError } from './http-error.ts';
import type { Server } from './server.ts';

// A mobile carrier's NAT puts thousands of phones behind one address.
export const MAX_PAGE_REQUESTS_PER_MINUTE = 3000;

/** Returns a hook that limits the requests of each client address. The routes that use one hook share its count. */
export function createAddressLimit(server: Server): onRequestAsyncHookHandler {
  return server.rateLimit({
    max: MAX_PAGE_REQUESTS_PER_MINUTE,
    timeWindow: millisecondsInMinute,
    // The default exempts public routes.
    allowList: [],
    keyGenerator: (request) => normalizeIP(request.ip),
    errorResponseBuilder: (_request, { max, ttl }) =>
      new HttpError('request_rate_limited', `Limit of ${max} requests a minute from one address exceeded`, {
        retryAfterSeconds: Math.ceil(ttl / 1000),
      }),
  });
}
