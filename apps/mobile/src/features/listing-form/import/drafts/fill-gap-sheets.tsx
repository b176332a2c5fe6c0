import { CONTACT_ROLES, type ContactRole } from '@house-hunting/domain/listings/listing-enums';
import { listingInputSchema, MAX_RENT_KES } from '@house-hunting/domain/listings/listing-input-schema';
import { createKesSchema } from '@house-hunting/domain/money/kes';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { saveDrafts, type ImportedDraft, type ListingFormValues } from '../../../../api/storage/listing-drafts';
import { useSignedInState } from '../../../../api/viewer-context';
import { ActionSheet } from '../../../../components/actions/action-sheet';
import { AmountField } from '../../../../components/forms/amount-field';
import { formatAmountInput } from '../../../../components/forms/format-amount-input';
import { PhoneField } from '../../../../components/forms/phone-field';
import { useSchemaForm } from '../../../../components/forms/use-schema-form';
import { toFormContact } from '../../../../components/listing/listing-form-values';
import { getContactRoleLabel } from '../../../../components/listing/listing-labels';
import { useKnownContacts } from '../../../../components/listing/use-known-contacts';
import { ChipGroup } from '../../../../ui/chip';
import { Field } from '../../../../ui/field';
import { TextField } from '../../../../ui/text-field';

interface FillGapSheetProps {
  /** Those that have the gap. */
  drafts: ImportedDraft[];
  onClose(): void;
}

function useFillDrafts({ drafts, onClose }: FillGapSheetProps): (changes: Partial<ListingFormValues>) => Promise<void> {
  const { draftStore } = useSignedInState().storage;
  return async (changes) => {
    await saveDrafts(
      draftStore,
      drafts.map((draft) => ({ ...draft, values: { ...draft.values, ...changes } })),
    );
    onClose();
  };
}

export function ContactGapSheet(props: FillGapSheetProps): ReactElement {
  const { t } = useTranslation();
  const { listerContact } = useKnownContacts();
  const fillDrafts = useFillDrafts(props);
  const form = useSchemaForm(listingInputSchema.shape.contacts.element, toFormContact(listerContact), (contact) =>
    fillDrafts({ contacts: [toFormContact(contact)], hasContactConsent: false }),
  );
  return (
    <ActionSheet
      title={t('listingImport.fill.contact.title')}
      actionLabel={t('common.save')}
      action={form.submitAction}
      worksOffline
      onClose={props.onClose}
    >
      <Field error={form.getError('role')}>
        <ChipGroup<ContactRole | null>
          choices={CONTACT_ROLES.map((value) => ({ value, label: getContactRoleLabel(value) }))}
          selectedValue={form.values.role}
          onSelect={(role) => form.setValue('role', role)}
        />
      </Field>
      <TextField label={t('listingImport.fill.contact.name')} autoCapitalize="words" {...form.getTextProps('name')} />
      <PhoneField label={t('listingImport.fill.contact.phone')} {...form.getTextProps('phone')} />
    </ActionSheet>
  );
}

const agentFeeSchema = z.object({ agentFeeKes: createKesSchema('agentFee', 0, MAX_RENT_KES) });

export function AgentFeeGapSheet(props: FillGapSheetProps): ReactElement {
  const { t } = useTranslation();
  const fillDrafts = useFillDrafts(props);
  const form = useSchemaForm(agentFeeSchema, { agentFeeKes: '' }, ({ agentFeeKes }) =>
    fillDrafts({ agentFeeKes: formatAmountInput(agentFeeKes) }),
  );
  return (
    <ActionSheet
      title={t('listingImport.fill.agentFee.title')}
      actionLabel={t('common.save')}
      action={form.submitAction}
      worksOffline
      onClose={props.onClose}
    >
      <AmountField
        label={t('importFields.agentFee')}
        hint={t('listingImport.fill.agentFee.hint')}
        {...form.getTextProps('agentFeeKes')}
      />
    </ActionSheet>
  );
}
