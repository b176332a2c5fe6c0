import { LANGUAGES, type Language } from '@house-hunting/domain/i18n/languages';
import { LEGAL_PAGE_NAMES } from '@house-hunting/domain/settings/settings-schemas';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import type { Dependencies } from '../../dependencies.ts';
import { getRequestLanguage } from '../../http/request-language.ts';
import { idParamsSchema } from '../../http/route-schemas.ts';
import type { Server } from '../../http/server.ts';
import { renderLegalPage } from './legal-pages.ts';
import { renderSharePage, renderUnlistedPage } from './share-page.ts';

/** The pages' language switch sets `lang`, which overrides `Accept-Language`. An unsupported tag is ignored. */
const pageQuerySchema = z.object({
  lang: z
    .string()
    .regex(/^[\w-]{0,35}$/)
    .optional(),
});

function getPageLanguage(request: FastifyRequest<{ Querystring: z.infer<typeof pageQuerySchema> }>): Language {
  return LANGUAGES.find((language) => language === request.query.lang) ?? getRequestLanguage(request);
}

function getPageHeaders(language: Language): Record<string, string> {
  return { 'content-type': 'text/html; charset=utf-8', 'content-language': language, vary: 'Accept-Language' };
}

export function registerPageRoutes(server: Server, dependencies: Dependencies): void {
  server.get(
    '/legal/:name',
    {
      config: { isPublic: true },
      schema: {
        operationId: 'getLegalPage',
        params: z.object({ name: z.enum(LEGAL_PAGE_NAMES) }),
        querystring: pageQuerySchema,
        response: { 200: z.string() },
      },
    },
    async (request, reply) => {
      const language = getPageLanguage(request);
      const html = await renderLegalPage(dependencies, request.params.name, language);
      return reply.headers(getPageHeaders(language)).send(html);
    },
  );

  server.get(
    '/homes/:id',
    {
      config: { isPublic: true },
      schema: {
        operationId: 'getSharePage',
        params: idParamsSchema,
        querystring: pageQuerySchema,
        response: { 200: z.string(), 404: z.string() },
      },
    },
    async (request, reply) => {
      const language = getPageLanguage(request);
      const html = await renderSharePage(dependencies, request.params.id, language);
      return reply
        .code(html ? 200 : 404)
        .headers(getPageHeaders(language))
        .send(html ?? renderUnlistedPage(language));
    },
  );
}
