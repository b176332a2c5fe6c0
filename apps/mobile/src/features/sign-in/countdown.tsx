import { formatCount } from '@house-hunting/domain/text/format-count';
import { millisecondsInSecond } from 'date-fns/constants';
import { useEffect, useState, type ReactElement } from 'react';
import { useDeviceTimeMs } from '../../api/use-server-time';
import { Text } from '../../ui/text';

interface Delay {
  deadlineMs: number;
  isRunning: boolean;
  startDelay(seconds: number): void;
}

function createDelayState(seconds: number): Omit<Delay, 'startDelay'> {
  return { deadlineMs: Date.now() + seconds * millisecondsInSecond, isRunning: seconds > 0 };
}

/** Re-renders its component only when the delay starts and ends. `Countdown` displays the seconds between. */
export function useDelay(initialSeconds: number): Delay {
  const [delay, setDelay] = useState(() => createDelayState(initialSeconds));

  useEffect(() => {
    if (!delay.isRunning) return undefined;
    const timer = setTimeout(() => setDelay({ ...delay, isRunning: false }), delay.deadlineMs - Date.now());
    return () => clearTimeout(timer);
  }, [delay]);

  return { ...delay, startDelay: (seconds) => setDelay(createDelayState(seconds)) };
}

/** `0:42` */
export function formatCountdown(seconds: number): string {
  if (seconds >= 3600) return formatCount(Math.ceil(seconds / 3600), 'hour');
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

export function Countdown({ label, deadlineMs }: { label: string; deadlineMs: number }): ReactElement {
  const remainingSeconds = Math.max(
    0,
    Math.ceil((deadlineMs - useDeviceTimeMs(millisecondsInSecond)) / millisecondsInSecond),
  );
  return <Text color="textSecondary">{`${label} ${formatCountdown(remainingSeconds)}`}</Text>;
}
