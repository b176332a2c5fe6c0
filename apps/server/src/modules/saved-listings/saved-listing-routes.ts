import {
  listingSummaryQuerySchema,
  mergedListingListSchema,
  savedListingListSchema,
  savedListingMergeSchema,
  savedNoteInputSchema,
} from '@house-hunting/domain/search/saved-search-schemas';
import type { Dependencies } from '../../dependencies.ts';
import { idParamsSchema, noContentResponse } from '../../http/route-schemas.ts';
import type { Server } from '../../http/server.ts';
import { mergeSavedListings } from './merge-service.ts';
import {
  addSavedListing,
  listListingSummaries,
  listSavedListings,
  removeSavedListing,
  setSavedNote,
} from './saved-listing-service.ts';

export function registerSavedListingRoutes(server: Server, dependencies: Dependencies): void {
  server.get(
    '/saved-listings',
    { schema: { operationId: 'listSavedListings', response: { 200: savedListingListSchema } } },
    (request) => listSavedListings(dependencies, request.user),
  );

  server.get(
    '/listing-summaries',
    {
      config: { allowsGuests: true },
      schema: {
        operationId: 'listListingSummaries',
        querystring: listingSummaryQuerySchema,
        response: { 200: savedListingListSchema },
      },
    },
    (request) => listListingSummaries(dependencies, request.query.ids),
  );

  server.post(
    '/saved-listings/merge',
    {
      schema: {
        operationId: 'mergeSavedListings',
        body: savedListingMergeSchema,
        response: { 200: mergedListingListSchema },
      },
    },
    (request) => mergeSavedListings(dependencies, request.user, request.body),
  );

  server.put(
    '/saved-listings/:id',
    { schema: { operationId: 'addSavedListing', params: idParamsSchema, response: noContentResponse } },
    async (request, reply) => {
      await addSavedListing(dependencies, request.user, request.params.id);
      return reply.code(204).send();
    },
  );

  server.put(
    '/saved-listings/:id/note',
    {
      schema: {
        operationId: 'setSavedNote',
        params: idParamsSchema,
        body: savedNoteInputSchema,
        response: noContentResponse,
      },
    },
    async (request, reply) => {
      await setSavedNote(dependencies, request.user, request.params.id, request.body);
      return reply.code(204).send();
    },
  );

  server.delete(
    '/saved-listings/:id',
    { schema: { operationId: 'removeSavedListing', params: idParamsSchema, response: noContentResponse } },
    async (request, reply) => {
      await removeSavedListing(dependencies, request.user, request.params.id);
      return reply.code(204).send();
    },
  );
}
