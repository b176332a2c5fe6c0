import { milliseconds } from 'date-fns/milliseconds';

export function createTestClock(startTime = '2027-01-09T06:41:00.000Z') {
  let timeMs = new Date(startTime).getTime();
  return {
    now: () => new Date(timeMs),
    advanceTime(duration) {
      timeMs += milliseconds(duration);
    },
    setTime(time) {
      timeMs = new Date(time).getTime();
    },
  };
}
