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

interface AreaCondition {
  isInArea: SearchPredicate;
  /** Each follows from `isInArea`, and lets one type of index find its rows. */
  indexConditions?: Record<IndexType, SearchPredicate>;
  /** The GiST index has no key for an area's name. */
  isByName?: boolean;
}

export interface SubsetPredicate {
  predicate: SearchPredicate;
  isByName: boolean;
}

/** A B-tree can skip entries by bedrooms and rent. Only GiST can return them in order of distance. */
export type IndexType = 'btree' | 'gist';

export interface SearchConditions {
  areaConditions: AreaCondition[];
  /** Every other condition. */
  filterCondition: SearchPredicate;
}

/** The operand is a query parameter for a search, and a column for an alert. */
const CRITERION_CONDITIONS: [CriterionName, (operand: unknown) => SearchPredicate][] = [
  ['minRentKes', (operand) => sql`listings.rent_kes >= ${operand}`],
  ['maxRentKes', (operand) => sql`listings.rent_kes <= ${operand}`],
  ['bedrooms', (operand) => sql`listings.bedrooms = ${operand}`],
  ['minBedrooms', (operand) => sql`listings.bedrooms >= ${operand}`],
  ['bedroomCounts', (operand) => sql`listings.bedrooms = ANY(${operand})`],
  ['amenities', (operand) => sql`listings.amenities @> ${operand}`],
  ['minWaterDaysPerWeek', (operand) => sql`listings.water_days_per_week >= ${operand}`],
  ['toilet', (operand) => sql`listings.toilet = ${operand}`],
  ['furnishings', (operand) => sql`listings.furnishing = ANY(${operand})`],
];

/** A listing is in the searched areas if one of these is true. Each has an index of its own. */
function listAreaConditions(criteria: AreaCriteria, smallAreas: Area[]): AreaCondition[] {
  const { counties, areaCircles, areaCounties, areaKeys, areaPatterns } = criteria;
  return [
    ...counties.map((county) => ({ isInArea: sql<boolean>`listings.county = ${county}` })),
    ...smallAreas.map((area, index) => ({
      // Unlike the operator `<@`, the function selects no index.
      isInArea: sql<boolean>`pt_contained_circle(listings.public_point, ${areaCircles[index]}::circle)`,
      indexConditions: {
        btree: sql<boolean>`listings.public_cell = ANY(${listAreaCells(area)})`,
        gist: sql<boolean>`listings.public_point <@ ${areaCircles[index]}::circle`,
      },
    })),
    ...areaKeys.map((key, index) => ({
      isInArea: sql<boolean>`listings.county = ${areaCounties[index]} AND listings.area_key = ${key}`,
      isByName: true,
    })),
    ...areaPatterns.map((pattern) => ({ isInArea: sql<boolean>`listings.area_name ILIKE ${pattern}`, isByName: true })),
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

/** A guest has no `viewerId`. */
export function createSearchConditions(
  filters: MatchFilters,
  viewerId: string | undefined,
  now: Date,
): SearchConditions {
  const criteria = toSearchCriteria(filters);
  const conditions = CRITERION_CONDITIONS.filter(([name]) => criteria[name] !== undefined).map(
    ([name, createCondition]) => createCondition(criteria[name]),
  );
  if (filters.bounds) conditions.push(sql`listings.public_point <@ ${toBox(filters.bounds)}::box`);
  conditions.push(isBookable(now));
  if (viewerId !== undefined) conditions.push(isOwnerNotBlockedBy(viewerId));
  if (filters.workplace && filters.maxRides) conditions.push(createOneRidePredicate(filters.workplace));

  const smallAreas = listSmallAreas(normalizeSearchFilters(filters).areas ?? []);
  return { areaConditions: listAreaConditions(criteria, smallAreas), filterCondition: joinConditions(conditions) };
}

/** A search finds a `listings` row if one of these predicates is true for it. At most one is. */
export function listSearchPredicates(
  { areaConditions, filterCondition }: SearchConditions,
  indexType: IndexType,
): SubsetPredicate[] {
  if (areaConditions.length === 0) return [{ predicate: filterCondition, isByName: false }];
  return areaConditions.map(({ isInArea, indexConditions, isByName = false }, index) => {
    const exclusions = areaConditions.slice(0, index).map((earlier) => sql`(${earlier.isInArea}) IS NOT TRUE`);
    const conditions = [isInArea, ...exclusions, filterCondition];
    if (indexConditions) conditions.unshift(indexConditions[indexType]);
    return { predicate: joinConditions(conditions), isByName };
  });
}

/** True where one of `listSearchPredicates` is. It suits a single scan that has no use for an area's index. */
export function createSearchPredicate({ areaConditions, filterCondition }: SearchConditions): SearchPredicate {
  if (areaConditions.length === 0) return filterCondition;
  const areaTests = areaConditions.map(({ isInArea }) => isInArea);
  return sql`(${sql.join(areaTests, sql` OR `)}) AND ${filterCondition}`;
}

/** The same conditions between a `listings` row and a `search_alerts` row, apart from `maxRides`. */
export function createAlertPredicate(now: Date): SearchPredicate {
  const getColumn = (name: string): RawBuilder<string> => sql.ref(`searchAlerts.${name}`);
  const conditions = CRITERION_CONDITIONS.map(
    ([name, createCondition]) => sql`(${getColumn(name)} IS NULL OR ${createCondition(getColumn(name))})`,
  );
  return joinConditions([...conditions, IS_IN_ALERT_AREAS, isBookable(now), isOwnerNotBlockedBy(getColumn('userId'))]);
}
