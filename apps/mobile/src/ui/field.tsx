import type { PropsWithChildren, ReactElement } from 'react';
import { Column } from './layout';
import { Caption, Text } from './text';
import { useAnnouncement } from './use-announcement';

export interface FieldProps {
  label?: string;
  hint?: string;
  error?: string;
}

/** A control with its label above, and its error or hint below. */
export function Field({ label, hint, error, children }: PropsWithChildren<FieldProps>): ReactElement {
  useAnnouncement(error);
  const message = error ?? hint;
  return (
    <Column gap="sm">
      {label !== undefined && (
        <Text variant="caption" weight="bold">
          {label}
        </Text>
      )}
      {children}
      {message !== undefined && <Caption color={error ? 'error' : 'textSecondary'}>{message}</Caption>}
    </Column>
  );
}
