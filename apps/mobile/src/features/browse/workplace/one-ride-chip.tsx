import BusFrontIcon from 'lucide-react-native/icons/bus-front';
import FootprintsIcon from 'lucide-react-native/icons/footprints';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getOneRideLabel, hasRouteCoverage } from '../../../components/commute/commute-labels';
import { Chip } from '../../../ui/chip';
import { useSearchFilters } from '../use-search-filters';

export function OneRideChip(): ReactElement | null {
  useTranslation();
  const [filters, applyFilters] = useSearchFilters();
  const { workplace, maxRides } = filters;
  if (!workplace) return null;
  return (
    <Chip
      icon={hasRouteCoverage(workplace) ? BusFrontIcon : FootprintsIcon}
      label={getOneRideLabel(workplace)}
      isSelected={maxRides !== undefined}
      onPress={() => applyFilters({ ...filters, maxRides: maxRides ? undefined : 1 })}
    />
  );
}
