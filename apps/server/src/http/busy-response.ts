// These bypass the error handler and the hooks, because under overload most requests end here.
import type { OutgoingHttpHeaders, ServerResponse } from 'node:http';
import type { ErrorBody } from '@house-hunting/domain/errors/error-codes';
import type { FastifyReply } from 'fastify';
import type { Clock } from '../clock.ts';
import { getPageLanguage, setPageHeaders } from '../modules/pages/page-reply.ts';
import { renderRetryPage } from '../modules/pages/public-page.ts';
import { createServerBusyError } from './server-busy-error.ts';

const { statusCode, code, message, details } = createServerBusyError('The request queue is full');
const BUSY_BODY = JSON.stringify({ code, message, ...details } satisfies ErrorBody);

export function sendBusyResponse(response: ServerResponse, requestId: string, clock: Clock): void {
  response.writeHead(statusCode, {
    'content-type': 'application/json',
    'content-length': BUSY_BODY.length,
    'cache-control': 'no-store',
    'retry-after': String(details.retryAfterSeconds),
    'x-request-id': requestId,
    'x-server-time': clock.now().getTime(),
  });
  response.end(BUSY_BODY);
}

export function sendBusyPage(reply: FastifyReply): void {
  const language = getPageLanguage(reply.request);
  setPageHeaders(reply.header('retry-after', details.retryAfterSeconds), language);
  reply.raw.writeHead(statusCode, reply.getHeaders() as OutgoingHttpHeaders).end(renderRetryPage(language, 'busy'));
}
