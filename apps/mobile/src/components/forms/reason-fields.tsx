import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Choice } from '../../ui/chip';
import { Field } from '../../ui/field';
import { RadioGroup } from '../../ui/selection-controls';
import { TextField } from '../../ui/text-field';
import type { SchemaForm } from './use-schema-form';

/** The fields of a report: one of `choices`, and a note. */
export function ReasonFields({
  form,
  choices,
}: {
  form: SchemaForm<{ reason: string; note: string }>;
  choices: Choice<string>[];
}): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Field error={form.getError('reason')}>
        <RadioGroup
          choices={choices}
          selectedValue={form.values.reason}
          onSelect={(reason) => form.setValue('reason', reason)}
        />
      </Field>
      <TextField label={t('common.whatHappened')} multiline {...form.getTextProps('note')} />
    </>
  );
}
