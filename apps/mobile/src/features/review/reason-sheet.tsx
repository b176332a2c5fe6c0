import type { PresetReasonCode } from '@house-hunting/domain/reviews/moderation-reasons';
import { moderationReasonSchema, type ModerationReasonInput } from '@house-hunting/domain/reviews/moderation-schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheet } from '../../components/actions/action-sheet';
import { useSchemaForm } from '../../components/forms/use-schema-form';
import { RadioGroup } from '../../ui/selection-controls';
import { TextField } from '../../ui/text-field';

const INITIAL_VALUES: ModerationReasonInput = { reason: '' };

interface ReasonSheetProps {
  title: string;
  message: string;
  actionLabel: string;
  presetCodes?: readonly PresetReasonCode[];
  isDestructive?: boolean;
  onSubmit(input: ModerationReasonInput): Promise<void>;
  onClose(): void;
}

/** Asks for the required reason of a rejection, takedown or suspension. */
export function ReasonSheet({
  presetCodes = [],
  isDestructive = true,
  onSubmit,
  ...sheetProps
}: ReasonSheetProps): ReactElement {
  const { t } = useTranslation();
  const form = useSchemaForm(moderationReasonSchema, INITIAL_VALUES, (input) =>
    onSubmit(input).then(sheetProps.onClose),
  );
  return (
    <ActionSheet {...sheetProps} isDestructive={isDestructive} action={form.submitAction}>
      {presetCodes.length > 0 && (
        <RadioGroup
          choices={[
            ...presetCodes.map((code) => ({ value: code, label: t(`moderation.reasons.${code}`) })),
            { value: null, label: t('review.reason.other') },
          ]}
          selectedValue={form.values.reasonCode}
          onSelect={(code) => form.setValue('reasonCode', code)}
        />
      )}
      <TextField
        label={form.values.reasonCode ? t('review.reason.note') : t('review.reason.label')}
        multiline
        {...form.getTextProps('reason')}
      />
    </ActionSheet>
  );
}
