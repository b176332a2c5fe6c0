import { paymentPageSchema, paymentQuerySchema } from '@house-hunting/domain/payments/payment-schemas';
import { z } from 'zod';
import { toPaymentDependencies, type Dependencies } from '../../../dependencies.ts';
import type { Server } from '../../../http/server.ts';
import { stkCallbackSchema } from '../../../integrations/daraja-results.ts';
import { requireKnownCallbackToken } from './callback-token.ts';
import { searchPayments } from './payment-lookup-service.ts';
import { handleMpesaCallback } from './payment-result-service.ts';

export function registerPaymentRoutes(server: Server, dependencies: Dependencies): void {
  const paymentDependencies = toPaymentDependencies(dependencies);

  server.post(
    '/payments/callback/:token',
    {
      config: { isPublic: true, workload: 'payment' },
      preParsing: async (request) => requireKnownCallbackToken(paymentDependencies, request.params.token),
      schema: {
        operationId: 'handleMpesaCallback',
        params: z.object({ token: z.string() }),
        body: stkCallbackSchema,
        response: { 200: z.object({ ResultCode: z.number(), ResultDesc: z.string() }) },
      },
    },
    async (request) => {
      await handleMpesaCallback(paymentDependencies, request.params.token, request.body);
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
