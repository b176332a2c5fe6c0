import { expireBookings } from '../../src/modules/bookings/booking-expiry-service.ts';
import { selectItem } from './simulation-state.ts';

export const TIME_STEPS = {
  advanceMinutes: ({ server }, { index }) => server.clock.advanceTime({ minutes: selectItem([1, 2, 20], index) }),
  advanceHours: ({ server }, { index }) => server.clock.advanceTime({ hours: selectItem([1, 24, 48], index) }),
  advanceDays: ({ server }, { index }) => server.clock.advanceTime({ days: selectItem([7, 14], index) }),

  async expireBookings({ server, isExpiryJobEnabled }) {
    if (isExpiryJobEnabled) await expireBookings(server.dependencies);
  },
};
