import { CONTACT_ROLES, type ContactRole } from '@house-hunting/domain/listings/listing-enums';
import { MAX_CONTACT_COUNT } from '@house-hunting/domain/listings/listing-input-schema';
import type { Contact } from '@house-hunting/domain/listings/unlocked-listing-schemas';
import { normalizePhone } from '@house-hunting/domain/phones/phone-number';
import { useFormikContext } from 'formik';
import PlusIcon from 'lucide-react-native/icons/plus';
import UserRoundPlusIcon from 'lucide-react-native/icons/user-round-plus';
import { memo, useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useCurrentUser } from '../../../api/shared-queries';
import { useSignedInState } from '../../../api/signed-in-provider';
import { PhoneField } from '../../../components/forms/phone-field';
import { toFormContact } from '../../../components/listing/listing-form-values';
import { getContactRoleLabel } from '../../../components/listing/listing-labels';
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
import { dedupeContacts } from './dedupe-contacts';

const ContactFields = memo(function ContactFields({
  index,
  onRemove,
}: {
  index: number;
  onRemove?(index: number): void;
}): ReactElement {
  const { t } = useTranslation();
  const roleChoices = CONTACT_ROLES.map((value) => ({ value, label: getContactRoleLabel(value) }));
  return (
    <Card>
      <Row justify="space-between">
        <Text weight="bold">{t('listingForm.contacts.cardTitle', { contactNumber: index + 1 })}</Text>
        {onRemove && (
          <TextLink
            label={t('listingForm.contacts.remove')}
            variant="caption"
            color="error"
            onPress={() => onRemove(index)}
          />
        )}
      </Row>
      <FormField<ContactRole> name={`contacts.${index}.role`}>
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
      <FormTextField name={`contacts.${index}.phone`} label={t('listingForm.contacts.phone')} component={PhoneField} />
    </Card>
  );
});

/** The user and the contacts of their earlier listings, without those already in the form. */
function useReusableContacts(formContacts: Contact[]): Contact[] {
  const user = useCurrentUser();
  const recentContacts = useStore(useSignedInState().storage.draftStore, (state) => state.recentContacts);
  const usedPhones = formContacts.map((contact) => normalizePhone(contact.phone));
  return dedupeContacts([...recentContacts, { name: user.displayName, role: 'landlord', phone: user.phone }]).filter(
    ({ phone }) => !usedPhones.includes(phone),
  );
}

export function ContactsStep(): ReactElement {
  const { t } = useTranslation();
  const { values, setValues } = useFormikContext<FieldValues>();
  const { contacts } = values;
  const filledContacts = contacts.filter(({ name, phone }) => name !== '' || phone !== '');
  const reusableContacts = useReusableContacts(contacts);

  /** A new contact needs new consent. */
  function addContact(keptContacts: Contact[], contact: Contact): void {
    setValues({ ...values, contacts: [...keptContacts, contact], hasContactConsent: false });
  }

  const removeContact = useCallback(
    (removedIndex: number) =>
      setValues((current) => ({ ...current, contacts: current.contacts.filter((_, index) => index !== removedIndex) })),
    [setValues],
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
              onPress={() => addContact(filledContacts, toFormContact(contact))}
            />
          ))}
        </Row>
      )}
      {contacts.map((_, index) => (
        <ContactFields key={index} index={index} onRemove={contacts.length > 1 ? removeContact : undefined} />
      ))}
      {contacts.length < MAX_CONTACT_COUNT && (
        <Button
          label={t('listingForm.contacts.add')}
          icon={PlusIcon}
          variant="secondary"
          onPress={() => addContact(contacts, { name: '', role: 'landlord', phone: '' })}
        />
      )}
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
    </>
  );
}
