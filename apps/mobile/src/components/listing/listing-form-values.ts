import { listingTermsSchema, type Listing } from '@house-hunting/domain/listings/listing-schemas';
import type { Contact, UnlockedListing } from '@house-hunting/domain/listings/unlocked-listing-schemas';
import { formatNumber } from '@house-hunting/domain/money/kes';
import { formatSubscriberNumber } from '@house-hunting/domain/phones/phone-number';
import type { ListingFormValues } from '../../api/storage/listing-drafts';

export const EMPTY_FORM_VALUES: ListingFormValues = {
  photos: [],
  type: 'apartment',
  bedrooms: 1,
  title: '',
  rentKes: '',
  monthlyChargesKes: '',
  depositKes: '',
  depositNote: '',
  amenities: [],
  description: '',
  vacantUnitCount: 1,
  waterDaysPerWeek: null,
  floor: null,
  hasLift: null,
  toilet: null,
  stageWalkMinutes: null,
  availableFrom: null,
  lat: null,
  lng: null,
  areaName: '',
  county: '',
  arrivalNote: '',
  contacts: [{ name: '', role: 'caretaker', phone: '' }],
  hasContactConsent: false,
};

function formatAmountText(amountKes: number | null): string {
  return amountKes === null ? '' : formatNumber(amountKes);
}

export function toFormContact(contact: Contact): Contact {
  return { ...contact, phone: formatSubscriberNumber(contact.phone) };
}

export function toFormValues(
  listing: Listing,
  { contacts, lat, lng, arrivalNote = '' }: UnlockedListing,
): ListingFormValues {
  const { photoUrls, photoThumbhashes, ...terms } = listingTermsSchema.parse(listing);
  return {
    ...terms,
    photos: listing.photoIds.map((id, index) => ({ id, upload: { id, url: photoUrls[index] ?? '' } })),
    rentKes: formatAmountText(listing.rentKes),
    monthlyChargesKes: formatAmountText(listing.monthlyChargesKes),
    depositKes: formatAmountText(listing.depositKes),
    vacantUnitCount: listing.vacantUnitCount,
    lat: lat ?? null,
    lng: lng ?? null,
    arrivalNote,
    contacts: contacts.map(toFormContact),
    hasContactConsent: true,
  };
}
