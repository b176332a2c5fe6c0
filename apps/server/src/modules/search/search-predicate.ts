import { findArea, getAreaLabel } from '@house-hunting/domain/gazetteer/areas';
import { normalizeAreaName } from '@house-hunting/domain/gazetteer/normalize-area-name';
import type { SearchFilters } from '@house-hunting/domain/search/search-schemas';
import { sql, type RawBuilder } from 'kysely';
import { toCircle } from '../../database/geometry.ts';
import { toContainsPattern } from '../../database/like-pattern.ts';
import type { SearchCriteria } from '../../database/tables.ts';
import { isBookable } from '../listings/bookable.ts';
import { isOwnerNotBlockedBy } from '../moderation/blocked-user-repository.ts';

export type SearchPredicate = RawBuilder<boolean>;
type CriterionName = keyof SearchCriteria;

function toAreaCriteria(areaText: string | undefined): SearchCriteria {
  if (!areaText) return {};
  const area = findArea(areaText);
  if (!area) return { areaPattern: toContainsPattern(areaText) };
  if (area.kind === 'county') return { county: area.county };
  return {
    areaKey: normalizeAreaName(getAreaLabel(area)),
    areaCounty: area.county,
    areaCircle: toCircle(area, area.radiusKm),
  };
}

export function toSearchCriteria({ area, min, max, beds, amenities }: SearchFilters): SearchCriteria {
  return {
    ...toAreaCriteria(area),
    ...(beds === 3 ? { minBedrooms: beds } : { bedrooms: beds }),
    minRentKes: min,
    maxRentKes: max,
    amenities: amenities?.length ? amenities : undefined,
  };
}

/** Each criterion's condition. `getOperand` gives a query parameter for a search, and a column for an alert. */
function listConditions(getOperand: (name: CriterionName) => unknown): [CriterionName, SearchPredicate][] {
  return [
    ['minRentKes', sql`listings.rent_kes >= ${getOperand('minRentKes')}`],
    ['maxRentKes', sql`listings.rent_kes <= ${getOperand('maxRentKes')}`],
    ['bedrooms', sql`listings.bedrooms = ${getOperand('bedrooms')}`],
    ['minBedrooms', sql`listings.bedrooms >= ${getOperand('minBedrooms')}`],
    ['amenities', sql`listings.amenities @> ${getOperand('amenities')}`],
    ['county', sql`listings.county = ${getOperand('county')}`],
    ['areaPattern', sql`listings.area_name ILIKE ${getOperand('areaPattern')}`],
    [
      'areaKey',
      sql`(listings.public_point <@ ${getOperand('areaCircle')}::circle
        OR (listings.county = ${getOperand('areaCounty')} AND listings.area_key = ${getOperand('areaKey')}))`,
    ],
  ];
}

function joinConditions(conditions: RawBuilder<unknown>[]): SearchPredicate {
  return sql`(${sql.join(conditions, sql` AND `)})`;
}

/** True for the `listings` rows that `viewerId` finds with `filters`. */
export function createSearchPredicate(filters: SearchFilters, viewerId: string, now: Date): SearchPredicate {
  const criteria = toSearchCriteria(filters);
  const conditions = listConditions((name) => criteria[name])
    .filter(([name]) => criteria[name] !== undefined)
    .map(([, condition]) => condition);
  return joinConditions([isBookable(now), isOwnerNotBlockedBy(viewerId), ...conditions]);
}

/** The same predicate between a `listings` row and a `search_alerts` row. */
export function createAlertPredicate(now: Date): SearchPredicate {
  const getColumn = (name: string): RawBuilder<string> => sql.ref(`searchAlerts.${name}`);
  const conditions = listConditions(getColumn).map(
    ([name, condition]) => sql`(${getColumn(name)} IS NULL OR ${condition})`,
  );
  return joinConditions([isBookable(now), isOwnerNotBlockedBy(getColumn('userId')), ...conditions]);
}
