import type { User } from '@house-hunting/domain/accounts/account-schemas';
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

export function getBearerToken(request: FastifyRequest): string {
  const token = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
  if (!token) throw new HttpError('unauthenticated', 'Authorization header has no bearer token');
  return token;
}

export function isPublicRoute(request: FastifyRequest): boolean {
  return request.is404 || request.routeOptions.config.isPublic === true;
}

/** Resolves the session before the body is read. */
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
}
