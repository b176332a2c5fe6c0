export interface DarajaReply {
  status: number;
  body: object | string;
}

export function createErrorReply(status: number, errorCode: string, errorMessage: string): DarajaReply {
  return { status, body: { requestId: 'simulated-request', errorCode, errorMessage } };
}

/** Responses that Daraja documents or that its integrators report. */
export const DARAJA_FAULTS = {
  firewallForbidden: { status: 403, body: '<html><body>Request unsuccessful.</body></html>' },
  firewallUnavailable: { status: 503, body: '<html><body>Service Unavailable</body></html>' },
  gatewayTimeout: { status: 504, body: '' },
  emptyBadRequest: { status: 400, body: '' },
  expiredToken: createErrorReply(404, '404.001.03', 'Invalid Access Token'),
  invalidPhone: createErrorReply(400, '400.002.02', 'Bad Request - Invalid PhoneNumber'),
  wrongCredentials: createErrorReply(500, '500.001.1001', 'Wrong credentials'),
  unknownMerchant: createErrorReply(500, '500.001.1001', 'Merchant does not exist'),
  subscriberLocked: createErrorReply(
    500,
    '500.001.1001',
    'Unable to lock subscriber, a transaction is already in process',
  ),
  beingProcessed: createErrorReply(500, '500.001.1001', 'The transaction is being processed'),
  unknownTransaction: createErrorReply(500, '500.001.1001', 'The transaction does not Exist'),
  emptyErrorMessage: createErrorReply(500, '500.001.1001', ''),
  systemBusy: createErrorReply(500, '500.003.02', 'System is busy'),
  quotaExceeded: createErrorReply(500, '500.003.03', 'Quota Violation'),
  spikeArrest: { status: 429, body: { fault: { faultstring: 'Spike arrest violation' } } },
  stillProcessing: {
    status: 200,
    body: { ResponseCode: '0', ResultCode: '4999', ResultDesc: 'Still under processing' },
  },
} satisfies Record<string, DarajaReply>;
