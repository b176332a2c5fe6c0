import { t } from 'i18next';
import type { Language } from '../i18n/languages.ts';
import { calculateMonthlyCost, calculateMoveInCost, type CostTotal } from '../listings/listing-costs.ts';
import { formatWaterDays } from '../listings/listing-texts.ts';
import { formatNumber } from '../money/kes.ts';
import type { ComparedTerms, SavedListing } from '../search/saved-search-schemas.ts';
import { countCalendarDays } from '../time/nairobi-time.ts';
import { markBestCells, type CellValue, type ComparisonCell } from './mark-best-cells.ts';

export interface ComparisonRow {
  name: string;
  label: string;
  /** In the order of the listings. */
  cells: ComparisonCell[];
}

type RowName = 'monthly' | 'moveIn' | 'water' | 'toilet' | 'furnishing' | 'floor' | 'vacancy';
type Terms = ComparedTerms & { rentKes: number };
/** It returns undefined for a value that is not stated. */
type CellFactory<Source> = (source: Source, lng?: Language) => CellValue | undefined;

function createCostCell({ amountKes, isComplete }: CostTotal, lng?: Language): CellValue {
  const amount = formatNumber(amountKes);
  const text = isComplete ? amount : t('comparison.minimum', { amount, lng });
  return { text, score: amountKes, isLowerBound: !isComplete };
}

function createMonthlyCell(terms: Terms, lng?: Language): CellValue {
  return createCostCell(calculateMonthlyCost(terms), lng);
}

function createMoveInCell(terms: Terms, lng?: Language): CellValue | undefined {
  return terms.depositKes === null ? undefined : createCostCell(calculateMoveInCost(terms), lng);
}

function createWaterCell({ waterDaysPerWeek }: SavedListing, lng?: Language): CellValue | undefined {
  if (waterDaysPerWeek === null) return undefined;
  return { text: formatWaterDays(waterDaysPerWeek, lng), score: waterDaysPerWeek > 0 ? -waterDaysPerWeek : undefined };
}

function createToiletCell({ toilet }: Terms, lng?: Language): CellValue | undefined {
  if (toilet === null) return undefined;
  const text = t([`listing.toilets.${toilet}`, 'listing.toilets.unknown'], { lng });
  return { text, score: toilet === 'private' ? 0 : undefined };
}

/** It has no score, because someone who owns furniture prefers none. */
function createFurnishingCell({ furnishing }: Terms, lng?: Language): CellValue | undefined {
  if (furnishing === null) return undefined;
  return { text: t([`listing.furnishings.${furnishing}`, 'listing.furnishings.unknown'], { lng }) };
}

/** It has no score, because no floor is best for everyone. */
function createFloorCell({ floor, hasLift }: Terms, lng?: Language): CellValue | undefined {
  if (floor === null) return undefined;
  if (floor === 0) return { text: t('comparison.groundFloor', { lng }) };

  const text = t('comparison.floor', { count: floor, ordinal: true, lng });
  if (hasLift === null) return { text };
  return { text, detail: hasLift ? t('comparison.withLift', { lng }) : t('comparison.noLift', { lng }) };
}

function createVacancyCell({ vacancyConfirmedAt }: SavedListing, now: Date, lng?: Language): CellValue {
  const score = Math.max(0, countCalendarDays(vacancyConfirmedAt, now));
  if (score > 1) return { text: t('comparison.daysAgo', { count: score, lng }), score };
  return { text: score === 0 ? t('comparison.today', { lng }) : t('comparison.yesterday', { lng }), score };
}

/** `terms` is absent in a list that an earlier release cached, and just after saving a listing. */
function readTerms(createCell: CellFactory<Terms>): CellFactory<SavedListing> {
  return ({ terms, rentKes }, lng) =>
    terms ? createCell({ ...terms, rentKes }, lng) : { text: t('comparison.notLoaded', { lng }), isMissing: true };
}

/** The rows that depend on the listings only, which the app and a shared comparison's page both show. */
export function listTermRows(listings: SavedListing[], now: Date, lng?: Language): ComparisonRow[] {
  function createRow(name: RowName, createCell: CellFactory<SavedListing>): ComparisonRow {
    const notStatedCell = { text: t('comparison.notStated', { lng }), isMissing: true };
    const cells = listings.map((listing) => ({ ...(createCell(listing, lng) ?? notStatedCell), listing }));
    return { name, label: t(`comparison.rows.${name}`, { lng }), cells: markBestCells(cells) };
  }

  return [
    createRow('monthly', readTerms(createMonthlyCell)),
    createRow('moveIn', readTerms(createMoveInCell)),
    createRow('water', createWaterCell),
    createRow('toilet', readTerms(createToiletCell)),
    createRow('furnishing', readTerms(createFurnishingCell)),
    createRow('floor', readTerms(createFloorCell)),
    createRow('vacancy', (listing) => createVacancyCell(listing, now, lng)),
  ];
}
