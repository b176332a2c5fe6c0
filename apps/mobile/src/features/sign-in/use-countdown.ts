import { formatCount } from '@house-hunting/domain/text/format-count';
import { millisecondsInSecond } from 'date-fns/constants';
import { useEffect, useState } from 'react';

/** Returns the remaining seconds and a function that restarts the countdown. It stays right across time in the background. */
export function useCountdown(
  initialSeconds: number,
): [remainingSeconds: number, startCountdown: (seconds: number) => void] {
  const [deadlineMs, setDeadlineMs] = useState(() => Date.now() + initialSeconds * millisecondsInSecond);
  const [remainingSeconds, setRemainingSeconds] = useState(initialSeconds);

  useEffect(() => {
    const timer = setInterval(
      () => setRemainingSeconds(Math.max(0, Math.ceil((deadlineMs - Date.now()) / millisecondsInSecond))),
      millisecondsInSecond,
    );
    return () => clearInterval(timer);
  }, [deadlineMs]);

  function startCountdown(seconds: number): void {
    setDeadlineMs(Date.now() + seconds * millisecondsInSecond);
    setRemainingSeconds(seconds);
  }

  return [remainingSeconds, startCountdown];
}

/** `0:42` */
export function formatCountdown(seconds: number): string {
  if (seconds >= 3600) return formatCount(Math.ceil(seconds / 3600), 'hour');
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}
