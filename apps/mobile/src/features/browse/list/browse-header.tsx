import { BEDROOM_FILTERS, type BedroomFilter } from '@house-hunting/domain/search/search-schemas';
import BellIcon from 'lucide-react-native/icons/bell';
import BriefcaseIcon from 'lucide-react-native/icons/briefcase';
import HeartIcon from 'lucide-react-native/icons/heart';
import SlidersHorizontalIcon from 'lucide-react-native/icons/sliders-horizontal';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useUnreadNotificationCount } from '../../../api/notification-queries';
import { formatWorkplace } from '../../../components/commute/commute-labels';
import { joinParts } from '../../../components/join-parts';
import { useAppNavigation } from '../../../components/routes';
import { Chip, ChipBar, RemovableChip } from '../../../ui/chip';
import { IconButton } from '../../../ui/icon-button';
import { Row } from '../../../ui/layout';
import { SPACING } from '../../../ui/tokens';
import { toggleBedrooms } from '../edit-filters';
import { formatAreaSummary, formatRentRange, getBedroomFilterLabel, listFilterChips } from '../filter-labels';
import { SearchPill } from '../search-pill';
import { useSearchFilters } from '../use-search-filters';
import { OneRideChip } from '../workplace/one-ride-chip';

function NotificationsButton(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const unreadCount = useUnreadNotificationCount();
  return (
    <IconButton
      icon={BellIcon}
      label={unreadCount > 0 ? t('browse.list.unreadNotifications', { unreadCount }) : t('browse.list.notifications')}
      hasDot={unreadCount > 0}
      onPress={() => navigation.navigate('Notifications')}
    />
  );
}

export function BrowseHeader({ onOpenFilters }: { onOpenFilters(): void }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [filters, setFilters] = useSearchFilters();
  const { bedrooms = [], workplace } = filters;
  const filterCount = listFilterChips(filters).length;

  function renderBedroomChip(beds: BedroomFilter): ReactElement {
    return (
      <Chip
        key={beds}
        label={getBedroomFilterLabel(beds)}
        isSelected={bedrooms.includes(beds)}
        onPress={() => setFilters(toggleBedrooms(filters, beds))}
      />
    );
  }

  return (
    <View>
      <Row gap="sm" style={styles.searchRow}>
        {workplace ? (
          <SearchPill
            icon={BriefcaseIcon}
            text={formatWorkplace(workplace)}
            detail={joinParts([formatAreaSummary(filters), formatRentRange(filters)])}
          />
        ) : (
          <SearchPill text={formatAreaSummary(filters)} />
        )}
        <IconButton
          icon={HeartIcon}
          label={t('browse.saved.title')}
          onPress={() => navigation.navigate('SavedListings')}
        />
        <NotificationsButton />
      </Row>
      {/* Active filters come first. The key scrolls back to them when the bedroom filter changes. */}
      <ChipBar key={bedrooms.join()}>
        <Chip
          icon={SlidersHorizontalIcon}
          label={filterCount > 0 ? t('browse.filters.titleWithCount', { filterCount }) : t('browse.filters.title')}
          onPress={onOpenFilters}
        />
        <OneRideChip />
        {bedrooms.map(renderBedroomChip)}
        {listFilterChips({ ...filters, bedrooms: undefined }).map(({ id, label, removeFilter }) => (
          <RemovableChip key={id} label={label} onRemove={() => setFilters(removeFilter(filters))} />
        ))}
        {BEDROOM_FILTERS.filter((beds) => !bedrooms.includes(beds)).map(renderBedroomChip)}
      </ChipBar>
    </View>
  );
}

const styles = StyleSheet.create({
  searchRow: { paddingHorizontal: SPACING.screen, paddingTop: SPACING.sm, paddingBottom: 6 },
});
