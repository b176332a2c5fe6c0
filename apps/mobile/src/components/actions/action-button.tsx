import type { ReactElement } from 'react';
import { useIsOffline } from '../../api/api-context';
import type { Action } from '../../api/use-action';
import { Button, type ButtonProps } from '../../ui/button';

/** A button whose action needs the server. */
export function ActionButton({
  action,
  isDisabled,
  ...buttonProps
}: Omit<ButtonProps, 'onPress' | 'isBusy'> & { action: Action }): ReactElement {
  const isOffline = useIsOffline();
  return (
    <Button
      {...buttonProps}
      onPress={action.runAction}
      isBusy={action.isRunning}
      isDisabled={isOffline || isDisabled}
    />
  );
}
