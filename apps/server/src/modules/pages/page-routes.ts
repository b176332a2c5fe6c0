import { LEGAL_PAGE_NAMES } from '@house-hunting/domain/settings/settings-schemas';
import { z } from 'zod';
import type { Dependencies } from '../../dependencies.ts';
import { idParamsSchema } from '../../http/route-schemas.ts';
import type { Server } from '../../http/server.ts';
import { renderLegalPage } from './legal-pages.ts';
import { renderSharePage, renderUnlistedPage } from './share-page.ts';

const HTML_CONTENT_TYPE = 'text/html; charset=utf-8';

export function registerPageRoutes(server: Server, dependencies: Dependencies): void {
  server.get(
    '/legal/:name',
    {
      config: { isPublic: true },
      schema: {
        operationId: 'getLegalPage',
        params: z.object({ name: z.enum(LEGAL_PAGE_NAMES) }),
        response: { 200: z.string() },
      },
    },
    async (request, reply) =>
      reply.type(HTML_CONTENT_TYPE).send(await renderLegalPage(dependencies, request.params.name)),
  );

  server.get(
    '/homes/:id',
    {
      config: { isPublic: true },
      schema: { operationId: 'getSharePage', params: idParamsSchema, response: { 200: z.string(), 404: z.string() } },
    },
    async (request, reply) => {
      const html = await renderSharePage(dependencies, request.params.id);
      return reply
        .code(html ? 200 : 404)
        .type(HTML_CONTENT_TYPE)
        .send(html ?? renderUnlistedPage());
    },
  );
}
