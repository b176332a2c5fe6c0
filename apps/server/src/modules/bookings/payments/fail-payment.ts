import { isDefinitiveFailure, isPendingStatus, type FailReason } from '@house-hunting/domain/bookings/booking-enums';
import { runTransaction, type Dependencies } from '../../../dependencies.ts';
import { lockBooking } from '../lock-booking.ts';
import { transitionBooking } from '../transition-booking.ts';

/** Fails a pending booking, or replaces an inconclusive failure with a definitive one. Otherwise it does nothing. */
export async function failPayment(
  dependencies: Dependencies,
  bookingId: string,
  failReason: FailReason,
): Promise<void> {
  await runTransaction(dependencies, async (context) => {
    const { booking } = await lockBooking(context.transaction, bookingId);
    const isDefinitive = isDefinitiveFailure(failReason);
    const wasInconclusive = booking.failReason !== null && !isDefinitiveFailure(booking.failReason);
    if (!isPendingStatus(booking.status) && !(wasInconclusive && isDefinitive)) return;

    await transitionBooking(context, booking, 'failed', {
      detail: failReason,
      changes: { failReason, nextQueryAt: isDefinitive ? null : undefined },
    });
  });
}
