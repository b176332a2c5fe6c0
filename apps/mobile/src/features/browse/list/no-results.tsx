import { findArea, listPopularAreas } from '@house-hunting/domain/gazetteer/areas';
import { suggestAreas } from '@house-hunting/domain/gazetteer/suggest-areas';
import type { SearchFilters } from '@house-hunting/domain/search/search-schemas';
import ChevronRightIcon from 'lucide-react-native/icons/chevron-right';
import HouseIcon from 'lucide-react-native/icons/house';
import MapPinIcon from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useApiQuery } from '../../../api/use-api-query';
import { joinParts } from '../../../components/join-parts';
import { formatDistance } from '../../../components/listing/listing-labels';
import { Button } from '../../../ui/button';
import { Card } from '../../../ui/card';
import { EmptyState } from '../../../ui/empty-state';
import { Row } from '../../../ui/layout';
import { Skeleton, SkeletonBlock } from '../../../ui/skeleton';
import { Caption, Text } from '../../../ui/text';
import { useColors } from '../../../ui/theme';
import { MIN_TOUCH_SIZE, SPACING } from '../../../ui/tokens';
import { Touchable } from '../../../ui/touchable';
import { keepLocationFilters } from '../edit-filters';
import { formatAreaName, formatListingCount, formatRentRange, listFilterChips } from '../filter-labels';
import { useSearchFilters } from '../use-search-filters';
import { WorkplaceButton } from '../workplace/workplace-offers';
import { CreateAlertButton } from './create-alert-button';
import { NearestRent } from './nearest-rent';

interface AreaOption {
  name: string;
  detail: string;
}

function AreaOptionList({ title, options }: { title: string; options: AreaOption[] }): ReactElement | null {
  const colors = useColors();
  const [filters, setFilters] = useSearchFilters();
  if (options.length === 0) return null;

  return (
    <Card gap="xs" style={styles.card}>
      <Caption weight="bold">{title}</Caption>
      {options.map(({ name, detail }) => (
        <Touchable key={name} onPress={() => setFilters({ ...filters, areas: [name] })} style={styles.option}>
          <MapPinIcon size={22} color={colors.text} />
          <Row fill justify="space-between" wrap style={styles.optionText}>
            <Text weight="semibold">{formatAreaName(name)}</Text>
            <Caption>{detail}</Caption>
          </Row>
          <ChevronRightIcon size={18} color={colors.textSecondary} />
        </Touchable>
      ))}
    </Card>
  );
}

function NearbyAreas({ filters }: { filters: SearchFilters }): ReactElement | null {
  const { t } = useTranslation();
  const { data, error } = useApiQuery(['nearbyAreas', filters], (apiClient) => apiClient.listNearbyAreas(filters));
  if (!data)
    return error ? null : (
      <Skeleton>
        <SkeletonBlock height={180} />
      </Skeleton>
    );

  const options = data.areas.map(({ name, listingCount, distanceKm }) => ({
    name,
    detail: joinParts([formatListingCount(listingCount), formatDistance(distanceKm)]),
  }));
  return (
    <AreaOptionList title={joinParts([t('browse.noResults.nearby'), formatRentRange(filters)])} options={options} />
  );
}

function AlternativeAreas({ areaText }: { areaText: string }): ReactElement {
  const { t } = useTranslation();
  const suggestions = suggestAreas(areaText);
  const areas = suggestions.length > 0 ? suggestions : listPopularAreas();
  return (
    <AreaOptionList
      title={t('browse.noResults.unknownArea', { areaText })}
      options={areas.slice(0, 3).map(({ name, county }) => ({ name, detail: county }))}
    />
  );
}

/** An empty result always offers a next step. */
export function NoResults(): ReactElement {
  const { t } = useTranslation();
  const [filters, setFilters] = useSearchFilters();
  const { areas = [] } = filters;
  const [firstArea] = areas;
  return (
    <EmptyState icon={HouseIcon} title={t('browse.noResults.title')} message={t('browse.noResults.message')}>
      {firstArea !== undefined &&
        (areas.some((name) => findArea(name)) ? (
          <NearbyAreas filters={filters} />
        ) : (
          <AlternativeAreas areaText={firstArea} />
        ))}
      <NearestRent />
      <WorkplaceButton />
      <CreateAlertButton />
      {listFilterChips(filters).length > 0 && (
        <Button
          label={t('browse.noResults.clearFilters')}
          variant="plain"
          onPress={() => setFilters(keepLocationFilters(filters))}
        />
      )}
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: SPACING.xs, marginBottom: SPACING.sm },
  option: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, minHeight: MIN_TOUCH_SIZE },
  optionText: { columnGap: SPACING.sm },
});
