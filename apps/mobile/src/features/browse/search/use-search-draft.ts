import { listExcludedAreas } from '@house-hunting/domain/extraction/extract-areas';
import {
  findTypedArea,
  parseSearchQuery,
  type ParsedSearchQuery,
} from '@house-hunting/domain/search/parse-search-query';
import type { SearchFilters } from '@house-hunting/domain/search/search-schemas';
import { useMemo, useState } from 'react';
import { addAreas } from '../edit-filters';
import { combineFilters } from './combine-filters';

interface SearchDraft {
  text: string;
  setText(text: string): void;
  query: ParsedSearchQuery;
  /** The words that areas are suggested for. */
  areaText: string;
  /** What the chips show: everything but `areaText`. */
  filters: SearchFilters;
  /** Replaces the chips and the text. The chips then no longer depend on the text, so a removed one can be typed again. */
  keepFilters(filters: SearchFilters, text: string): void;
  /** True while the areas are those of the previous search, which a chosen area replaces. */
  hasInheritedAreas: boolean;
}

/**
 * The search being composed. It opens as `appliedFilters`. Typing starts a new search, which inherits the areas
 * until it names one or rules it out, and no size, rent or amenity.
 */
export function useSearchDraft(appliedFilters: SearchFilters): SearchDraft {
  const [text, setText] = useState('');
  const [kept, setKept] = useState<{ filters: SearchFilters; hasInheritedAreas: boolean }>();
  const query = useMemo(() => parseSearchQuery(text), [text]);
  const { areaText, earlierAreas } = useMemo(() => findTypedArea(text), [text]);
  const excludedAreas = useMemo(() => listExcludedAreas(text), [text]);

  const { areas, workplace, maxRides } = appliedFilters;
  const baseFilters = kept?.filters ?? (text.trim() === '' ? appliedFilters : { areas, workplace, maxRides });
  const areAreasFromApplied = kept?.hasInheritedAreas ?? true;
  const namesArea = areaText !== '' || earlierAreas.length > 0 || query.isNearMe === true;
  const hasInheritedAreas = areAreasFromApplied && !namesArea;
  const baseAreas =
    areAreasFromApplied && namesArea ? undefined : baseFilters.areas?.filter((name) => !excludedAreas.includes(name));
  const filters = addAreas(combineFilters({ ...baseFilters, areas: baseAreas }, query), earlierAreas);

  function keepFilters(nextFilters: SearchFilters, nextText: string): void {
    setKept({ filters: nextFilters, hasInheritedAreas: hasInheritedAreas && nextFilters.areas === filters.areas });
    setText(nextText);
  }

  return { text, setText, query, areaText, filters, keepFilters, hasInheritedAreas };
}
