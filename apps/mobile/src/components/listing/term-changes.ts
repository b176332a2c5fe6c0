import type { ListingTerms } from '@house-hunting/domain/listings/listing-schemas';
import { formatFloor, formatSize, formatWaterDays } from '@house-hunting/domain/listings/listing-texts';
import { formatNumber } from '@house-hunting/domain/money/kes';
import { formatDate } from '@house-hunting/domain/time/nairobi-time';
import { t } from 'i18next';
import { joinParts } from '../join-parts';
import { getAmenityAppearance, getFurnishingLabel, getListingTypeLabel, getToiletLabel } from './listing-labels';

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
  return value === null ? t('common.notStated') : formatValue(value);
}

type TermName = Exclude<keyof ListingTerms, TermWithoutRow>;

/** A new listing field does not compile until it has a formatter here and a label in the catalog. */
const TERM_FORMATTERS: Record<TermName, (terms: ListingTerms) => string> = {
  title: (terms) => terms.title,
  type: (terms) => joinParts([getListingTypeLabel(terms.type), terms.bedrooms > 0 && formatSize(terms)]),
  rentKes: (terms) => formatNumber(terms.rentKes),
  monthlyChargesKes: (terms) => formatOptional(terms.monthlyChargesKes, formatNumber),
  depositKes: (terms) => formatOptional(terms.depositKes, formatNumber),
  depositNote: (terms) => terms.depositNote,
  agentFeeKes: (terms) => formatOptional(terms.agentFeeKes, formatNumber),
  amenities: (terms) => terms.amenities.map((amenity) => getAmenityAppearance(amenity).label).join(', '),
  description: (terms) => terms.description,
  waterDaysPerWeek: (terms) => formatOptional(terms.waterDaysPerWeek, formatWaterDays),
  floor: (terms) => formatOptional(terms.floor, formatFloor),
  hasLift: (terms) => formatOptional(terms.hasLift, (hasLift) => t(hasLift ? 'common.yes' : 'common.no')),
  toilet: (terms) => formatOptional(terms.toilet, getToiletLabel),
  furnishing: (terms) => formatOptional(terms.furnishing, getFurnishingLabel),
  stageWalkMinutes: (terms) =>
    formatOptional(terms.stageWalkMinutes, (count) => t('common.duration.shortMinutes', { count })),
  availableFrom: (terms) => formatOptional(terms.availableFrom, formatDate),
  areaName: (terms) => `${terms.areaName}, ${terms.county}`,
};

function listTermRows(): FieldRow<ListingTerms>[] {
  const termNames = Object.keys(TERM_FORMATTERS) as TermName[];
  return termNames.map((name) => ({ label: t(`listingParts.fields.${name}`), formatText: TERM_FORMATTERS[name] }));
}

export function compareFields<Fields>(rows: FieldRow<Fields>[], previous: Fields, current: Fields): ChangedField[] {
  return rows
    .map(({ label, formatText }) => ({ label, previousText: formatText(previous), currentText: formatText(current) }))
    .filter(({ previousText, currentText }) => previousText !== currentText);
}

export function listChangedTerms(previous: ListingTerms, current: ListingTerms): ChangedField[] {
  return compareFields(listTermRows(), previous, current);
}

/** For when the previous terms are unknown, so that any of them may have changed. */
export function listCurrentTerms(terms: ListingTerms): ChangedField[] {
  return listTermRows()
    .map(({ label, formatText }) => ({ label, previousText: '', currentText: formatText(terms) }))
    .filter(({ currentText }) => currentText !== '');
}
