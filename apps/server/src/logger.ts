import { LogController, type FastifyReply, type FastifyRequest } from 'fastify';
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

/** Logs one line for a request, and none for a shed one, because under overload that would cost more than answering it. */
export class UrlOmittingLogController extends LogController {
  override incomingRequest(): void {
    // `requestCompleted` logs the method and route.
  }

  override requestCompleted(error: Error | null | undefined, request: FastifyRequest, reply: FastifyReply): void {
    if (request.isShed) return;
    const fields = { req: request, res: reply, responseTime: reply.elapsedTime };
    if (error) reply.log.error({ ...fields, err: error }, 'request errored');
    else reply.log.info(fields, 'request completed');
  }

  override isLogDisabled(request: FastifyRequest): boolean {
    return request.isShed;
  }

  /** Called when a handler returns after its timeout. Fastify's own message quotes the URL. */
  override replyAlreadySent(_error: Error, request: FastifyRequest): void {
    request.log.warn({ req: request }, 'Reply was already sent');
  }
}

export function createLogger(level: LevelWithSilent, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { req: serializeRequest, err: serializeError } }, destination);
}
