import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { FilterSheet } from './filters/filter-sheet';
import { BrowseList } from './list/browse-list';
import { useSearchResults } from './list/use-search-results';
import { BrowseMap } from './map/browse-map';
import { useSearchFilters } from './use-search-filters';

export function BrowseScreen(): ReactElement {
  const [filters] = useSearchFilters();
  const results = useSearchResults(filters);
  const [isMapOpen, setIsMapOpen] = useState(false);
  const [isFilterSheetOpen, setIsFilterSheetOpen] = useState(false);
  const openFilters = (): void => setIsFilterSheetOpen(true);

  return (
    <>
      {/* The list stays mounted beneath the map, which keeps its scroll position. */}
      <View aria-hidden={isMapOpen} style={styles.list}>
        <BrowseList results={results} onOpenMap={() => setIsMapOpen(true)} onOpenFilters={openFilters} />
      </View>
      {isMapOpen && (
        <View style={StyleSheet.absoluteFill}>
          <BrowseMap results={results} onClose={() => setIsMapOpen(false)} onOpenFilters={openFilters} />
        </View>
      )}
      {isFilterSheetOpen && <FilterSheet onClose={() => setIsFilterSheetOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({ list: { flex: 1 } });
