import { parseSharedListingIds } from '@house-hunting/domain/links/shared-links';
import { LEGAL_PAGE_NAMES } from '@house-hunting/domain/settings/settings-schemas';
import { z } from 'zod';
import type { Dependencies } from '../../dependencies.ts';
import { HttpError } from '../../http/http-error.ts';
import { createAddressLimit } from '../../http/request-limits.ts';
import type { Server } from '../../http/server.ts';
import { renderLegalPage } from './legal-pages.ts';
import { renderGonePage } from './listings/alternatives.ts';
import { renderComparisonPage } from './listings/comparison-page.ts';
import { renderListingPage } from './listings/listing-page.ts';
import { getPublicListing, listAlternatives, listComparedListings } from './listings/public-listing-service.ts';
import { getPageLanguage, setPageHeaders } from './page-reply.ts';
import { getVisitor } from './public-page.ts';

const pageQuerySchema = z.object({
  lang: z
    .string()
    .regex(/^[\w-]{0,35}$/)
    .optional(),
});

const config = { isPublic: true, isPage: true };

/** The link's path parameter is any text, in which this finds the complete ids. */
function requireListingIds(url: string): [string, ...string[]] {
  const [firstId, ...otherIds] = parseSharedListingIds(url);
  if (!firstId) throw new HttpError('not_found', 'The path contains no listing id');
  return [firstId, ...otherIds];
}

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
        params: z.object({ id: z.string() }),
        querystring: pageQuerySchema,
        response: { 200: z.string(), 404: z.string() },
      },
    },
    async (request, reply) => {
      const visitor = getVisitor(request, dependencies.config);
      const page = await getPublicListing(dependencies, requireListingIds(request.url)[0]);
      setPageHeaders(reply, visitor.language, page.listing ? 200 : 404);
      if (!page.listing) return renderGonePage(visitor, page.goneReason, page.alternatives);
      return renderListingPage(visitor, page.listing, dependencies.clock.now(), page.alternatives);
    },
  );

  server.get(
    '/compare/:ids',
    {
      config,
      schema: {
        operationId: 'getComparisonPage',
        params: z.object({ ids: z.string().describe('Two to four listing ids, separated by commas') }),
        querystring: pageQuerySchema,
        response: { 200: z.string(), 404: z.string() },
      },
    },
    async (request, reply) => {
      const visitor = getVisitor(request, dependencies.config);
      const listingIds = requireListingIds(request.url);
      const listings = await listComparedListings(dependencies, listingIds);
      setPageHeaders(reply, visitor.language, listings.length > 0 ? 200 : 404);
      if (listings.length > 0)
        return renderComparisonPage(visitor, listings, listingIds.length - listings.length, dependencies.clock.now());
      return renderGonePage(visitor, 'comparison', await listAlternatives(dependencies));
    },
  );
}
