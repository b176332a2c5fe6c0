import { normalizeSearchFilters } from '@house-hunting/domain/search/normalize-search-filters';
import type { Workplace } from '@house-hunting/domain/search/commute-schemas';
import type { SearchFilters } from '@house-hunting/domain/search/search-schemas';
import { useSetPreferences } from '../../../api/use-preferences';
import { useAppNavigation } from '../../../components/routes';

interface WorkplaceSearch {
  /** Drops the areas, because the workplace decides which estates to consider. */
  searchFromWorkplace(workplace: Workplace): void;
  removeWorkplace(): void;
}

/** Both functions apply `filters` and return to Browse. */
export function useWorkplaceSearch(filters: SearchFilters): WorkplaceSearch {
  const navigation = useAppNavigation();
  const setPreferences = useSetPreferences();

  function showResults(search: SearchFilters): void {
    setPreferences({ filters: normalizeSearchFilters(search), unmatchedText: undefined });
    navigation.navigate('Tabs', { screen: 'Browse' }, { pop: true });
  }

  return {
    searchFromWorkplace(workplace) {
      setPreferences({ sort: 'workplace' });
      showResults({ ...filters, areas: [], workplace });
    },
    removeWorkplace: () => showResults({ ...filters, workplace: undefined }),
  };
}
