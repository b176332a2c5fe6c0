import { LISTING_STATUSES } from '@house-hunting/domain/listings/listing-enums';
import type { OwnListingQuery } from '@house-hunting/domain/listings/own-listing-schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getListingStatusBadge } from '../../components/listing/listing-labels';
import { Chip, ChipBar } from '../../ui/chip';
import { SearchField } from '../../ui/search-field';
import { SPACING } from '../../ui/tokens';

interface FilterBarProps {
  searchText: string;
  status: OwnListingQuery['status'];
  hasDueListings: boolean;
  onChangeSearchText(searchText: string): void;
  onChangeStatus(status: OwnListingQuery['status']): void;
}

export function FilterBar({
  searchText,
  status,
  hasDueListings,
  onChangeSearchText,
  onChangeStatus,
}: FilterBarProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <View style={styles.search}>
        <SearchField
          label={t('myListings.search.label')}
          placeholder={t('myListings.search.placeholder')}
          maxLength={80}
          value={searchText}
          onChangeText={onChangeSearchText}
        />
      </View>
      <ChipBar>
        <Chip
          label={t('myListings.search.all')}
          isSelected={status === undefined}
          onPress={() => onChangeStatus(undefined)}
        />
        {(hasDueListings || status === 'vacancy_due') && (
          <Chip
            label={t('myListings.search.vacancyDue')}
            isSelected={status === 'vacancy_due'}
            onPress={() => onChangeStatus('vacancy_due')}
          />
        )}
        {LISTING_STATUSES.map((value) => (
          <Chip
            key={value}
            label={getListingStatusBadge(value).label}
            isSelected={status === value}
            onPress={() => onChangeStatus(value)}
          />
        ))}
      </ChipBar>
    </>
  );
}

const styles = StyleSheet.create({ search: { paddingHorizontal: SPACING.screen, paddingVertical: SPACING.xs } });
