import { useEffect, useEffectEvent } from 'react';
import { useDevice } from './device-context';

/** Android's timers do not count the time that the phone sleeps, so whatever follows a timer needs this too. */
export function useOnForeground(onForeground: () => void): void {
  const device = useDevice();
  const handleReturn = useEffectEvent(onForeground);
  useEffect(() => device.subscribeToForeground((isForeground) => isForeground && handleReturn()), [device]);
}
