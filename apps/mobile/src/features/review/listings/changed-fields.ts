import type { ListingTerms } from '@house-hunting/domain/listings/listing-schemas';
import type { PrivateDetails, UnlockedListing } from '@house-hunting/domain/listings/unlocked-listing-schemas';
import { formatNumber } from '@house-hunting/domain/money/kes';
import { formatPhone } from '@house-hunting/domain/phones/phone-number';
import { formatDate } from '@house-hunting/domain/time/nairobi-time';
import { joinParts } from '../../../components/join-parts';
import {
  formatFloor,
  formatSize,
  formatWaterDays,
  getAmenityAppearance,
  getListingTypeLabel,
  getToiletLabel,
  NOT_STATED,
} from '../../../components/listing/listing-labels';

export interface ListingVersion {
  terms: ListingTerms;
  details: UnlockedListing;
}

interface ChangedField {
  label: string;
  approvedText: string;
  currentText: string;
}

/** Photos are compared separately. `bedrooms`, `county` and `lng` appear in the rows of `type`, `areaName` and `lat`. */
type FieldWithoutRow = 'photoUrls' | 'photoThumbhashes' | 'bedrooms' | 'county' | 'lng';
type ComparedField = Exclude<keyof ListingTerms | keyof PrivateDetails, FieldWithoutRow>;

function formatOptional<Value>(value: Value | null, formatValue: (value: Value) => string): string {
  return value === null ? NOT_STATED : formatValue(value);
}

/** A new listing field does not compile until it has a row here. */
const FIELD_ROWS: Record<ComparedField, { label: string; formatText(version: ListingVersion): string }> = {
  title: { label: 'Title', formatText: ({ terms }) => terms.title },
  type: {
    label: 'Type',
    formatText: ({ terms }) => joinParts([getListingTypeLabel(terms.type), terms.bedrooms > 0 && formatSize(terms)]),
  },
  rentKes: { label: 'Rent', formatText: ({ terms }) => formatNumber(terms.rentKes) },
  monthlyChargesKes: {
    label: 'Monthly extras',
    formatText: ({ terms }) => formatOptional(terms.monthlyChargesKes, formatNumber),
  },
  depositKes: { label: 'Deposits', formatText: ({ terms }) => formatOptional(terms.depositKes, formatNumber) },
  depositNote: { label: 'Deposit note', formatText: ({ terms }) => terms.depositNote },
  amenities: {
    label: 'Amenities',
    formatText: ({ terms }) => terms.amenities.map((amenity) => getAmenityAppearance(amenity).label).join(', '),
  },
  description: { label: 'Description', formatText: ({ terms }) => terms.description },
  waterDaysPerWeek: {
    label: 'Water',
    formatText: ({ terms }) => formatOptional(terms.waterDaysPerWeek, formatWaterDays),
  },
  floor: { label: 'Floor', formatText: ({ terms }) => formatOptional(terms.floor, formatFloor) },
  hasLift: {
    label: 'Lift',
    formatText: ({ terms }) => formatOptional(terms.hasLift, (hasLift) => (hasLift ? 'Yes' : 'No')),
  },
  toilet: { label: 'Toilet', formatText: ({ terms }) => formatOptional(terms.toilet, getToiletLabel) },
  stageWalkMinutes: {
    label: 'Walk to the stage',
    formatText: ({ terms }) => formatOptional(terms.stageWalkMinutes, (minuteCount) => `${minuteCount} min`),
  },
  availableFrom: {
    label: 'Available from',
    formatText: ({ terms }) => formatOptional(terms.availableFrom, formatDate),
  },
  areaName: { label: 'Area', formatText: ({ terms }) => `${terms.areaName}, ${terms.county}` },
  lat: { label: 'Pin', formatText: ({ details }) => `${details.lat}, ${details.lng}` },
  arrivalNote: { label: 'How to find it', formatText: ({ details }) => details.arrivalNote ?? '' },
  contacts: {
    label: 'Contacts',
    formatText: ({ details }) =>
      details.contacts.map(({ name, role, phone }) => `${name} (${role}) ${formatPhone(phone)}`).join('\n'),
  },
};

export function listChangedFields(approved: ListingVersion, current: ListingVersion): ChangedField[] {
  return Object.values(FIELD_ROWS)
    .map(({ label, formatText }) => ({ label, approvedText: formatText(approved), currentText: formatText(current) }))
    .filter(({ approvedText, currentText }) => approvedText !== currentText);
}
