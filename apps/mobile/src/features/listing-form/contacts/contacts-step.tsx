import { CONTACT_ROLES, type ContactRole } from '@house-hunting/domain/listings/listing-enums';
import { MAX_CONTACT_COUNT } from '@house-hunting/domain/listings/listing-input-schema';
import { normalizePhone } from '@house-hunting/domain/phones/phone-number';
import { useFormikContext } from 'formik';
import PlusIcon from 'lucide-react-native/icons/plus';
import UserRoundPlusIcon from 'lucide-react-native/icons/user-round-plus';
import { memo, useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { FormContact } from '../../../api/storage/listing-drafts';
import { PhoneField } from '../../../components/forms/phone-field';
import { EMPTY_CONTACT, toFormContact } from '../../../components/listing/listing-form-values';
import { getContactRoleLabel } from '../../../components/listing/listing-labels';
import { useKnownContacts } from '../../../components/listing/use-known-contacts';
import { Button } from '../../../ui/button';
import { Card } from '../../../ui/card';
import { Chip, ChipGroup } from '../../../ui/chip';
import { Field } from '../../../ui/field';
import { Row } from '../../../ui/layout';
import { SelectionRow } from '../../../ui/selection-controls';
import { Text } from '../../../ui/text';
import { TextLink } from '../../../ui/text-link';
import { FormField, FormTextField } from '../form-field';
import type { FieldValues } from '../form-validation';
import { AgentFeeField } from './agent-fee-field';
import { applyContacts, isListerOnlyContact } from './contact-consent';
import { dedupeContacts } from './dedupe-contacts';

interface ContactFieldsProps {
  index: number;
  isRemovable: boolean;
  onUpdate(updateContacts: (contacts: FormContact[]) => FormContact[]): void;
}

const ContactFields = memo(function ContactFields({ index, isRemovable, onUpdate }: ContactFieldsProps): ReactElement {
  const { t } = useTranslation();
  const roleChoices = CONTACT_ROLES.map((value) => ({ value, label: getContactRoleLabel(value) }));

  function changePhone(phone: string): void {
    onUpdate((contacts) =>
      contacts.map((contact, otherIndex) => (otherIndex === index ? { ...contact, phone } : contact)),
    );
  }

  return (
    <Card>
      <Row justify="space-between">
        <Text weight="bold">{t('listingForm.contacts.cardTitle', { contactNumber: index + 1 })}</Text>
        {isRemovable && (
          <TextLink
            label={t('listingForm.contacts.remove')}
            variant="caption"
            color="error"
            onPress={() => onUpdate((contacts) => contacts.filter((_, otherIndex) => otherIndex !== index))}
          />
        )}
      </Row>
      <FormField<ContactRole | null> name={`contacts.${index}.role`}>
        {({ value, error, setValue }) => (
          <Field error={error}>
            <ChipGroup choices={roleChoices} selectedValue={value} onSelect={setValue} />
          </Field>
        )}
      </FormField>
      <FormTextField
        name={`contacts.${index}.name`}
        label={t('listingForm.contacts.name')}
        autoCapitalize="words"
        autoComplete="name"
      />
      <FormTextField
        name={`contacts.${index}.phone`}
        label={t('listingForm.contacts.phone')}
        component={PhoneField}
        onChangeText={changePhone}
      />
    </Card>
  );
});

export function ContactsStep(): ReactElement {
  const { t } = useTranslation();
  const { values, setValues } = useFormikContext<FieldValues>();
  const { listerContact, recentContacts } = useKnownContacts();
  const { contacts } = values;
  const filledContacts = contacts.filter(({ name, phone }) => name !== '' || phone !== '');
  const usedPhones = contacts.map(({ phone }) => normalizePhone(phone));
  const reusableContacts = dedupeContacts([...recentContacts, listerContact]).filter(
    ({ phone }) => !usedPhones.includes(phone),
  );

  const changeContacts = useCallback<ContactFieldsProps['onUpdate']>(
    (updateContacts) =>
      setValues((current) => applyContacts(current, updateContacts(current.contacts), listerContact.phone)),
    [setValues, listerContact.phone],
  );

  return (
    <>
      {reusableContacts.length > 0 && filledContacts.length < MAX_CONTACT_COUNT && (
        <Row gap="sm" wrap>
          {reusableContacts.map((contact) => (
            <Chip
              key={contact.phone}
              icon={UserRoundPlusIcon}
              label={contact.name || t('listingForm.contacts.ownNumber')}
              onPress={() => changeContacts(() => [...filledContacts, toFormContact(contact)])}
            />
          ))}
        </Row>
      )}
      {contacts.map((_, index) => (
        <ContactFields key={index} index={index} isRemovable={contacts.length > 1} onUpdate={changeContacts} />
      ))}
      {contacts.length < MAX_CONTACT_COUNT && (
        <Button
          label={t('listingForm.contacts.add')}
          icon={PlusIcon}
          variant="secondary"
          onPress={() => changeContacts(() => [...contacts, EMPTY_CONTACT])}
        />
      )}
      <AgentFeeField />
      {!isListerOnlyContact(contacts, listerContact.phone) && (
        <FormField<boolean> name="hasContactConsent">
          {({ value, error, setValue }) => (
            <Field error={error}>
              <SelectionRow
                role="checkbox"
                label={t('listingForm.contacts.consent')}
                isChecked={value}
                onPress={() => setValue(!value)}
              />
            </Field>
          )}
        </FormField>
      )}
    </>
  );
}
