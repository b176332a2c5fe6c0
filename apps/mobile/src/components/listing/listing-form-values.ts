import { listingTermsSchema, type Listing } from '@house-hunting/domain/listings/listing-schemas';
import type { UnlockedListing } from '@house-hunting/domain/listings/unlocked-listing-schemas';
import { formatSubscriberNumber } from '@house-hunting/domain/phones/phone-number';
import { parseWithUnknownEnums } from '../../api/storage/lenient-parsing';
import type { FormContact, ListingFormValues } from '../../api/storage/listing-drafts';
import { formatAmountInput } from '../forms/format-amount-input';

export type ListingSize = Pick<Listing, 'type' | 'bedrooms'>;

export const STEP_INDEXES = { photos: 0, details: 1, location: 2, contacts: 3 };

export const EMPTY_CONTACT: FormContact = { name: '', role: null, phone: '' };

export const EMPTY_FORM_VALUES: ListingFormValues = {
  photos: [],
  type: null,
  bedrooms: null,
  title: '',
  rentKes: '',
  monthlyChargesKes: '',
  depositKes: '',
  depositNote: '',
  agentFeeKes: '',
  amenities: [],
  description: '',
  vacantUnitCount: 1,
  waterDaysPerWeek: null,
  floor: null,
  hasLift: null,
  toilet: null,
  furnishing: null,
  stageWalkMinutes: null,
  availableFrom: null,
  lat: null,
  lng: null,
  areaName: '',
  county: '',
  arrivalNote: '',
  contacts: [EMPTY_CONTACT],
  hasContactConsent: false,
};

/** The values of another home in the building that `values` describes. */
export function toAnotherUnitValues(values: ListingFormValues): ListingFormValues {
  const { lat, lng, areaName, county, arrivalNote, contacts, hasContactConsent } = values;
  return { ...EMPTY_FORM_VALUES, lat, lng, areaName, county, arrivalNote, contacts, hasContactConsent };
}

/** Returns undefined while `type` or `bedrooms` is not stated. */
export function findSize({ type, bedrooms }: Pick<ListingFormValues, 'type' | 'bedrooms'>): ListingSize | undefined {
  return type === null || bedrooms === null ? undefined : { type, bedrooms };
}

export function toFormContact(contact: FormContact): FormContact {
  return { ...contact, phone: formatSubscriberNumber(contact.phone) };
}

export function toFormValues(
  listing: Listing,
  { contacts, lat, lng, arrivalNote = '' }: UnlockedListing,
): ListingFormValues {
  const listingTerms = parseWithUnknownEnums(listing, listingTermsSchema);
  if (!listingTerms) throw new Error(`Listing does not match listingTermsSchema: listingId=${listing.id}`);

  const { photoUrls, photoThumbhashes, ...terms } = listingTerms;
  return {
    ...terms,
    photos: listing.photoIds.map((id, index) => ({ id, upload: { id, url: photoUrls[index] ?? '' } })),
    rentKes: formatAmountInput(listing.rentKes),
    monthlyChargesKes: formatAmountInput(listing.monthlyChargesKes),
    depositKes: formatAmountInput(listing.depositKes),
    agentFeeKes: formatAmountInput(terms.agentFeeKes),
    vacantUnitCount: listing.vacantUnitCount,
    lat: lat ?? null,
    lng: lng ?? null,
    arrivalNote,
    // A listing has no contact after its only one declined.
    contacts: contacts.length > 0 ? contacts.map(toFormContact) : EMPTY_FORM_VALUES.contacts,
    hasContactConsent: true,
  };
}
