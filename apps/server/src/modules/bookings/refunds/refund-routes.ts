import { pageQuerySchema } from '@house-hunting/domain/paging/page-schemas';
import { recordRefundPayoutSchema, refundPayoutPageSchema } from '@house-hunting/domain/payments/payment-schemas';
import type { Dependencies } from '../../../dependencies.ts';
import { idParamsSchema, noContentResponse } from '../../../http/route-schemas.ts';
import type { Server } from '../../../http/server.ts';
import { listRefundPayouts, recordRefundPayout } from './refund-payout-service.ts';

export function registerRefundRoutes(server: Server, dependencies: Dependencies): void {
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
