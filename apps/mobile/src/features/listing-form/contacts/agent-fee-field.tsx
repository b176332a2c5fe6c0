import { useFormikContext } from 'formik';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AmountField } from '../../../components/forms/amount-field';
import { FormTextField } from '../form-field';
import { hasAgentContact, type FieldValues } from '../form-validation';

/** A stated fee stays visible without an agent among the contacts, because it still joins the move-in total. */
export function AgentFeeField(): ReactElement | null {
  const { t } = useTranslation();
  const { values } = useFormikContext<FieldValues>();
  const [isFocused, setIsFocused] = useState(false);
  if (!hasAgentContact(values) && values.agentFeeKes === '' && !isFocused) return null;
  return (
    <FormTextField
      name="agentFeeKes"
      label={t('listingParts.fields.agentFeeKes')}
      hint={t('listingForm.contacts.agentFeeHint')}
      component={AmountField}
      onFocus={() => setIsFocused(true)}
      onBlur={() => setIsFocused(false)}
    />
  );
}
