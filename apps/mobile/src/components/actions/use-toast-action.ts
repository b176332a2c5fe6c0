import { getErrorMessage } from '../../api/error-messages';
import { useAction, type Action } from '../../api/use-action';
import { useDevice } from '../../device/device-context';
import { useToast } from '../../ui/toast';

/** An action without a place for its error on the screen. A failure appears as a toast. */
export function useToastAction<Arguments extends unknown[] = []>(
  performAction: (...args: Arguments) => Promise<unknown>,
): Action<Arguments> {
  const device = useDevice();
  const showToast = useToast();
  return useAction((...args: Arguments) =>
    performAction(...args).catch((error: unknown) => {
      device.triggerHaptic('error');
      showToast(getErrorMessage(error));
    }),
  );
}

/** Returns a function that confirms a completed action with a haptic and a toast. */
export function useSuccessToast(): (message: string) => void {
  const device = useDevice();
  const showToast = useToast();
  return (message) => {
    device.triggerHaptic('success');
    showToast(message);
  };
}
