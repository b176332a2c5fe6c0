import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWorkplace } from '../../../api/commute-queries';
import { getErrorMessage } from '../../../api/error-messages';
import { BROWSE_SORTS, type BrowseSort } from '../../../api/storage/preferences';
import { useSetPreferences } from '../../../api/use-preferences';
import { PermissionSheet } from '../../../components/permission-sheet';
import { Field } from '../../../ui/field';
import { RadioGroup } from '../../../ui/selection-controls';
import { Sheet } from '../../../ui/sheet';
import { getSortLabel } from '../filter-labels';
import { useSortByDistance, useUserLocation } from '../use-user-location';

export function SortSheet({ sort, onClose }: { sort: BrowseSort; onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const setPreferences = useSetPreferences();
  const { permission } = useUserLocation();
  const [wasDenied, setWasDenied] = useState(false);
  const sortByDistance = useSortByDistance({ onSorted: onClose, onDenied: () => setWasDenied(true) });
  const workplace = useWorkplace();
  const sorts = BROWSE_SORTS.filter((value) => value !== 'nearest' || permission !== 'denied').filter(
    (value) => value !== 'workplace' || workplace,
  );

  function selectSort(selectedSort: BrowseSort): void {
    if (selectedSort === 'nearest') {
      sortByDistance.runAction();
      return;
    }
    setPreferences({ sort: selectedSort });
    onClose();
  }

  if (wasDenied) return <PermissionSheet kind="location" onClose={onClose} />;
  return (
    <Sheet title={t('browse.sort.title')} onClose={onClose}>
      <Field
        hint={sortByDistance.isRunning ? t('browse.findingLocation') : undefined}
        error={sortByDistance.error ? getErrorMessage(sortByDistance.error) : undefined}
      >
        <RadioGroup
          choices={sorts.map((value) => ({ value, label: getSortLabel(value) }))}
          selectedValue={sort}
          onSelect={selectSort}
        />
      </Field>
    </Sheet>
  );
}
