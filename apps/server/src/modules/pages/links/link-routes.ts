import { LANGUAGES, type Language } from '@house-hunting/domain/i18n/languages';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';
import type { LinkPurpose } from '../../../database/tables.ts';
import type { Dependencies } from '../../../dependencies.ts';
import { getRequestLanguage } from '../../../http/request-language.ts';
import { createAddressLimit } from '../../../http/request-limits.ts';
import type { Server } from '../../../http/server.ts';
import { findLink } from '../../link-tokens/link-token-service.ts';
import { setPageHeaders } from '../page-reply.ts';
import { CONTACT_LINK_HANDLER } from './contact-link-handler.ts';
import type { LinkForm, LinkHandler, LinkPage } from './link-handler.ts';
import { renderExpiredLink, renderLinkPage, renderUnknownLink } from './link-page-parts.ts';
import { VACANCY_LINK_HANDLER } from './vacancy-link-handler.ts';
import { VIEWING_LINK_HANDLER } from './viewing-link-handler.ts';

const LINK_HANDLERS: Record<LinkPurpose, LinkHandler> = {
  viewing: VIEWING_LINK_HANDLER,
  contact: CONTACT_LINK_HANDLER,
  vacancy: VACANCY_LINK_HANDLER,
};

const paramsSchema = z.object({ token: z.string() });
const querySchema = z.object({ lang: z.enum(LANGUAGES).optional() });
const response = { 200: z.string(), 404: z.string(), 410: z.string() };

type LinkRouteRequest = FastifyRequest<{
  Params: z.infer<typeof paramsSchema>;
  Querystring: z.infer<typeof querySchema>;
}>;

/** Sets the status and headers of `reply`, and returns its body. */
function preparePage(reply: FastifyReply, language: Language, { statusCode = 200, bodyHtml }: LinkPage): string {
  setPageHeaders(reply, language, statusCode);
  return renderLinkPage(bodyHtml, language);
}

/** The token is the only credential. Helmet's `Referrer-Policy: no-referrer` keeps it out of other requests. */
export function registerLinkRoutes(server: Server, dependencies: Dependencies): void {
  async function serveLink(request: LinkRouteRequest, reply: FastifyReply, form?: LinkForm): Promise<string> {
    // Some SMS apps include the punctuation that follows a link.
    const link = await findLink(dependencies, request.params.token.replace(/\W+$/, ''));
    const language = request.query.lang ?? link?.language ?? getRequestLanguage(request);
    if (!link) return preparePage(reply, language, renderUnknownLink(language));
    if (link.expiresAt <= dependencies.clock.now()) return preparePage(reply, language, renderExpiredLink(language));

    const { showPage, submitForm } = LINK_HANDLERS[link.purpose];
    const page = form ? submitForm(dependencies, { link, language }, form) : showPage(dependencies, { link, language });
    return preparePage(reply, language, await page);
  }

  // The limit and the parser apply to this module's routes only.
  server.addHook('onRequest', createAddressLimit(server));
  server.addContentTypeParser('application/x-www-form-urlencoded', { parseAs: 'string' }, (_request, body, done) =>
    done(null, Object.fromEntries(new URLSearchParams(String(body)))),
  );

  server.get(
    '/r/:token',
    {
      config: { isPublic: true, isPage: true },
      schema: { operationId: 'getLinkPage', params: paramsSchema, querystring: querySchema, response },
    },
    (request, reply) => serveLink(request, reply),
  );

  server.post(
    '/r/:token',
    {
      config: { isPublic: true, isPage: true },
      schema: {
        operationId: 'submitLinkForm',
        consumes: ['application/x-www-form-urlencoded'],
        params: paramsSchema,
        querystring: querySchema,
        body: z.record(z.string(), z.string()),
        response,
      },
    },
    (request, reply) => serveLink(request, reply, request.body),
  );
}
