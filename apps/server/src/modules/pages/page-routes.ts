import { LEGAL_PAGE_NAMES } from '@house-hunting/domain/settings/settings-schemas';
import { z } from 'zod';
import type { Dependencies } from '../../dependencies.ts';
import { createAddressLimit } from '../../http/address-limit.ts';
import { idParamsSchema } from '../../http/route-schemas.ts';
import type { Server } from '../../http/server.ts';
import { renderLegalPage } from './legal-pages.ts';
import { getPageLanguage, setPageHeaders } from './page-reply.ts';
import { renderSharePage, renderUnlistedPage } from './share-page.ts';

const pageQuerySchema = z.object({
  lang: z
    .string()
    .regex(/^[\w-]{0,35}$/)
    .optional(),
});

const config = { isPublic: true, isPage: true };

export function registerPageRoutes(server: Server, dependencies: Dependencies): void {
  server.addHook('onRequest', createAddressLimit(server));

  server.get(
    '/legal/:name',
    {
      config,
      schema: {
        operationId: 'getLegalPage',
        params: z.object({ name: z.enum(LEGAL_PAGE_NAMES) }),
        querystring: pageQuerySchema,
        response: { 200: z.string() },
      },
    },
    async (request, reply) => {
      const language = getPageLanguage(request);
      setPageHeaders(reply, language);
      return renderLegalPage(dependencies, request.params.name, language);
    },
  );

  server.get(
    '/homes/:id',
    {
      config,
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
      setPageHeaders(reply, language, html ? 200 : 404);
      return html ?? renderUnlistedPage(language);
    },
  );
}
