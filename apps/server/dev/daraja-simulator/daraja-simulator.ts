import { randomUUID } from 'node:crypto';
import Fastify, { type FastifyRequest } from 'fastify';
import type { z } from 'zod';
import type { Clock } from '../../src/clock.ts';
import { createErrorReply, DARAJA_FAULTS, type DarajaReply } from './daraja-faults.ts';
import { createConfirmationBody, PaybillRegistration } from './daraja-paybill.ts';
import { createCallbackBody, createDebit, createPrompt, type Debit, type Prompt } from './daraja-prompt.ts';
import {
  c2bRegistrationSchema,
  hasValidPassword,
  pullQuerySchema,
  pullRegistrationSchema,
  SIMULATOR_CREDENTIALS,
  stkPushSchema,
  stkQuerySchema,
  type StkPush,
  type StkQuery,
} from './daraja-request-schemas.ts';

type Endpoint = 'token' | 'push' | 'query' | 'register' | 'pull';
/** A reply replaces the handling of the request. With `lost_response` it is handled and the connection is dropped. */
type Fault = DarajaReply | 'lost_response';

function createValidationReply(error: z.ZodError): DarajaReply {
  return createErrorReply(400, '400.002.02', `Bad Request - Invalid ${error.issues[0]?.path.join('.')}`);
}

/** Returns the HTTP status of the acknowledgement. */
async function postJson(url: string, body: object): Promise<number> {
  const response = await fetch(url, {
    method: 'POST',
    // A new connection is the worse case, because it must wait in the server's accept queue.
    headers: { 'content-type': 'application/json', connection: 'close' },
    body: JSON.stringify(body),
  });
  await response.text();
  return response.status;
}

/** An HTTP server that speaks Daraja's protocol. Its methods play the payer, addressed by booking id. */
export class DarajaSimulator {
  baseUrl = '';
  readonly prompts: Prompt[] = [];
  readonly requestCounts: Record<Endpoint, number> = { token: 0, push: 0, query: 0, register: 0, pull: 0 };
  readonly queuedFaults: Record<Endpoint, Fault[]> = { token: [], push: [], query: [], register: [], pull: [] };
  readonly paybill = new PaybillRegistration();
  lastPushBody?: unknown;
  /** Runs before the push response is sent, so it can delay that response or send the callback first. */
  onPrompt?: (prompt: Prompt) => unknown;
  /** Runs before the response to an STK query is sent, so it can delay that response. */
  onQuery?: () => unknown;

  private readonly server = Fastify({ forceCloseConnections: true });
  private readonly clock: Clock;
  private readonly paybillDebits: Debit[] = [];
  private accessToken = randomUUID();

  constructor(clock: Clock) {
    this.clock = clock;
    this.addEndpoint('token', '/oauth/v1/generate', (request) => this.handleTokenRequest(request));
    this.addApi('push', '/mpesa/stkpush/v1/processrequest', stkPushSchema, (push) => this.handlePush(push));
    this.addApi('query', '/mpesa/stkpushquery/v1/query', stkQuerySchema, (query) => this.handleQuery(query));
    this.addApi('register', '/mpesa/c2b/v2/registerurl', c2bRegistrationSchema, ({ ConfirmationURL }) =>
      this.paybill.registerUrls(ConfirmationURL),
    );
    this.addApi('register', '/pulltransactions/v1/register', pullRegistrationSchema, () => this.paybill.registerPull());
    this.addApi('pull', '/pulltransactions/v1/query', pullQuerySchema, (query) =>
      this.paybill.createPullReply(this.listDebits(), query, clock.now()),
    );
  }

  async startServer(): Promise<void> {
    this.baseUrl = await this.server.listen({ host: '127.0.0.1', port: 0 });
  }

  async stopServer(): Promise<void> {
    await this.server.close();
  }

  /** Applies to the next request to `endpoint`. */
  queueFault(endpoint: Endpoint, fault: Fault): void {
    this.queuedFaults[endpoint].push(fault);
  }

  getPrompt(bookingId: string): Prompt {
    const prompt = this.prompts.findLast(({ accountReference }) => accountReference === bookingId);
    if (!prompt) throw new Error(`No prompt was sent: bookingId=${bookingId}`);
    return prompt;
  }

  /** Oldest first. */
  listDebits(): Debit[] {
    const debits = [...this.prompts.flatMap((prompt) => prompt.debit ?? []), ...this.paybillDebits];
    return debits.toSorted((first, second) => first.debitedAt.getTime() - second.debitedAt.getTime());
  }

  /** The payer responds, once. `resultCode` 0 debits them. No callback is sent. */
  completePrompt(bookingId: string, resultCode: number | string): void {
    const prompt = this.getPrompt(bookingId);
    if (prompt.resultCode !== undefined) return;
    prompt.resultCode = resultCode;
    if (resultCode === 0) prompt.debit = createDebit(prompt, this.clock.now());
  }

  sendCallback(bookingId: string, body: object = createCallbackBody(this.getPrompt(bookingId))): Promise<number> {
    return postJson(this.getPrompt(bookingId).callbackUrl, body);
  }

  /** A payer sends money from the M-Pesa menu. No confirmation is sent. */
  payByPaybill(accountReference: string, amountKes: number): Debit {
    const debit = createDebit({ accountReference, amountKes }, this.clock.now());
    this.paybillDebits.push(debit);
    return debit;
  }

  sendConfirmation(debit: Debit): Promise<number> {
    if (!this.paybill.confirmationUrl) throw new Error('No ConfirmationURL is registered');
    return postJson(this.paybill.confirmationUrl, createConfirmationBody(debit));
  }

  answerPrompt(bookingId: string, resultCode: number | string): Promise<number> {
    this.completePrompt(bookingId, resultCode);
    return this.sendCallback(bookingId);
  }

  private addEndpoint(
    endpoint: Endpoint,
    url: string,
    handleRequest: (request: FastifyRequest) => DarajaReply | Promise<DarajaReply>,
  ): void {
    this.server.route({
      method: endpoint === 'token' ? 'GET' : 'POST',
      url,
      handler: async (request, reply) => {
        this.requestCounts[endpoint] += 1;
        const fault = this.queuedFaults[endpoint].shift();
        const { status, body } = typeof fault === 'object' ? fault : await handleRequest(request);
        if (fault === 'lost_response') request.socket.destroy();
        return reply.code(status).send(body);
      },
    });
  }

  /** Adds an endpoint that requires the access token and a body that matches `schema`. */
  private addApi<Body>(
    endpoint: Endpoint,
    url: string,
    schema: z.ZodType<Body>,
    handleBody: (body: Body) => DarajaReply | Promise<DarajaReply>,
  ): void {
    this.addEndpoint(endpoint, url, ({ headers, body }) => {
      if (endpoint === 'push') this.lastPushBody = body;
      if (headers.authorization !== `Bearer ${this.accessToken}`) return DARAJA_FAULTS.expiredToken;
      const result = schema.safeParse(body);
      return result.success ? handleBody(result.data) : createValidationReply(result.error);
    });
  }

  private handleTokenRequest({ headers, url }: FastifyRequest): DarajaReply {
    const { consumerKey, consumerSecret } = SIMULATOR_CREDENTIALS;
    const isAuthorized = headers.authorization === `Basic ${btoa(`${consumerKey}:${consumerSecret}`)}`;
    if (!isAuthorized || !url.endsWith('?grant_type=client_credentials')) return DARAJA_FAULTS.emptyBadRequest;

    // As in Daraja, a new token invalidates the previous one.
    this.accessToken = randomUUID();
    return { status: 200, body: { access_token: this.accessToken, expires_in: '3599' } };
  }

  private async handlePush(push: StkPush): Promise<DarajaReply> {
    if (!hasValidPassword(push)) return DARAJA_FAULTS.wrongCredentials;

    const prompt = createPrompt(push, this.prompts.length, this.clock.now());
    this.prompts.push(prompt);
    await this.onPrompt?.(prompt);
    return {
      status: 200,
      body: {
        MerchantRequestID: prompt.merchantRequestId,
        CheckoutRequestID: prompt.checkoutRequestId,
        ResponseCode: '0',
        ResponseDescription: 'Accepted',
        CustomerMessage: 'Accepted',
      },
    };
  }

  private async handleQuery(query: StkQuery): Promise<DarajaReply> {
    await this.onQuery?.();
    if (!hasValidPassword(query)) return DARAJA_FAULTS.wrongCredentials;

    const prompt = this.prompts.findLast(({ checkoutRequestId }) => checkoutRequestId === query.CheckoutRequestID);
    if (!prompt) return DARAJA_FAULTS.unknownTransaction;
    if (prompt.resultCode === undefined) return DARAJA_FAULTS.beingProcessed;
    return {
      status: 200,
      body: {
        MerchantRequestID: prompt.merchantRequestId,
        CheckoutRequestID: prompt.checkoutRequestId,
        ResponseCode: '0',
        ResultCode: String(prompt.resultCode),
        ResultDesc: 'Simulated result',
      },
    };
  }
}
