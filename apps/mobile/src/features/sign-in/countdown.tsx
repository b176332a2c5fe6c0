import { millisecondsInSecond } from 'date-fns/constants';
import { t } from 'i18next';
import { useEffect, useState, type ReactElement } from 'react';
import { useDeviceTimeMs } from '../../api/use-server-time';
import { useOnForeground } from '../../device/use-on-foreground';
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
  useOnForeground(() => setDelay({ ...delay, isRunning: delay.isRunning && Date.now() < delay.deadlineMs }));

  return { ...delay, startDelay: (seconds) => setDelay(createDelayState(seconds)) };
}

/** `0:42` */
export function formatCountdown(seconds: number): string {
  if (seconds >= 3600) return t('common.duration.hours', { count: Math.ceil(seconds / 3600) });
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

interface CountdownProps {
  deadlineMs: number;
  formatText(time: string): string;
}

export function Countdown({ deadlineMs, formatText }: CountdownProps): ReactElement {
  const remainingSeconds = Math.max(
    0,
    Math.ceil((deadlineMs - useDeviceTimeMs(millisecondsInSecond)) / millisecondsInSecond),
  );
  return <Text color="textSecondary">{formatText(formatCountdown(remainingSeconds))}</Text>;
}
