import { formatKes } from '@house-hunting/domain/money/kes';
import TagIcon from 'lucide-react-native/icons/tag';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '../../../api/use-api-query';
import { Notice } from '../../../ui/notice';
import { TextLink } from '../../../ui/text-link';
import { useSearchFilters } from '../use-search-filters';

/** Names the rent nearest to a range that has no home, and widens the range to it. */
export function NearestRent(): ReactElement | null {
  const { t } = useTranslation();
  const [filters, applyFilters] = useSearchFilters();
  const { areas, min, max } = filters;
  const { data } = useApiQuery((min ?? max) === undefined ? null : ['nearestRent', filters], (apiClient) =>
    apiClient.getNearestRent(filters),
  );
  if (!data || data.rentKes === null) return null;

  const { rentKes, isOutsideAreas } = data;
  const widerFilters = {
    ...filters,
    areas: isOutsideAreas ? undefined : areas,
    min: min === undefined ? undefined : Math.min(min, rentKes),
    max: max === undefined ? undefined : Math.max(max, rentKes),
  };
  return (
    <Notice
      tone="primary"
      icon={TagIcon}
      title={t(isOutsideAreas ? 'browse.noResults.nearestRentElsewhere' : 'browse.noResults.nearestRent', {
        amount: formatKes(rentKes),
      })}
    >
      <TextLink
        label={t('browse.noResults.showNearestRent')}
        variant="caption"
        color="text"
        onPress={() => applyFilters(widerFilters)}
      />
    </Notice>
  );
}
