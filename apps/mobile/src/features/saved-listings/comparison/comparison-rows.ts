import { markBestCells, type CellValue } from '@house-hunting/domain/comparison/mark-best-cells';
import { listTermRows, type ComparisonRow } from '@house-hunting/domain/comparison/term-rows';
import { MAX_WALKING_COMMUTE_KM, type Commute } from '@house-hunting/domain/search/commute-schemas';
import type { SavedListing } from '@house-hunting/domain/search/saved-search-schemas';
import { t } from 'i18next';
import { formatDistance } from '../../../components/listing/listing-labels';
import type { SavedCommutes } from '../use-saved-commutes';

/** Exceeds every distance in Kenya, so that distance only breaks a tie in the number of rides. */
const RIDE_SCORE_KM = 10_000;
/** The commute follows the two rows of costs. */
const COMMUTE_ROW_INDEX = 2;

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

function createCommuteRow(listings: SavedListing[], { workplaceName, getCommute }: SavedCommutes): ComparisonRow {
  const label = workplaceName
    ? t('saved.comparison.commute', { workplace: workplaceName })
    : t('saved.comparison.commuteToPin');
  const areRoutesKnown = listings.every((listing) => getRouteLabel(getCommute(listing)) !== undefined);
  const cells = listings.map((listing) => ({ ...createCommuteCell(getCommute(listing), areRoutesKnown), listing }));
  return { name: 'commute', label, cells: markBestCells(cells) };
}

export function listComparisonRows(listings: SavedListing[], now: Date, commutes?: SavedCommutes): ComparisonRow[] {
  const rows = listTermRows(listings, now);
  if (commutes) rows.splice(COMMUTE_ROW_INDEX, 0, createCommuteRow(listings, commutes));
  return rows;
}
