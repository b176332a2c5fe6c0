import { readFile } from 'node:fs/promises';
import Fastify, { type FastifyInstance } from 'fastify';
import { validatorCompiler, type ZodTypeProvider } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { isLoopbackUrl } from '../../src/config/loopback.ts';
import { PAYMENT_OUTCOMES, type OutcomeName } from './payment-outcomes.ts';
import { FAULT_NAMES, FAULTS, getSimulatorState, type Simulators } from './simulator-state.ts';

const PAGE_FILES = [
  { url: '/', fileName: 'index.html', contentType: 'text/html' },
  { url: '/page.css', fileName: 'page.css', contentType: 'text/css' },
  { url: '/page.js', fileName: 'page.js', contentType: 'text/javascript' },
];

const outcomeSchema = z.object({ outcomeName: z.enum(Object.keys(PAYMENT_OUTCOMES) as OutcomeName[]) });
const answerSchema = z.object({ bookingId: z.string(), resultCode: z.int() });
const paybillPaymentSchema = z.object({
  accountNumber: z.string().max(20),
  amountKes: z.int().min(1).max(250_000),
  isConfirmed: z.boolean(),
});
const faultSchema = z.object({ endpoint: z.enum(['token', 'push', 'query', 'pull']), faultName: z.enum(FAULT_NAMES) });

/** The page displays sign-in codes, so this server must listen on loopback only. */
export function createSimulatorPageServer(simulators: Simulators): FastifyInstance {
  const { daraja, payer } = simulators;
  const server = Fastify().withTypeProvider<ZodTypeProvider>();
  server.setValidatorCompiler(validatorCompiler);

  // Without this check, a website could read the codes through DNS rebinding.
  server.addHook('onRequest', async (request, reply) => {
    if (!isLoopbackUrl(`http://${request.host}`)) return reply.code(403).send('Host must be a loopback address');
  });

  for (const { url, fileName, contentType } of PAGE_FILES) {
    server.get(url, async (_request, reply) =>
      reply.type(contentType).send(await readFile(new URL(`public/${fileName}`, import.meta.url))),
    );
  }

  server.get('/state', () => getSimulatorState(simulators));

  server.post('/select-outcome', { schema: { body: outcomeSchema } }, ({ body }) => {
    payer.nextOutcomeName = body.outcomeName;
    return getSimulatorState(simulators);
  });

  server.post('/answer-prompt', { schema: { body: answerSchema } }, async ({ body }) => {
    await daraja.answerPrompt(body.bookingId, body.resultCode);
    return getSimulatorState(simulators);
  });

  server.post('/pay-by-paybill', { schema: { body: paybillPaymentSchema } }, async ({ body }) => {
    const debit = daraja.payByPaybill(body.accountNumber, body.amountKes);
    if (body.isConfirmed) await daraja.sendConfirmation(debit);
    return getSimulatorState(simulators);
  });

  server.post('/queue-fault', { schema: { body: faultSchema } }, ({ body }) => {
    daraja.queueFault(body.endpoint, FAULTS[body.faultName]);
    return getSimulatorState(simulators);
  });

  server.post('/clear-faults', () => {
    for (const faults of Object.values(daraja.queuedFaults)) faults.length = 0;
    return getSimulatorState(simulators);
  });

  return server;
}
