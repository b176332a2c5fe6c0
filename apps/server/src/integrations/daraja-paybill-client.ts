import { toMsisdn } from '@house-hunting/domain/phones/phone-number';
import { formatNairobiTime } from '@house-hunting/domain/time/nairobi-time';
import { formatDiagnostic, type DarajaResponse } from './daraja-http.ts';

/** Each method rejects when Daraja refuses the request or does not answer it. */
export interface DarajaPaybillClient {
  /** Returns false, and changes nothing, when the shortcode already has URLs. */
  registerC2bUrls(confirmationUrl: string, validationUrl: string): Promise<boolean>;
  /** Requires the C2B registration. It can be repeated. */
  registerPullTransactions(phone: string, callbackUrl: string): Promise<void>;
  /** Returns one page of unparsed rows, which is empty when `rowOffset` is past the last row. */
  pullTransactions(startTime: Date, endTime: Date, rowOffset: number): Promise<unknown[]>;
}

const ALREADY_REGISTERED_ERROR_CODE = '500.003.1001';
const PULL_REGISTERED_STATUSES = ['1000', '1001'];
const PULL_ROWS_RESPONSE_CODE = '1000';
const PULL_NO_ROWS_RESPONSE_CODE = '1001';
const PULL_TIME_FORMAT = 'yyyy-MM-dd HH:mm:ss';

export function createDarajaPaybillClient(
  shortcode: string,
  postAuthorized: (path: string, body: object) => Promise<DarajaResponse>,
): DarajaPaybillClient {
  return {
    async registerC2bUrls(confirmationUrl, validationUrl) {
      const response = await postAuthorized('/mpesa/c2b/v2/registerurl', {
        ShortCode: shortcode,
        ResponseType: 'Completed',
        ConfirmationURL: confirmationUrl,
        ValidationURL: validationUrl,
      });
      const { ResponseCode, errorCode, errorMessage = '' } = response.body;
      // Daraja uses this errorCode for internal errors too.
      if (errorCode === ALREADY_REGISTERED_ERROR_CODE && /already|duplicate/i.test(errorMessage)) return false;
      if (response.status === 200 && Number(ResponseCode) === 0) return true;
      throw new Error(`C2B registration failed: ${formatDiagnostic(response)}`);
    },

    async registerPullTransactions(phone, callbackUrl) {
      const response = await postAuthorized('/pulltransactions/v1/register', {
        ShortCode: shortcode,
        RequestType: 'Pull',
        NominatedNumber: toMsisdn(phone),
        CallBackURL: callbackUrl,
      });
      const responseStatus = response.body.ResponseStatus ?? response.body['Response Status'] ?? '';
      if (!PULL_REGISTERED_STATUSES.includes(responseStatus))
        throw new Error(`Pull Transactions registration failed: ${formatDiagnostic(response)}`);
    },

    async pullTransactions(startTime, endTime, rowOffset) {
      const response = await postAuthorized('/pulltransactions/v1/query', {
        ShortCode: shortcode,
        StartDate: formatNairobiTime(startTime, PULL_TIME_FORMAT),
        EndDate: formatNairobiTime(endTime, PULL_TIME_FORMAT),
        OffSetValue: String(rowOffset),
      });
      const { ResponseCode, Response: rows } = response.body;
      if (ResponseCode === PULL_NO_ROWS_RESPONSE_CODE) return [];
      if (ResponseCode === PULL_ROWS_RESPONSE_CODE && Array.isArray(rows)) return rows.flat();
      throw new Error(`Pull Transactions query failed: ${formatDiagnostic(response)}`);
    },
  };
}
