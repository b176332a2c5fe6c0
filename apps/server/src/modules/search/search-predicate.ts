import { findArea, getAreaLabel } from '@house-hunting/domain/gazetteer/areas';
import { normalizeAreaName } from '@house-hunting/domain/gazetteer/normalize-area-name';
import type { SearchFilters, SearchQuery } from '@house-hunting/domain/search/search-schemas';
import { sql, type RawBuilder } from 'kysely';
import { toBox, toCircle } from '../../database/geometry.ts';
import { toContainsPattern } from '../../database/like-pattern.ts';
import type { SearchCriteria } from '../../database/tables.ts';
import { isBookable } from '../listings/bookable.ts';
import { isOwnerNotBlockedBy } from '../users/blocked-user-repository.ts';

type SearchPredicate = RawBuilder<boolean>;
type CriterionName = keyof SearchCriteria;
/** Gives a query parameter for a search, and a column for an alert. */
type GetOperand = (name: CriterionName) => unknown;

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

function listConditions(getOperand: GetOperand): [CriterionName, SearchPredicate][] {
  return [
    ['minRentKes', sql`listings.rent_kes >= ${getOperand('minRentKes')}`],
    ['maxRentKes', sql`listings.rent_kes <= ${getOperand('maxRentKes')}`],
    ['bedrooms', sql`listings.bedrooms = ${getOperand('bedrooms')}`],
    ['minBedrooms', sql`listings.bedrooms >= ${getOperand('minBedrooms')}`],
    ['county', sql`listings.county = ${getOperand('county')}`],
    ['amenities', sql`listings.amenities @> ${getOperand('amenities')}`],
    ['areaPattern', sql`listings.area_name ILIKE ${getOperand('areaPattern')}`],
  ];
}

/** A listing is in an area by its pin, or else by its name. No listing satisfies both conditions. */
function listAreaConditions(getOperand: GetOperand): SearchPredicate[] {
  const isInCircle = sql<boolean>`listings.public_point <@ ${getOperand('areaCircle')}::circle`;
  const hasName = sql`listings.county = ${getOperand('areaCounty')} AND listings.area_key = ${getOperand('areaKey')}`;
  return [isInCircle, sql`(${hasName} AND NOT ${isInCircle})`];
}

function joinConditions(conditions: RawBuilder<unknown>[]): SearchPredicate {
  return sql`(${sql.join(conditions, sql` AND `)})`;
}

/** `viewerId` finds a `listings` row if one of these predicates is true for it. At most one is. */
export function listSearchPredicates(
  filters: SearchFilters & Pick<SearchQuery, 'bounds'>,
  viewerId: string,
  now: Date,
): SearchPredicate[] {
  const criteria = toSearchCriteria(filters);
  const getValue: GetOperand = (name) => criteria[name];
  const conditions = listConditions(getValue)
    .filter(([name]) => criteria[name] !== undefined)
    .map(([, condition]) => condition);
  if (filters.bounds) conditions.push(sql`listings.public_point <@ ${toBox(filters.bounds)}::box`);
  conditions.push(isBookable(now), isOwnerNotBlockedBy(viewerId));

  if (criteria.areaKey === undefined) return [joinConditions(conditions)];
  return listAreaConditions(getValue).map((areaCondition) => joinConditions([areaCondition, ...conditions]));
}

/** The same conditions between a `listings` row and a `search_alerts` row. */
export function createAlertPredicate(now: Date): SearchPredicate {
  const getColumn = (name: string): RawBuilder<string> => sql.ref(`searchAlerts.${name}`);
  const conditions = listConditions(getColumn).map(
    ([name, condition]) => sql`(${getColumn(name)} IS NULL OR ${condition})`,
  );
  const isInArea = sql`(${getColumn('areaKey')} IS NULL OR ${sql.join(listAreaConditions(getColumn), sql` OR `)})`;
  return joinConditions([...conditions, isInArea, isBookable(now), isOwnerNotBlockedBy(getColumn('userId'))]);
}
