import type { FastifyRequest } from 'fastify';
import { pino, type DestinationStream, type LevelWithSilent, type Logger } from 'pino';

const PHONE_NUMBER_PATTERN = /\d{9,}/g;

/** Logs the route pattern and not the URL, which can hold a callback token, coordinates or a phone number. */
function serializeRequest(request: FastifyRequest): object {
  return { method: request.method, route: request.routeOptions.url };
}

/** Omits every other property, because PostgreSQL and SMTP errors carry row values and addresses in them. */
function serializeError(error: Error & { code?: string }): object {
  return {
    type: error.name,
    code: error.code,
    stack: String(error.stack ?? error.message).replace(PHONE_NUMBER_PATTERN, '[redacted]'),
  };
}

export function createLogger(level: LevelWithSilent, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { req: serializeRequest, err: serializeError } }, destination);
}
