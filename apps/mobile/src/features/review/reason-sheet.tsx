import { moderationReasonSchema } from '@house-hunting/domain/reviews/moderation-schemas';
import type { ReactElement } from 'react';
import { ActionSheet } from '../../components/actions/action-sheet';
import { useSchemaForm } from '../../components/forms/use-schema-form';
import { RadioGroup } from '../../ui/selection-controls';
import { TextField } from '../../ui/text-field';

interface ReasonSheetProps {
  title: string;
  message: string;
  actionLabel: string;
  commonReasons?: string[];
  isDestructive?: boolean;
  onSubmit(reason: string): Promise<void>;
  onClose(): void;
}

/** Asks for the required reason of a rejection, takedown or suspension. */
export function ReasonSheet({
  commonReasons = [],
  isDestructive = true,
  onSubmit,
  ...sheetProps
}: ReasonSheetProps): ReactElement {
  const form = useSchemaForm(moderationReasonSchema, { reason: '' }, ({ reason }) =>
    onSubmit(reason).then(sheetProps.onClose),
  );
  return (
    <ActionSheet {...sheetProps} isDestructive={isDestructive} action={form.submitAction}>
      {commonReasons.length > 0 && (
        <RadioGroup
          choices={commonReasons.map((value) => ({ value, label: value }))}
          selectedValue={commonReasons.find((reason) => form.values.reason.startsWith(reason))}
          onSelect={(reason) => form.setValue('reason', reason)}
        />
      )}
      <TextField label="Reason" multiline {...form.getTextProps('reason')} />
    </ActionSheet>
  );
}
