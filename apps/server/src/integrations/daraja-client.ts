import type { FailReason } from '@house-hunting/domain/bookings/booking-enums';
import { toMsisdn } from '@house-hunting/domain/phones/phone-number';
import { formatNairobiTime } from '@house-hunting/domain/time/nairobi-time';
import type { Clock } from '../clock.ts';
import type { DarajaConfig } from '../config/config.ts';
import { fetchDaraja, formatDiagnostic, type DarajaResponse } from './daraja-http.ts';
import { createDarajaPaybillClient, type DarajaPaybillClient } from './daraja-paybill-client.ts';
import type { DarajaTokenStore } from './daraja-token-store.ts';

interface StkPushRequest {
  phone: string;
  amountKes: number;
  accountReference: string;
  callbackUrl: string;
}

type StkPushResult =
  { isAccepted: true; checkoutRequestId: string } | { isAccepted: false; failReason: FailReason; diagnostic: string };

export interface DarajaClient extends DarajaPaybillClient {
  sendStkPush(request: StkPushRequest): Promise<StkPushResult>;
  /** Returns the payment's `ResultCode`, or undefined when Daraja gives none. Rejects on a configuration error. */
  queryStkPush(checkoutRequestId: string): Promise<string | undefined>;
}

const EXPIRED_TOKEN_ERROR_CODES = ['404.001.03', '401.003.01', '400.003.01'];
const OVERLOAD_ERROR_CODES = ['500.003.02', '500.003.03'];
const CONFIGURATION_ERROR_PATTERN = /Bad Request|Wrong credentials|Merchant does not exist/i;
const CONNECTION_ERROR_CODES = ['ECONNREFUSED', 'ENOTFOUND', 'EAI_AGAIN', 'UND_ERR_CONNECT_TIMEOUT'];

/** The request may have reached Daraja, but no response arrived. */
class UnansweredRequestError extends Error {}

function getPushFailReason({ status, body }: DarajaResponse): FailReason {
  // One errorCode covers several causes, which only errorMessage distinguishes.
  if (body.errorCode === '500.001.1001' && /lock subscriber/i.test(body.errorMessage ?? '')) return 'phone_busy';
  if (body.errorCode === '400.002.02' && /PhoneNumber|PartyA/.test(body.errorMessage ?? '')) return 'invalid_phone';
  if (body.errorCode === '500.001.1001' || body.errorCode === '400.002.02') return 'provider_error';
  if (OVERLOAD_ERROR_CODES.includes(body.errorCode ?? '')) return 'provider_unavailable';
  // After an unreadable acceptance, an undocumented server error or a gateway failure, the prompt may have been sent.
  return [200, 500, 502, 504].includes(status) ? 'push_unanswered' : 'provider_unavailable';
}

export function createDarajaClient(config: DarajaConfig, tokenStore: DarajaTokenStore, clock: Clock): DarajaClient {
  function createStkCredentials(): object {
    const timestamp = formatNairobiTime(clock.now(), 'yyyyMMddHHmmss');
    const password = Buffer.from(config.shortcode + config.passkey + timestamp).toString('base64');
    return { BusinessShortCode: config.shortcode, Password: password, Timestamp: timestamp };
  }

  function postWithToken(path: string, body: object, token: string): Promise<DarajaResponse> {
    return fetchDaraja(config, path, `Bearer ${token}`, body).catch((error) => {
      if (CONNECTION_ERROR_CODES.includes(error.cause?.code)) throw error;
      throw new UnansweredRequestError(`Daraja did not answer: path=${path}, cause=${error.cause?.code ?? error.name}`);
    });
  }

  /** Daraja has no idempotency, so a request is repeated only after it was refused for its token. */
  async function postAuthorized(path: string, body: object): Promise<DarajaResponse> {
    const token = await tokenStore.getToken();
    const response = await postWithToken(path, body, token);
    if (!EXPIRED_TOKEN_ERROR_CODES.includes(response.body.errorCode ?? '')) return response;
    return postWithToken(path, body, await tokenStore.getToken(token));
  }

  return {
    ...createDarajaPaybillClient(config.shortcode, postAuthorized),

    async sendStkPush({ phone, amountKes, accountReference, callbackUrl }) {
      try {
        const response = await postAuthorized('/mpesa/stkpush/v1/processrequest', {
          ...createStkCredentials(),
          TransactionType: 'CustomerPayBillOnline',
          Amount: amountKes,
          PartyA: toMsisdn(phone),
          PartyB: config.shortcode,
          PhoneNumber: toMsisdn(phone),
          CallBackURL: callbackUrl,
          AccountReference: accountReference,
          TransactionDesc: 'Booking fee',
        });
        const { ResponseCode, CheckoutRequestID } = response.body;
        if (ResponseCode === '0' && CheckoutRequestID)
          return { isAccepted: true, checkoutRequestId: CheckoutRequestID };
        return {
          isAccepted: false,
          failReason: getPushFailReason(response),
          diagnostic: formatDiagnostic(response),
        };
      } catch (error) {
        const failReason = error instanceof UnansweredRequestError ? 'push_unanswered' : 'provider_unavailable';
        return { isAccepted: false, failReason, diagnostic: String(error) };
      }
    },

    async queryStkPush(checkoutRequestId) {
      const response = await postAuthorized('/mpesa/stkpushquery/v1/query', {
        ...createStkCredentials(),
        CheckoutRequestID: checkoutRequestId,
      });
      if (CONFIGURATION_ERROR_PATTERN.test(response.body.errorMessage ?? ''))
        throw new Error(`STK query was refused: ${formatDiagnostic(response)}`);
      return response.body.ResultCode;
    },
  };
}
