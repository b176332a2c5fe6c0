import type { PaymentSource } from '@house-hunting/domain/payments/payment-schemas';
import type { Dependencies } from '../../../dependencies.ts';
import { hashToken } from '../../../hashing.ts';
import { HttpError } from '../../../http/http-error.ts';
import {
  FAIL_REASONS_BY_RESULT_CODE,
  getPaymentDetails,
  PROCESSING_RESULT_CODE,
  SUCCESS_RESULT_CODE,
  type PaymentDetails,
  type StkCallback,
} from '../../../integrations/daraja-results.ts';
import { failPayment } from './fail-payment.ts';
import { findBookingByCallbackTokenHash } from './payment-repository.ts';
import { settlePayment } from './settle-payment.ts';

interface PaymentResult {
  resultCode: string;
  source: PaymentSource;
  details: PaymentDetails;
}

/** Returns false, and changes nothing, when `resultCode` is neither success nor a documented failure. */
export async function applyPaymentResult(
  dependencies: Dependencies,
  bookingId: string,
  { resultCode, source, details }: PaymentResult,
): Promise<boolean> {
  if (resultCode === SUCCESS_RESULT_CODE) {
    const outcome = await settlePayment(dependencies, bookingId, source, details);
    if (outcome === 'receipt_of_other_booking')
      dependencies.logger.error({ bookingId }, 'Receipt is recorded on another booking');
    return true;
  }

  const failReason = FAIL_REASONS_BY_RESULT_CODE.get(resultCode);
  if (!failReason) return false;
  if (failReason === 'provider_error')
    dependencies.logger.error({ bookingId, resultCode }, 'Merchant configuration error or Daraja fault');
  await failPayment(dependencies, bookingId, failReason);
  return true;
}

async function recordCallback(
  dependencies: Dependencies,
  callbackTokenHash: string,
  result: PaymentResult,
): Promise<void> {
  const booking = await findBookingByCallbackTokenHash(dependencies.database, callbackTokenHash);
  if (!booking) throw new HttpError('not_found', 'Callback token matches no booking');

  const { resultCode } = result;
  const isConclusive = await applyPaymentResult(dependencies, booking.id, result);
  if (isConclusive || resultCode === PROCESSING_RESULT_CODE) return;

  dependencies.logger.error({ bookingId: booking.id, resultCode }, 'Callback has an undocumented ResultCode');
  await failPayment(dependencies, booking.id, 'unknown_result');
}

/**
 * Daraja does not sign callbacks. The secret `callbackToken` in the URL authenticates one and names its booking. Daraja
 * does not repeat one either, so a callback that cannot be stored is retried in the background.
 */
export function handleMpesaCallback(
  dependencies: Dependencies,
  callbackToken: string,
  callback: StkCallback,
): Promise<void> {
  const callbackTokenHash = hashToken(callbackToken);
  const result: PaymentResult = {
    resultCode: String(callback.Body.stkCallback.ResultCode),
    source: 'callback',
    details: getPaymentDetails(callback),
  };
  return dependencies.retryQueues.callbacks.runWrite(() => recordCallback(dependencies, callbackTokenHash, result));
}
