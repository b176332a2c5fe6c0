import { getErrorMessage } from '../../api/error-messages';
import { useAction, type Action } from '../../api/use-action';
import { useDevice } from '../../device/device-context';
import { useToast, type ToastMessage } from '../../ui/toast';

/** An action whose screen has no inline error. A failure appears as a toast. */
export function useToastAction<Arguments extends unknown[] = []>(
  performAction: (...args: Arguments) => Promise<unknown>,
): Action<Arguments> {
  const device = useDevice();
  const showToast = useToast();
  return useAction((...args: Arguments) =>
    performAction(...args).catch((error: unknown) => {
      device.triggerHaptic('error');
      showToast(() => getErrorMessage(error));
    }),
  );
}

/** Returns a function that confirms a completed action with a haptic and a toast. */
export function useSuccessToast(): (getMessage: ToastMessage) => void {
  const device = useDevice();
  const showToast = useToast();
  return (getMessage) => {
    device.triggerHaptic('success');
    showToast(getMessage);
  };
}
