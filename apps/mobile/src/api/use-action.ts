import { useRef, useState } from 'react';

export interface Action<Arguments extends unknown[] = []> {
  /** Never rejects. A call is ignored while another is running. */
  runAction(...args: Arguments): Promise<void>;
  isRunning: boolean;
  /** The failure of the latest run. */
  error: unknown;
}

export function useAction<Arguments extends unknown[] = []>(
  performAction: (...args: Arguments) => Promise<unknown>,
): Action<Arguments> {
  // A ref, because a double tap arrives before the state has changed.
  const isRunningRef = useRef(false);
  const [isRunning, setIsRunning] = useState(false);
  const [error, setError] = useState<unknown>();

  async function runAction(...args: Arguments): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsRunning(true);
    setError(undefined);
    await performAction(...args).catch(setError);
    isRunningRef.current = false;
    setIsRunning(false);
  }

  return { runAction, isRunning, error };
}
