import { z } from 'zod';
import { toPaymentDependencies, type Dependencies } from '../../../dependencies.ts';
import type { Server } from '../../../http/server.ts';
import { c2bConfirmationSchema, parseConfirmation } from '../../../integrations/daraja-paybill-reports.ts';
import { recordPaybillReport } from './paybill-report-service.ts';
import { requireUrlSecret } from './payment-registration-service.ts';

const secretParamsSchema = z.object({ secret: z.string() });
const acknowledgementSchema = z.object({ ResultCode: z.string(), ResultDesc: z.string() });

const ACKNOWLEDGEMENT = { ResultCode: '0', ResultDesc: 'Accepted' };

export function registerPaybillRoutes(server: Server, dependencies: Dependencies): void {
  const paymentDependencies = toPaymentDependencies(dependencies);

  server.post(
    '/payments/confirmation/:secret',
    {
      config: { isPublic: true, workload: 'payment' },
      preParsing: async (request) => requireUrlSecret(paymentDependencies, request.params.secret),
      schema: {
        operationId: 'handleC2bConfirmation',
        params: secretParamsSchema,
        body: c2bConfirmationSchema,
        response: { 200: acknowledgementSchema },
      },
    },
    async (request) => {
      await recordPaybillReport(paymentDependencies, parseConfirmation(request.body), 'confirmation');
      return ACKNOWLEDGEMENT;
    },
  );

  // Daraja calls this only where Safaricom has enabled validation. Every payment is accepted, and can be refunded.
  server.post(
    '/payments/validation/:secret',
    {
      config: { isPublic: true, workload: 'payment' },
      preParsing: async (request) => requireUrlSecret(paymentDependencies, request.params.secret),
      schema: {
        operationId: 'handleC2bValidation',
        params: secretParamsSchema,
        response: { 200: acknowledgementSchema },
      },
    },
    async () => ACKNOWLEDGEMENT,
  );
}
