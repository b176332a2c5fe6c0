import { bookingIdSchema } from '@house-hunting/domain/bookings/booking-id';
import { saveListingSchema, vacantUnitCountSchema } from '@house-hunting/domain/listings/listing-input-schema';
import { listingSchema } from '@house-hunting/domain/listings/listing-schemas';
import {
  markAvailableSchema,
  markLetSchema,
  ownListingPageSchema,
  ownListingQuerySchema,
} from '@house-hunting/domain/listings/own-listing-schemas';
import { unlockedListingSchema } from '@house-hunting/domain/listings/unlocked-listing-schemas';
import { usualRentQuerySchema, usualRentSchema } from '@house-hunting/domain/listings/usual-rent-schemas';
import { z } from 'zod';
import type { Dependencies } from '../../dependencies.ts';
import { bookingParamsSchema, idParamsSchema, noContentResponse } from '../../http/route-schemas.ts';
import type { Server } from '../../http/server.ts';
import { getListing, getUnlockedListing } from './listing-read-service.ts';
import {
  deleteListing,
  markListingAvailable,
  markListingLet,
  markUnbookedUnitLet,
  markUnitLet,
  updateVacantUnitCount,
} from './listing-status-service.ts';
import { listOwnListings } from './own-listing-service.ts';
import { saveListing } from './save-listing-service.ts';
import { getUsualRent } from './usual-rent-service.ts';
import { confirmDueVacancies, confirmVacancy } from './vacancy-service.ts';

const listingRouteSchema = { params: idParamsSchema, response: { 200: listingSchema } };

export function registerListingRoutes(server: Server, dependencies: Dependencies): void {
  server.get(
    '/listings/:id',
    { config: { allowsGuests: true }, schema: { operationId: 'getListing', ...listingRouteSchema } },
    (request) => getListing(dependencies, request.viewer, request.params.id),
  );

  server.get(
    '/listings/:id/unlocked',
    {
      schema: {
        operationId: 'getUnlockedListing',
        params: idParamsSchema,
        querystring: z.object({ bookingId: bookingIdSchema.optional() }),
        response: { 200: unlockedListingSchema },
      },
    },
    (request) => getUnlockedListing(dependencies, request.user, request.params.id, request.query.bookingId),
  );

  server.get(
    '/usual-rent',
    { schema: { operationId: 'getUsualRent', querystring: usualRentQuerySchema, response: { 200: usualRentSchema } } },
    (request) => getUsualRent(dependencies, request.user, request.query),
  );

  server.put(
    '/listings/:id',
    { schema: { operationId: 'saveListing', body: saveListingSchema, ...listingRouteSchema } },
    (request) => saveListing(dependencies, request.user, request.params.id, request.body),
  );

  server.delete(
    '/listings/:id',
    { schema: { operationId: 'deleteListing', params: idParamsSchema, response: noContentResponse } },
    async (request, reply) => {
      await deleteListing(dependencies, request.user, request.params.id);
      return reply.code(204).send();
    },
  );

  server.post(
    '/listings/:id/mark-let',
    { schema: { operationId: 'markListingLet', body: markLetSchema.nullish(), ...listingRouteSchema } },
    (request) => markListingLet(dependencies, request.user, request.params.id, request.body ?? {}),
  );

  server.post(
    '/listings/:id/mark-unit-let',
    {
      schema: {
        operationId: 'markUnbookedUnitLet',
        // An app that omits `isRetry` may be retrying.
        body: z.object({ expectedVacantUnitCount: vacantUnitCountSchema, isRetry: z.boolean().default(true) }),
        ...listingRouteSchema,
      },
    },
    (request) => markUnbookedUnitLet(dependencies, request.user, request.params.id, request.body),
  );

  server.post(
    '/bookings/:id/mark-let',
    {
      schema: {
        operationId: 'markUnitLet',
        params: bookingParamsSchema,
        body: z.object({ isLetToSeeker: z.boolean() }),
        response: { 200: listingSchema },
      },
    },
    (request) => markUnitLet(dependencies, request.user, request.params.id, request.body.isLetToSeeker),
  );

  server.post(
    '/listings/:id/mark-available',
    { schema: { operationId: 'markListingAvailable', body: markAvailableSchema.nullish(), ...listingRouteSchema } },
    (request) => markListingAvailable(dependencies, request.user, request.params.id, request.body?.vacantUnitCount),
  );

  server.put(
    '/listings/:id/vacant-unit-count',
    {
      schema: {
        operationId: 'updateVacantUnitCount',
        body: z.object({ vacantUnitCount: vacantUnitCountSchema }),
        ...listingRouteSchema,
      },
    },
    (request) => updateVacantUnitCount(dependencies, request.user, request.params.id, request.body.vacantUnitCount),
  );

  server.post(
    '/listings/:id/confirm-vacancy',
    { schema: { operationId: 'confirmVacancy', ...listingRouteSchema } },
    (request) => confirmVacancy(dependencies, request.user, request.params.id),
  );

  server.get(
    '/account/listings',
    {
      schema: {
        operationId: 'listOwnListings',
        querystring: ownListingQuerySchema,
        response: { 200: ownListingPageSchema },
      },
    },
    (request) => listOwnListings(dependencies, request.user, request.query),
  );

  server.post(
    '/account/listings/confirm-vacancy',
    { schema: { operationId: 'confirmDueVacancies', response: noContentResponse } },
    async (request, reply) => {
      await confirmDueVacancies(dependencies, request.user);
      return reply.code(204).send();
    },
  );
}
