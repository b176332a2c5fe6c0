import { normalizePhone } from '@house-hunting/domain/phones/phone-number';
import type { FormContact } from '../../../api/storage/listing-drafts';
import type { FieldValues } from '../form-validation';

/** `listerPhone` is in E.164 form. */
export function isListerOnlyContact(contacts: FormContact[], listerPhone: string): boolean {
  return contacts.every(({ phone }) => normalizePhone(phone) === listerPhone);
}

/** Sets `contacts`. Consent lapses when a number is added or changed, and the lister's own number needs none. */
export function applyContacts<Values extends FieldValues>(
  values: Values,
  contacts: FormContact[],
  listerPhone: string,
): Values {
  const coveredPhones = values.contacts.map(({ phone }) => phone);
  const isCovered = values.hasContactConsent && contacts.every(({ phone }) => coveredPhones.includes(phone));
  return { ...values, contacts, hasContactConsent: isCovered || isListerOnlyContact(contacts, listerPhone) };
}
