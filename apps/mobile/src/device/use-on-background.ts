import { useEffect, useEffectEvent } from 'react';
import { useDevice } from './device-context';

/** For flushing a delayed write: timers stop in the background, where the system may kill the app. */
export function useOnBackground(onBackground: () => void): void {
  const device = useDevice();
  const handleForegroundChange = useEffectEvent((isForeground: boolean) => {
    if (!isForeground) onBackground();
  });
  useEffect(() => device.subscribeToForeground((isForeground) => handleForegroundChange(isForeground)), [device]);
}
