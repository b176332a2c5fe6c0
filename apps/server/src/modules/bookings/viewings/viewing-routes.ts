import { bookingSchema } from '@house-hunting/domain/bookings/booking-schemas';
import {
  answerViewingSchema,
  setViewingSchema,
  viewingOutcomeSchema,
  viewingStateSchema,
} from '@house-hunting/domain/viewings/viewing-schemas';
import type { Dependencies } from '../../../dependencies.ts';
import { bookingParamsSchema } from '../../../http/route-schemas.ts';
import type { Server } from '../../../http/server.ts';
import { answerViewing } from './answer-viewing-service.ts';
import { setViewing } from './set-viewing-service.ts';
import { recordViewingOutcome } from './viewing-outcome-service.ts';

export function registerViewingRoutes(server: Server, dependencies: Dependencies): void {
  server.put(
    '/bookings/:id/viewing',
    {
      schema: {
        operationId: 'setViewing',
        params: bookingParamsSchema,
        body: setViewingSchema,
        response: { 200: bookingSchema },
      },
    },
    (request) => setViewing(dependencies, request.user, request.params.id, request.body),
  );

  server.post(
    '/bookings/:id/viewing/answer',
    {
      schema: {
        operationId: 'answerViewing',
        params: bookingParamsSchema,
        body: answerViewingSchema,
        response: { 200: viewingStateSchema },
      },
    },
    (request) => answerViewing(dependencies, request.user, request.params.id, request.body),
  );

  server.put(
    '/bookings/:id/viewing/outcome',
    {
      schema: {
        operationId: 'recordViewingOutcome',
        params: bookingParamsSchema,
        body: viewingOutcomeSchema,
        response: { 200: bookingSchema },
      },
    },
    (request) => recordViewingOutcome(dependencies, request.user, request.params.id, request.body),
  );
}
