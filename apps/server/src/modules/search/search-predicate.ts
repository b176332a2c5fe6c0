import type { Area } from '@house-hunting/domain/gazetteer/areas';
import { normalizeSearchFilters } from '@house-hunting/domain/search/normalize-search-filters';
import type { SearchFilters, SearchQuery } from '@house-hunting/domain/search/search-schemas';
import { sql, type RawBuilder } from 'kysely';
import { toBox } from '../../database/geometry.ts';
import type { AreaCriteria, SearchCriteria } from '../../database/tables.ts';
import { createOneRidePredicate } from '../commutes/one-ride-predicate.ts';
import { isBookable } from '../listings/bookable.ts';
import { isOwnerNotBlockedBy } from '../users/blocked-user-repository.ts';
import { listAreaCells } from './area-cells.ts';
import { listSmallAreas, toSearchCriteria } from './search-criteria.ts';

export type MatchFilters = SearchFilters & Pick<SearchQuery, 'bounds'>;

type SearchPredicate = RawBuilder<boolean>;
type CriterionName = keyof SearchCriteria;
/** Gives a query parameter for a search, and a column for an alert. */
type GetOperand = (name: CriterionName) => unknown;

interface AreaCondition {
  isInArea: SearchPredicate;
  /** Follows from `isInArea`, and lets an index find its rows. */
  indexCondition?: SearchPredicate;
}

function listConditions(getOperand: GetOperand): [CriterionName, SearchPredicate][] {
  return [
    ['minRentKes', sql`listings.rent_kes >= ${getOperand('minRentKes')}`],
    ['maxRentKes', sql`listings.rent_kes <= ${getOperand('maxRentKes')}`],
    ['bedrooms', sql`listings.bedrooms = ${getOperand('bedrooms')}`],
    ['minBedrooms', sql`listings.bedrooms >= ${getOperand('minBedrooms')}`],
    ['bedroomCounts', sql`listings.bedrooms = ANY(${getOperand('bedroomCounts')})`],
    ['amenities', sql`listings.amenities @> ${getOperand('amenities')}`],
    ['minWaterDaysPerWeek', sql`listings.water_days_per_week >= ${getOperand('minWaterDaysPerWeek')}`],
    ['toilet', sql`listings.toilet = ${getOperand('toilet')}`],
    ['furnishings', sql`listings.furnishing = ANY(${getOperand('furnishings')})`],
  ];
}

/** A listing is in the searched areas if one of these is true. Each has an index of its own. */
function listAreaConditions(criteria: AreaCriteria, smallAreas: Area[]): AreaCondition[] {
  const { counties, areaCircles, areaCounties, areaKeys, areaPatterns } = criteria;
  return [
    ...counties.map((county) => ({ isInArea: sql<boolean>`listings.county = ${county}` })),
    // The operator `<@` would select the GiST index, which cannot skip entries by bedrooms or rent.
    ...smallAreas.map((area, index) => ({
      isInArea: sql<boolean>`pt_contained_circle(listings.public_point, ${areaCircles[index]}::circle)`,
      indexCondition: sql<boolean>`listings.public_cell = ANY(${listAreaCells(area)})`,
    })),
    ...areaKeys.map((key, index) => ({
      isInArea: sql<boolean>`listings.county = ${areaCounties[index]} AND listings.area_key = ${key}`,
    })),
    ...areaPatterns.map((pattern) => ({ isInArea: sql<boolean>`listings.area_name ILIKE ${pattern}` })),
  ];
}

/** `listAreaConditions` for the arrays of a `search_alerts` row. An alert without an area covers the country. */
const IS_IN_ALERT_AREAS = sql<boolean>`(
  (search_alerts.counties = '{}' AND search_alerts.area_keys = '{}' AND search_alerts.area_patterns = '{}')
  OR listings.county = ANY(search_alerts.counties)
  OR listings.public_point <@ ANY(search_alerts.area_circles)
  OR (
    listings.area_key = ANY(search_alerts.area_keys)
    AND (listings.county, listings.area_key) IN (SELECT * FROM unnest(search_alerts.area_counties, search_alerts.area_keys))
  )
  OR listings.area_name ILIKE ANY(search_alerts.area_patterns)
)`;

function joinConditions(conditions: RawBuilder<unknown>[]): SearchPredicate {
  return sql`(${sql.join(conditions, sql` AND `)})`;
}

function listSearchConditions(
  filters: MatchFilters,
  viewerId: string | undefined,
  now: Date,
): { conditions: SearchPredicate[]; areaConditions: AreaCondition[] } {
  const criteria = toSearchCriteria(filters);
  const conditions = listConditions((name) => criteria[name])
    .filter(([name]) => criteria[name] !== undefined)
    .map(([, condition]) => condition);
  if (filters.bounds) conditions.push(sql`listings.public_point <@ ${toBox(filters.bounds)}::box`);
  conditions.push(isBookable(now));
  if (viewerId !== undefined) conditions.push(isOwnerNotBlockedBy(viewerId));
  if (filters.workplace && filters.maxRides) conditions.push(createOneRidePredicate(filters.workplace));

  const smallAreas = listSmallAreas(normalizeSearchFilters(filters).areas ?? []);
  return { conditions, areaConditions: listAreaConditions(criteria, smallAreas) };
}

/** A search finds a `listings` row if one of these predicates is true for it. At most one is. A guest has no id. */
export function listSearchPredicates(
  filters: MatchFilters,
  viewerId: string | undefined,
  now: Date,
): SearchPredicate[] {
  const { conditions, areaConditions } = listSearchConditions(filters, viewerId, now);
  if (areaConditions.length === 0) return [joinConditions(conditions)];
  return areaConditions.map(({ isInArea, indexCondition }, index) => {
    const exclusions = areaConditions.slice(0, index).map((earlier) => sql`(${earlier.isInArea}) IS NOT TRUE`);
    return joinConditions([...(indexCondition ? [indexCondition] : []), isInArea, ...exclusions, ...conditions]);
  });
}

/** True where one of `listSearchPredicates` is. It suits a single scan that has no use for an area's index. */
export function createSearchPredicate(filters: MatchFilters, viewerId: string | undefined, now: Date): SearchPredicate {
  const { conditions, areaConditions } = listSearchConditions(filters, viewerId, now);
  if (areaConditions.length === 0) return joinConditions(conditions);
  const areaTests = areaConditions.map(({ isInArea }) => isInArea);
  return joinConditions([sql`(${sql.join(areaTests, sql` OR `)})`, ...conditions]);
}

/** The same conditions between a `listings` row and a `search_alerts` row, apart from `maxRides`. */
export function createAlertPredicate(now: Date): SearchPredicate {
  const getColumn = (name: string): RawBuilder<string> => sql.ref(`searchAlerts.${name}`);
  const conditions = listConditions(getColumn).map(
    ([name, condition]) => sql`(${getColumn(name)} IS NULL OR ${condition})`,
  );
  return joinConditions([...conditions, IS_IN_ALERT_AREAS, isBookable(now), isOwnerNotBlockedBy(getColumn('userId'))]);
}
