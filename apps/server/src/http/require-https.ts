import type { FastifyRequest } from 'fastify';
import { HttpError } from './http-error.ts';

/** `/health` is exempt, because a load balancer probes it without forwarding headers. */
export async function requireHttps(request: FastifyRequest): Promise<void> {
  if (request.protocol !== 'https' && request.routeOptions.url !== '/health') {
    throw new HttpError('https_required', 'Request was not forwarded as HTTPS by TRUSTED_PROXY');
  }
}
