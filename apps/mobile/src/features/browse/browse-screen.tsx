import { useState, type ReactElement } from 'react';
import { FilterSheet } from './filters/filter-sheet';
import { BrowseList } from './list/browse-list';
import { BrowseMap } from './map/browse-map';

export function BrowseScreen(): ReactElement {
  const [isMapOpen, setIsMapOpen] = useState(false);
  const [isFilterSheetOpen, setIsFilterSheetOpen] = useState(false);
  const openFilters = (): void => setIsFilterSheetOpen(true);

  return (
    <>
      {isMapOpen ? (
        <BrowseMap onClose={() => setIsMapOpen(false)} onOpenFilters={openFilters} />
      ) : (
        <BrowseList onOpenMap={() => setIsMapOpen(true)} onOpenFilters={openFilters} />
      )}
      {isFilterSheetOpen && <FilterSheet onClose={() => setIsFilterSheetOpen(false)} />}
    </>
  );
}
