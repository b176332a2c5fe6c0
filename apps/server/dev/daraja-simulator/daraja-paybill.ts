import { formatNairobiTime } from '@house-hunting/domain/time/nairobi-time';
import { subHours } from 'date-fns/subHours';
import { createErrorReply, type DarajaReply } from './daraja-faults.ts';
import type { Debit } from './daraja-prompt.ts';
import { SIMULATOR_CREDENTIALS, type PullQuery } from './daraja-request-schemas.ts';

const PULL_HISTORY_HOURS = 48;
const TIME_FORMAT = 'yyyy-MM-dd HH:mm:ss';

/** The simulator's C2B and Pull Transactions registrations, and their replies. */
export class PaybillRegistration {
  confirmationUrl?: string;
  pullPageSize = 100;
  private isPullRegistered = false;

  /** As in production, the URLs can be registered only once. */
  registerUrls(confirmationUrl: string): DarajaReply {
    if (this.confirmationUrl) return createErrorReply(500, '500.003.1001', 'Urls are already registered');
    this.confirmationUrl = confirmationUrl;
    return {
      status: 200,
      body: { OriginatorCoversationID: 'simulated-request', ResponseCode: '0', ResponseDescription: 'Success' },
    };
  }

  registerPull(): DarajaReply {
    if (!this.confirmationUrl) return createErrorReply(400, '400.002.02', 'Bad Request - Invalid ShortCode');
    const body = { ResponseStatus: this.isPullRegistered ? '1001' : '1000' };
    this.isPullRegistered = true;
    return { status: 200, body };
  }

  /** `debits` must be oldest first. */
  createPullReply(debits: Debit[], { StartDate, EndDate, OffSetValue }: PullQuery, now: Date): DarajaReply {
    if (!this.isPullRegistered) return createErrorReply(400, '400.002.02', 'Bad Request - Invalid ShortCode');
    const rows = debits
      .filter(({ debitedAt }) => debitedAt >= subHours(now, PULL_HISTORY_HOURS))
      .map((debit) => ({
        transactionId: debit.receiptCode,
        trxDate: formatNairobiTime(debit.debitedAt, TIME_FORMAT),
        msisdn: '2547****001',
        transactiontype: 'c2b-pay-bill-debit',
        billreference: debit.accountReference,
        amount: debit.amountKes.toFixed(2),
        organizationname: 'Simulated organization',
      }))
      .filter(({ trxDate }) => trxDate >= StartDate && trxDate <= EndDate)
      .slice(OffSetValue, OffSetValue + this.pullPageSize);
    return {
      status: 200,
      body: rows.length > 0 ? { ResponseCode: '1000', Response: [rows] } : { ResponseCode: '1001' },
    };
  }
}

export function createConfirmationBody({ receiptCode, debitedAt, amountKes, accountReference }: Debit): object {
  return {
    TransactionType: 'Pay Bill',
    TransID: receiptCode,
    TransTime: formatNairobiTime(debitedAt, 'yyyyMMddHHmmss'),
    TransAmount: amountKes.toFixed(2),
    BusinessShortCode: SIMULATOR_CREDENTIALS.shortcode,
    BillRefNumber: accountReference,
    InvoiceNumber: '',
    OrgAccountBalance: '',
    ThirdPartyTransID: '',
    MSISDN: '2547****001',
    FirstName: 'TEST',
  };
}
