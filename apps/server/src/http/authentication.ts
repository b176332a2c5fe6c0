import rateLimit from '@fastify/rate-limit';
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
  }
  interface FastifyRequest {
    /** Not set on public routes. */
    user: User;
  }
}

const MAX_REQUESTS_PER_MINUTE = 600;

export function getBearerToken(request: FastifyRequest): string {
  const token = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
  if (!token) throw new HttpError('unauthenticated', 'Authorization header has no bearer token');
  return token;
}

function isPublicRoute(request: FastifyRequest): boolean {
  return request.is404 || request.routeOptions.config.isPublic === true;
}

/** Resolves the session, then applies the per-account request limit, both before the body is read. */
export function registerAuthentication(server: Server, dependencies: Dependencies): void {
  const paymentDependencies = toPaymentDependencies(dependencies);
  server.decorateRequest('user');
  server.addHook('preParsing', async (request) => {
    if (isPublicRoute(request)) return;
    const isPayment = request.routeOptions.config.workload === 'payment';
    request.user = await authenticateToken(isPayment ? paymentDependencies : dependencies, getBearerToken(request));
  });

  server.register(rateLimit, {
    hook: 'preParsing',
    max: MAX_REQUESTS_PER_MINUTE,
    timeWindow: millisecondsInMinute,
    allowList: isPublicRoute,
    keyGenerator: (request) => (isPublicRoute(request) ? 'public' : request.user.id),
    errorResponseBuilder: (_request, { ttl }) =>
      new HttpError('request_rate_limited', `Limit of ${MAX_REQUESTS_PER_MINUTE} requests a minute exceeded`, {
        retryAfterSeconds: Math.ceil(ttl / 1000),
      }),
  });
}
