import { pageQuerySchema } from '@house-hunting/domain/paging/page-schemas';
import {
  assignPaymentSchema,
  claimRefundPayoutSchema,
  dismissPaymentSchema,
  paymentAssignmentSchema,
  recordRefundPayoutSchema,
  refundPayoutPageSchema,
  refundPayoutSchema,
} from '@house-hunting/domain/payments/payment-schemas';
import type { Dependencies } from '../../../dependencies.ts';
import { idParamsSchema, noContentResponse } from '../../../http/route-schemas.ts';
import type { Server } from '../../../http/server.ts';
import {
  claimRefundPayout,
  listRefundPayouts,
  recordRefundPayout,
  releaseRefundPayout,
} from './refund-payout-service.ts';
import { assignUnmatchedPayment, dismissUnmatchedPayment } from './unmatched-payment-service.ts';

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

  server.post(
    '/refund-payouts/:id/claim',
    {
      schema: {
        operationId: 'claimRefundPayout',
        params: idParamsSchema,
        body: claimRefundPayoutSchema,
        response: { 200: refundPayoutSchema },
      },
    },
    (request) => claimRefundPayout(dependencies, request.user, request.params.id, request.body.isTakeover),
  );

  server.post(
    '/refund-payouts/:id/release',
    { schema: { operationId: 'releaseRefundPayout', params: idParamsSchema, response: noContentResponse } },
    async (request, reply) => {
      await releaseRefundPayout(dependencies, request.user, request.params.id);
      return reply.code(204).send();
    },
  );

  server.post(
    '/refund-payouts/:id/assign',
    {
      schema: {
        operationId: 'assignUnmatchedPayment',
        params: idParamsSchema,
        body: assignPaymentSchema,
        response: { 200: paymentAssignmentSchema },
      },
    },
    (request) => assignUnmatchedPayment(dependencies, request.user, request.params.id, request.body),
  );

  server.post(
    '/refund-payouts/:id/dismiss',
    {
      schema: {
        operationId: 'dismissUnmatchedPayment',
        params: idParamsSchema,
        body: dismissPaymentSchema,
        response: noContentResponse,
      },
    },
    async (request, reply) => {
      await dismissUnmatchedPayment(dependencies, request.user, request.params.id, request.body);
      return reply.code(204).send();
    },
  );
}
