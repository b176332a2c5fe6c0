import type { ListingTerms } from '@house-hunting/domain/listings/listing-schemas';
import type { PrivateDetails, UnlockedListing } from '@house-hunting/domain/listings/unlocked-listing-schemas';
import { formatPhone } from '@house-hunting/domain/phones/phone-number';
import {
  compareFields,
  listChangedTerms,
  type ChangedField,
  type FieldRow,
} from '../../../components/listing/term-changes';

export interface ListingVersion {
  terms: ListingTerms;
  details: UnlockedListing;
}

/** A new private field does not compile until it has a row here. `lng` appears in the row of `lat`. */
const DETAIL_ROWS: Record<Exclude<keyof PrivateDetails, 'lng'>, FieldRow<UnlockedListing>> = {
  lat: { label: 'Pin', formatText: (details) => `${details.lat}, ${details.lng}` },
  arrivalNote: { label: 'How to find it', formatText: (details) => details.arrivalNote ?? '' },
  contacts: {
    label: 'Contacts',
    formatText: (details) =>
      details.contacts.map(({ name, role, phone }) => `${name} (${role}) ${formatPhone(phone)}`).join('\n'),
  },
};

export function listChangedFields(approved: ListingVersion, current: ListingVersion): ChangedField[] {
  return [
    ...listChangedTerms(approved.terms, current.terms),
    ...compareFields(Object.values(DETAIL_ROWS), approved.details, current.details),
  ];
}
