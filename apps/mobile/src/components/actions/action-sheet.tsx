import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOffline } from '../../api/api-context';
import type { Action } from '../../api/use-action';
import { Button } from '../../ui/button';
import { Row } from '../../ui/layout';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { ActionStatus } from './action-status';

interface ActionSheetProps {
  title: string;
  message?: string;
  actionLabel: string;
  action: Action;
  isDestructive?: boolean;
  /** For an action that does not need the server. */
  worksOffline?: boolean;
  onClose(): void;
}

/** A sheet that asks before running `action`. `children` are the fields that the action needs. */
export function ActionSheet({
  title,
  message,
  actionLabel,
  action,
  isDestructive,
  worksOffline,
  onClose,
  children,
}: PropsWithChildren<ActionSheetProps>): ReactElement {
  const { t } = useTranslation();
  const isBlocked = useIsOffline() && !worksOffline;
  const footer = (
    <>
      {(isBlocked || Boolean(action.error)) && <ActionStatus error={action.error} />}
      <Row gap="md">
        <Button label={t('common.cancel')} variant="secondary" onPress={onClose} />
        <Button
          label={actionLabel}
          variant={isDestructive ? 'destructive' : 'primary'}
          fill
          onPress={action.runAction}
          isBusy={action.isRunning}
          isDisabled={isBlocked}
        />
      </Row>
    </>
  );
  return (
    <Sheet title={title} onClose={onClose} footer={footer}>
      {message !== undefined && <Text color="textSecondary">{message}</Text>}
      {children}
    </Sheet>
  );
}
