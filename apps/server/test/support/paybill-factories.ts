import { registerPaymentUrls } from '../../src/modules/bookings/payments/payment-registration-service.ts';
import { createPendingBooking, getBooking } from './factories.ts';

export function registerPaybill(server) {
  return registerPaymentUrls(server.dependencies, '+254700000100');
}

/** Returns a booking that failed because its prompt did not reach the phone. */
export async function createUnreachableBooking(server, options = {}) {
  const booking = await createPendingBooking(server, options);
  await server.daraja.answerPrompt(booking.id, 1037);
  return getBooking(server, booking);
}
