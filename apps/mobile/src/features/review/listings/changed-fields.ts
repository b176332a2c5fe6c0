import type { ListingTerms } from '@house-hunting/domain/listings/listing-schemas';
import type { PrivateDetails, UnlockedListing } from '@house-hunting/domain/listings/unlocked-listing-schemas';
import { formatPhone } from '@house-hunting/domain/phones/phone-number';
import { t } from 'i18next';
import { getContactRoleLabel } from '../../../components/listing/listing-labels';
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
function getDetailRows(): Record<Exclude<keyof PrivateDetails, 'lng'>, FieldRow<UnlockedListing>> {
  return {
    lat: { label: t('review.changes.pin'), formatText: (details) => `${details.lat}, ${details.lng}` },
    arrivalNote: { label: t('review.changes.arrivalNote'), formatText: (details) => details.arrivalNote ?? '' },
    contacts: {
      label: t('review.changes.contacts'),
      formatText: (details) =>
        details.contacts
          .map(({ name, role, phone }) => `${name} (${getContactRoleLabel(role)}) ${formatPhone(phone)}`)
          .join('\n'),
    },
  };
}

export function listChangedFields(approved: ListingVersion, current: ListingVersion): ChangedField[] {
  return [
    ...listChangedTerms(approved.terms, current.terms),
    ...compareFields(Object.values(getDetailRows()), approved.details, current.details),
  ];
}
