import { normalizeSearchFilters } from '@house-hunting/domain/search/normalize-search-filters';
import type { SearchFilters } from '@house-hunting/domain/search/search-schemas';
import RotateCcwClockIcon from 'lucide-react-native/icons/rotate-ccw-clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePreference, useSetPreferences } from '../../../api/use-preferences';
import { Caption } from '../../../ui/text';
import { formatAreas, formatFilters } from '../filter-labels';
import { getSearchKey, isSameSearch } from '../use-search-filters';
import { SuggestionRow } from './suggestion-row';

const MAX_RECENT_SEARCH_COUNT = 4;

/** Returns a function that records a search, without its workplace, unless it has no area. */
export function useAddRecentSearch(): (filters: SearchFilters) => void {
  const recentSearches = usePreference('recentSearches');
  const setPreferences = useSetPreferences();
  return (filters) => {
    const search = normalizeSearchFilters({ ...filters, workplace: undefined });
    if (!search.areas) return;
    const otherSearches = recentSearches.filter((recentSearch) => !isSameSearch(recentSearch, search));
    setPreferences({ recentSearches: [search, ...otherSearches].slice(0, MAX_RECENT_SEARCH_COUNT) });
  };
}

export function RecentSearches({ onSelect }: { onSelect(filters: SearchFilters): void }): ReactElement | null {
  const { t } = useTranslation();
  const recentSearches = usePreference('recentSearches');
  if (recentSearches.length === 0) return null;
  return (
    <>
      <Caption weight="bold">{t('browse.search.recent')}</Caption>
      {recentSearches.map((search) => (
        <SuggestionRow
          key={getSearchKey(search)}
          icon={RotateCcwClockIcon}
          title={formatAreas(search)}
          detail={formatFilters(search)}
          onPress={() => onSelect(search)}
        />
      ))}
    </>
  );
}
