import rateLimit, { normalizeIP } from '@fastify/rate-limit';
import type { User } from '@house-hunting/domain/accounts/account-schemas';
import { millisecondsInMinute } from 'date-fns/constants';
import type { FastifyRequest } from 'fastify';
import { toPaymentDependencies, type Dependencies } from '../dependencies.ts';
import { authenticateToken } from '../modules/auth/session-service.ts';
import { HttpError } from './http-error.ts';
import type { Server } from './server.ts';

declare module 'fastify' {
  interface FastifyContextConfig {
    /** A route requires a session unless it sets this. */
    isPublic?: boolean;
    /** The session is optional, and the handler reads `request.viewer`. An invalid token is still rejected. */
    allowsGuests?: boolean;
  }
  interface FastifyRequest {
    /** Not set on public routes, or on those that allow guests. */
    user: User;
    /** Set only on routes that allow guests. Undefined for a guest. */
    viewer: User | undefined;
  }
}

const MAX_ACCOUNT_REQUESTS_PER_MINUTE = 600;
// Carrier NAT puts thousands of phones behind one address.
const MAX_GUEST_REQUESTS_PER_MINUTE = 6000;
const MAX_RATE_LIMIT_KEY_COUNT = 50_000;
const IPV6_PREFIX_LENGTH = 64;

export function getBearerToken(request: FastifyRequest): string {
  const token = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
  if (!token) throw new HttpError('unauthenticated', 'Authorization header has no bearer token');
  return token;
}

function isPublicRoute(request: FastifyRequest): boolean {
  return request.is404 || request.routeOptions.config.isPublic === true;
}

function getRequestUser(request: FastifyRequest): User | undefined {
  return request.routeOptions.config.allowsGuests ? request.viewer : request.user;
}

/** Resolves the session, then applies the limit of the account or the guest's address, before the body is read. */
export function registerAuthentication(server: Server, dependencies: Dependencies): void {
  const paymentDependencies = toPaymentDependencies(dependencies);
  server.decorateRequest('user');
  server.decorateRequest('viewer');
  server.addHook('preParsing', async (request) => {
    if (isPublicRoute(request)) return;
    const { allowsGuests, workload } = request.routeOptions.config;
    if (allowsGuests && request.headers.authorization === undefined) return;

    const isPayment = workload === 'payment';
    const user = await authenticateToken(isPayment ? paymentDependencies : dependencies, getBearerToken(request));
    if (allowsGuests) request.viewer = user;
    else request.user = user;
  });

  // The counters are in each process's memory, so a read causes no database write.
  server.register(rateLimit, {
    hook: 'preParsing',
    max: (request) => (getRequestUser(request) ? MAX_ACCOUNT_REQUESTS_PER_MINUTE : MAX_GUEST_REQUESTS_PER_MINUTE),
    cache: MAX_RATE_LIMIT_KEY_COUNT,
    timeWindow: millisecondsInMinute,
    allowList: isPublicRoute,
    keyGenerator: (request) => getRequestUser(request)?.id ?? normalizeIP(request.ip, IPV6_PREFIX_LENGTH),
    errorResponseBuilder: (_request, { max, ttl }) =>
      new HttpError('request_rate_limited', `Limit of ${max} requests a minute exceeded`, {
        retryAfterSeconds: Math.ceil(ttl / 1000),
      }),
  });
}
