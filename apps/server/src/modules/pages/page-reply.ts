import { LANGUAGES, type Language } from '@house-hunting/domain/i18n/languages';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { getRequestLanguage } from '../../http/request-language.ts';

/** A page's language switch sets `lang`, which overrides `Accept-Language`. An unsupported tag is ignored. */
export function getPageLanguage(request: FastifyRequest): Language {
  // Read from the URL, because a request that fails before routing has no parsed query.
  const tag = new URLSearchParams(request.url.split('?')[1]).get('lang');
  return LANGUAGES.find((language) => language === tag) ?? getRequestLanguage(request);
}

/** Sets the status and headers of a page, whose HTML the caller then sends. */
export function setPageHeaders(reply: FastifyReply, language: Language, statusCode = 200): void {
  reply
    .code(statusCode)
    .headers({ 'content-type': 'text/html; charset=utf-8', 'content-language': language, vary: 'Accept-Language' });
}
