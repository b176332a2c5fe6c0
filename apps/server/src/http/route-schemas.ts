import { bookingIdSchema } from '@house-hunting/domain/bookings/booking-id';
import { z } from 'zod';

export const idParamsSchema = z.object({ id: z.uuid().toLowerCase() });
export const bookingParamsSchema = z.object({ id: bookingIdSchema });
export const noContentResponse = { 204: z.undefined() };
