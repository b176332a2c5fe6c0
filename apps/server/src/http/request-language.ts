import { LANGUAGES, selectLanguage, type Language } from '@house-hunting/domain/i18n/languages';
import type { FastifyRequest } from 'fastify';
import Negotiator from 'negotiator';

/** Negotiates on `Accept-Language`. Returns English when the header is absent or names no supported language. */
export function getRequestLanguage(request: FastifyRequest): Language {
  return selectLanguage(new Negotiator(request).languages([...LANGUAGES]));
}
