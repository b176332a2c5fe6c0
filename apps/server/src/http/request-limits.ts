import rateLimit, { normalizeIP } from '@fastify/rate-limit';
import type { User } from '@house-hunting/domain/accounts/account-schemas';
import { millisecondsInMinute } from 'date-fns/constants';
import type { FastifyRequest, onRequestAsyncHookHandler } from 'fastify';
import { isPublicRoute } from './authentication.ts';
import { HttpError } from './http-error.ts';
import type { Server } from './server.ts';

const MAX_ACCOUNT_REQUESTS_PER_MINUTE = 600;
// These two apply to an address, and a mobile carrier's NAT puts thousands of phones behind one.
const MAX_GUEST_REQUESTS_PER_MINUTE = 6000;
export const MAX_PAGE_REQUESTS_PER_MINUTE = 3000;
const MAX_RATE_LIMIT_KEY_COUNT = 50_000;

function findRequestUser(request: FastifyRequest): User | undefined {
  return request.routeOptions.config.allowsGuests ? request.viewer : request.user;
}

/**
 * Limits each account, and each address of a guest, on the routes that are not public. An IPv6 /64 is one address. The
 * counters are in each process's memory, so a read causes no database write.
 */
export function registerRequestLimits(server: Server): void {
  server.register(rateLimit, {
    // A route's hook, which runs after authentication and before the body is read.
    hook: 'preParsing',
    max: (request) => (findRequestUser(request) ? MAX_ACCOUNT_REQUESTS_PER_MINUTE : MAX_GUEST_REQUESTS_PER_MINUTE),
    cache: MAX_RATE_LIMIT_KEY_COUNT,
    timeWindow: millisecondsInMinute,
    allowList: isPublicRoute,
    keyGenerator: (request) => findRequestUser(request)?.id ?? normalizeIP(request.ip),
    errorResponseBuilder: (_request, { max, ttl }) =>
      new HttpError('request_rate_limited', `Limit of ${max} requests a minute exceeded`, {
        retryAfterSeconds: Math.ceil(ttl / 1000),
      }),
  });
}

/**
 * Returns a hook that limits each address on public routes. It inherits the other options of `registerRequestLimits`.
 * The routes that use one hook share its count.
 */
export function createAddressLimit(server: Server): onRequestAsyncHookHandler {
  return server.rateLimit({ max: MAX_PAGE_REQUESTS_PER_MINUTE, allowList: [] });
}
