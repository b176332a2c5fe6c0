import type { Booking } from '@house-hunting/domain/bookings/booking-schemas';
import { findDisputeRefusal } from '@house-hunting/domain/disputes/dispute-eligibility';
import { useValueAtServerTime } from '../../api/use-server-time';
import { listDisputes } from './list-disputes';

export function useCanReport(booking: Booking): boolean {
  return useValueAtServerTime(booking.expiresAt, (now) => !findDisputeRefusal(booking, listDisputes(booking), now));
}
