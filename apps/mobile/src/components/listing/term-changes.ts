import type { ListingTerms } from '@house-hunting/domain/listings/listing-schemas';
import { formatNumber } from '@house-hunting/domain/money/kes';
import { formatDate } from '@house-hunting/domain/time/nairobi-time';
import { joinParts } from '../join-parts';
import {
  formatFloor,
  formatSize,
  formatWaterDays,
  getAmenityAppearance,
  getListingTypeLabel,
  getToiletLabel,
  NOT_STATED,
} from './listing-labels';

export interface ChangedField {
  label: string;
  previousText: string;
  currentText: string;
}

export interface FieldRow<Fields> {
  label: string;
  formatText(fields: Fields): string;
}

/** Photos and the pin are compared separately. `bedrooms` and `county` appear in the rows of `type` and `areaName`. */
type TermWithoutRow = 'photoUrls' | 'photoThumbhashes' | 'lat' | 'lng' | 'bedrooms' | 'county';

function formatOptional<Value>(value: Value | null, formatValue: (value: Value) => string): string {
  return value === null ? NOT_STATED : formatValue(value);
}

/** A new listing field does not compile until it has a row here. */
const TERM_ROWS: Record<Exclude<keyof ListingTerms, TermWithoutRow>, FieldRow<ListingTerms>> = {
  title: { label: 'Title', formatText: (terms) => terms.title },
  type: {
    label: 'Type',
    formatText: (terms) => joinParts([getListingTypeLabel(terms.type), terms.bedrooms > 0 && formatSize(terms)]),
  },
  rentKes: { label: 'Rent', formatText: (terms) => formatNumber(terms.rentKes) },
  monthlyChargesKes: {
    label: 'Monthly extras',
    formatText: (terms) => formatOptional(terms.monthlyChargesKes, formatNumber),
  },
  depositKes: { label: 'Deposits', formatText: (terms) => formatOptional(terms.depositKes, formatNumber) },
  depositNote: { label: 'Deposit note', formatText: (terms) => terms.depositNote },
  amenities: {
    label: 'Amenities',
    formatText: (terms) => terms.amenities.map((amenity) => getAmenityAppearance(amenity).label).join(', '),
  },
  description: { label: 'Description', formatText: (terms) => terms.description },
  waterDaysPerWeek: {
    label: 'Water',
    formatText: (terms) => formatOptional(terms.waterDaysPerWeek, formatWaterDays),
  },
  floor: { label: 'Floor', formatText: (terms) => formatOptional(terms.floor, formatFloor) },
  hasLift: {
    label: 'Lift',
    formatText: (terms) => formatOptional(terms.hasLift, (hasLift) => (hasLift ? 'Yes' : 'No')),
  },
  toilet: { label: 'Toilet', formatText: (terms) => formatOptional(terms.toilet, getToiletLabel) },
  stageWalkMinutes: {
    label: 'Walk to the stage',
    formatText: (terms) => formatOptional(terms.stageWalkMinutes, (minuteCount) => `${minuteCount} min`),
  },
  availableFrom: {
    label: 'Available from',
    formatText: (terms) => formatOptional(terms.availableFrom, formatDate),
  },
  areaName: { label: 'Area', formatText: (terms) => `${terms.areaName}, ${terms.county}` },
};

export function compareFields<Fields>(rows: FieldRow<Fields>[], previous: Fields, current: Fields): ChangedField[] {
  return rows
    .map(({ label, formatText }) => ({ label, previousText: formatText(previous), currentText: formatText(current) }))
    .filter(({ previousText, currentText }) => previousText !== currentText);
}

export function listChangedTerms(previous: ListingTerms, current: ListingTerms): ChangedField[] {
  return compareFields(Object.values(TERM_ROWS), previous, current);
}

/** For when the previous terms are unknown, so that any of them may have changed. */
export function listCurrentTerms(terms: ListingTerms): ChangedField[] {
  return Object.values(TERM_ROWS)
    .map(({ label, formatText }) => ({ label, previousText: '', currentText: formatText(terms) }))
    .filter(({ currentText }) => currentText !== '');
}
