import {
  calculateMonthlyCost,
  calculateMoveInCost,
  type CostTotal,
} from '@house-hunting/domain/listings/listing-costs';
import { formatNumber } from '@house-hunting/domain/money/kes';
import { MAX_WALKING_COMMUTE_KM, type Commute } from '@house-hunting/domain/search/commute-schemas';
import type { ComparedTerms, SavedListing } from '@house-hunting/domain/search/saved-search-schemas';
import { countCalendarDays } from '@house-hunting/domain/time/nairobi-time';
import { t } from 'i18next';
import { formatDaysAgo } from '../../../components/format-time';
import { formatDistance, formatWaterDays, getToiletLabel } from '../../../components/listing/listing-labels';
import type { SavedCommutes } from '../use-saved-commutes';
import { markBestCells, type CellValue, type ComparisonCell } from './mark-best-cells';

/** Exceeds every distance in Kenya, so that distance only breaks a tie in the number of rides. */
const RIDE_SCORE_KM = 10_000;

export interface ComparisonRow {
  name: string;
  label: string;
  /** In the order of the listings. */
  cells: ComparisonCell[];
}

type CellFactory = (listing: SavedListing) => CellValue;

function createNotStatedCell(): CellValue {
  return { text: t('common.notStated'), isMissing: true };
}

function createCostCell({ amountKes, isComplete }: CostTotal): CellValue {
  const amount = formatNumber(amountKes);
  const text = isComplete ? amount : t('listingParts.costs.minimum', { amount });
  return { text, score: amountKes, isLowerBound: !isComplete };
}

function createMonthlyCell(terms: ComparedTerms, rentKes: number): CellValue {
  return createCostCell(calculateMonthlyCost({ ...terms, rentKes }));
}

function createMoveInCell(terms: ComparedTerms, rentKes: number): CellValue {
  return terms.depositKes === null ? createNotStatedCell() : createCostCell(calculateMoveInCost({ ...terms, rentKes }));
}

function getRouteLabel({ distanceKm, rides }: Commute): string | undefined {
  if (rides.length > 0) return rides.length === 1 ? t('saved.comparison.oneRide') : t('saved.comparison.twoRides');
  return distanceKm <= MAX_WALKING_COMMUTE_KM ? t('saved.comparison.walk') : undefined;
}

/** Fewer rides win, then the shorter distance. Distance alone decides when a listing has no known route. */
function createCommuteCell(commute: Commute, areRoutesKnown: boolean): CellValue {
  const routeLabel = getRouteLabel(commute);
  const distance = formatDistance(commute.distanceKm);
  const score = commute.distanceKm + (areRoutesKnown ? commute.rides.length * RIDE_SCORE_KM : 0);
  return routeLabel === undefined ? { text: distance, score } : { text: routeLabel, detail: distance, score };
}

function createWaterCell({ waterDaysPerWeek }: SavedListing): CellValue {
  if (waterDaysPerWeek === null) return createNotStatedCell();
  return { text: formatWaterDays(waterDaysPerWeek), score: waterDaysPerWeek > 0 ? -waterDaysPerWeek : undefined };
}

function createToiletCell({ toilet }: ComparedTerms): CellValue {
  if (toilet === null) return createNotStatedCell();
  return { text: getToiletLabel(toilet), score: toilet === 'private' ? 0 : undefined };
}

/** It has no score, because no floor is best for everyone. */
function createFloorCell({ floor, hasLift }: ComparedTerms): CellValue {
  if (floor === null) return createNotStatedCell();
  if (floor === 0) return { text: t('saved.comparison.groundFloor') };

  const text = t('saved.comparison.floor', { count: floor, ordinal: true });
  if (hasLift === null) return { text };
  return { text, detail: hasLift ? t('saved.comparison.withLift') : t('listingParts.facts.noLift') };
}

function createVacancyCell({ vacancyConfirmedAt }: SavedListing, now: Date): CellValue {
  const text = formatDaysAgo(vacancyConfirmedAt, now);
  return {
    text: text.charAt(0).toUpperCase() + text.slice(1),
    score: Math.max(0, countCalendarDays(vacancyConfirmedAt, now)),
  };
}

/** `terms` is absent in a list that an earlier release cached, and just after saving a listing. */
function readTerms(createCell: (terms: ComparedTerms, rentKes: number) => CellValue): CellFactory {
  return ({ terms, rentKes }) =>
    terms ? createCell(terms, rentKes) : { text: t('saved.comparison.notLoaded'), isMissing: true };
}

export function listComparisonRows(listings: SavedListing[], now: Date, commutes?: SavedCommutes): ComparisonRow[] {
  function createRow(name: string, label: string, createCell: CellFactory): ComparisonRow {
    return { name, label, cells: markBestCells(listings.map((listing) => ({ ...createCell(listing), listing }))) };
  }

  function createCommuteRow({ workplaceName, getCommute }: SavedCommutes): ComparisonRow {
    const label = workplaceName
      ? t('saved.comparison.commute', { workplace: workplaceName })
      : t('saved.comparison.commuteToPin');
    const areRoutesKnown = listings.every((listing) => getRouteLabel(getCommute(listing)) !== undefined);
    return createRow('commute', label, (listing) => createCommuteCell(getCommute(listing), areRoutesKnown));
  }

  return [
    createRow('monthly', t('saved.comparison.monthly'), readTerms(createMonthlyCell)),
    createRow('moveIn', t('saved.comparison.moveIn'), readTerms(createMoveInCell)),
    ...(commutes ? [createCommuteRow(commutes)] : []),
    createRow('water', t('listingParts.fields.waterDaysPerWeek'), createWaterCell),
    createRow('toilet', t('listingParts.fields.toilet'), readTerms(createToiletCell)),
    createRow('floor', t('listingParts.fields.floor'), readTerms(createFloorCell)),
    createRow('vacancy', t('saved.comparison.vacancy'), (listing) => createVacancyCell(listing, now)),
  ];
}
