import { paymentPageSchema, paymentQuerySchema } from '@house-hunting/domain/payments/payment-schemas';
import { z } from 'zod';
import type { Dependencies } from '../../../dependencies.ts';
import type { Server } from '../../../http/server.ts';
import { stkCallbackSchema } from '../../../integrations/daraja-results.ts';
import { searchPayments } from './payment-lookup-service.ts';
import { handleMpesaCallback } from './payment-result-service.ts';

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
}
