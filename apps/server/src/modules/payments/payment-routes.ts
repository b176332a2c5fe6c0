import { pageQuerySchema } from '@house-hunting/domain/paging/page-schemas';
import {
  paymentPageSchema,
  paymentQuerySchema,
  recordRefundPayoutSchema,
  refundPayoutPageSchema,
} from '@house-hunting/domain/payments/payment-schemas';
import { z } from 'zod';
import type { Dependencies } from '../../dependencies.ts';
import { idParamsSchema, noContentResponse } from '../../http/route-schemas.ts';
import type { Server } from '../../http/server.ts';
import { stkCallbackSchema } from '../../integrations/daraja-results.ts';
import { searchPayments } from './payment-lookup-service.ts';
import { handleMpesaCallback } from './payment-result-service.ts';
import { listRefundPayouts, recordRefundPayout } from './refund-payout-service.ts';

export function registerPaymentRoutes(server: Server, dependencies: Dependencies): void {
  server.post(
    '/payments/callback/:token',
    {
      config: { isPublic: true },
      schema: {
        operationId: 'handleMpesaCallback',
        params: z.object({ token: z.string() }),
        body: stkCallbackSchema,
        response: { 200: z.object({ ResultCode: z.number(), ResultDesc: z.string() }) },
      },
    },
    async (request) => {
      await handleMpesaCallback(dependencies, request.params.token, request.body);
      return { ResultCode: 0, ResultDesc: 'Accepted' };
    },
  );

  server.get(
    '/payments',
    {
      schema: { operationId: 'searchPayments', querystring: paymentQuerySchema, response: { 200: paymentPageSchema } },
    },
    (request) => searchPayments(dependencies, request.user, request.query),
  );

  server.get(
    '/refund-payouts',
    {
      schema: {
        operationId: 'listRefundPayouts',
        querystring: pageQuerySchema,
        response: { 200: refundPayoutPageSchema },
      },
    },
    (request) => listRefundPayouts(dependencies, request.user, request.query),
  );

  server.post(
    '/refund-payouts/:id/record',
    {
      schema: {
        operationId: 'recordRefundPayout',
        params: idParamsSchema,
        body: recordRefundPayoutSchema,
        response: noContentResponse,
      },
    },
    async (request, reply) => {
      await recordRefundPayout(dependencies, request.user, request.params.id, request.body.payoutCode);
      return reply.code(204).send();
    },
  );
}
