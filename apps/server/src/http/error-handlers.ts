import type { ErrorBody } from '@house-hunting/domain/errors/error-codes';
import type { Language } from '@house-hunting/domain/i18n/languages';
import { encodeMessage, isEncodedMessage, translateMessage } from '@house-hunting/domain/i18n/validation-messages';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import type { Config } from '../config/config.ts';
import { isPageRequest, sendErrorPage } from '../modules/pages/error-page.ts';
import { HttpError } from './http-error.ts';
import { getRequestLanguage } from './request-language.ts';
import { createServerBusyError } from './server-busy-error.ts';
import type { Server } from './server.ts';

type ErrorHandler = (error: FastifyError, request: FastifyRequest, reply: FastifyReply) => FastifyReply;

// A message can quote the request, and a request can have an error in every value.
const MAX_MESSAGE_LENGTH = 500;
const MAX_FIELD_ERROR_COUNT = 30;

function toValidationError({ validation = [], validationContext }: FastifyError): HttpError {
  const issues = validation.slice(0, MAX_FIELD_ERROR_COUNT);
  const descriptions = issues.map(
    ({ instancePath, message = '' }) => `${validationContext}${instancePath} ${translateMessage(message, 'en')}`,
  );
  const entries = issues.map(({ instancePath, message = '' }) => [instancePath.slice(1).replaceAll('/', '.'), message]);
  // Reversed so that the first message of each field is the one that remains.
  return new HttpError('validation_failed', descriptions.join(', '), {
    fieldErrors: Object.fromEntries(entries.toReversed()),
  });
}

/** A message without a key, such as zod's default, exists only in English. Other languages get a general one. */
function translateFieldErrors(fieldErrors: Record<string, string>, language: Language): Record<string, string> {
  const entries = Object.entries(fieldErrors).map(([path, message]) => {
    const isTranslatable = language === 'en' || isEncodedMessage(message);
    return [path, translateMessage(isTranslatable ? message : encodeMessage('invalid'), language)];
  });
  return Object.fromEntries(entries);
}

function toHttpError(error: FastifyError, request: FastifyRequest): HttpError {
  if (error instanceof HttpError) return error;
  if (error.validation) return toValidationError(error);
  if (error.code === 'FST_ERR_HANDLER_TIMEOUT') return createServerBusyError(error.message);
  if (error.statusCode === 413) {
    return new HttpError('body_too_large', `Request body exceeds the limit of ${request.routeOptions.bodyLimit} bytes`);
  }
  if (error.statusCode !== undefined && error.statusCode < 500) return new HttpError('invalid_request', error.message);

  request.log.error({ err: error }, 'Unhandled error');
  return new HttpError('internal_error', `Internal error: requestId=${request.id}`);
}

/** Also serves as Fastify's `frameworkErrors` option, which receives the URL errors raised before routing. */
export function createErrorHandler(config: Config): ErrorHandler {
  return (error, request, reply) => {
    const { statusCode, code, message, details } = toHttpError(error, request);
    if (details.retryAfterSeconds !== undefined) reply.header('retry-after', details.retryAfterSeconds);
    if (isPageRequest(request)) return sendErrorPage(config, reply, statusCode);

    const fieldErrors = details.fieldErrors && translateFieldErrors(details.fieldErrors, getRequestLanguage(request));
    return reply
      .code(statusCode)
      .send({ code, message: message.slice(0, MAX_MESSAGE_LENGTH), ...details, fieldErrors } satisfies ErrorBody);
  };
}

export function registerErrorHandlers(server: Server, config: Config): void {
  server.setErrorHandler(createErrorHandler(config));
  server.setNotFoundHandler((request) => {
    throw new HttpError('not_found', `No such route: method=${request.method}`);
  });
}
