import { prepareAreaIndex, suggestAreas } from '@house-hunting/domain/gazetteer/suggest-areas';
import { MAX_AREA_COUNT, MAX_AREA_TEXT_LENGTH, type SearchFilters } from '@house-hunting/domain/search/search-schemas';
import ArrowLeftIcon from 'lucide-react-native/icons/arrow-left';
import GlobeIcon from 'lucide-react-native/icons/globe';
import LocateFixedIcon from 'lucide-react-native/icons/locate-fixed';
import SearchIcon from 'lucide-react-native/icons/search';
import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { getErrorMessage } from '../../../api/error-messages';
import { PermissionSheet } from '../../../components/permission-sheet';
import type { ScreenProps } from '../../../components/routes';
import { Screen } from '../../../components/screen/screen';
import { FormBody } from '../../../components/screen/screen-body';
import { RemovableChip } from '../../../ui/chip';
import { IconButton } from '../../../ui/icon-button';
import { Column, Row } from '../../../ui/layout';
import { SearchField } from '../../../ui/search-field';
import { Caption } from '../../../ui/text';
import { SPACING } from '../../../ui/tokens';
import { addAreas } from '../edit-filters';
import { formatAreas, listAreaChips, listFilterChips } from '../filter-labels';
import { isSameSearch, useSearchFilters } from '../use-search-filters';
import { useSortByDistance, useUserLocation } from '../use-user-location';
import { WorkplaceRow } from '../workplace/workplace-offers';
import { AreaSuggestions, PopularAreas } from './area-suggestions';
import { RecentSearches, useAddRecentSearch } from './recent-searches';
import { SuggestionRow } from './suggestion-row';
import { useSearchDraft } from './use-search-draft';

/** Almost every `areaName` contains a shorter text. */
const MIN_AREA_TEXT_LENGTH = 3;

export function SearchScreen({ navigation }: ScreenProps<'Search'>): ReactElement {
  const { t } = useTranslation();
  const [appliedFilters, applyFilters] = useSearchFilters();
  const addRecentSearch = useAddRecentSearch();
  const { text, setText, query, areaText, filters, keepFilters, hasInheritedAreas } = useSearchDraft(appliedFilters);
  const suggestions = useMemo(() => suggestAreas(areaText), [areaText]);
  const [isLocationDenied, setIsLocationDenied] = useState(false);
  const { permission } = useUserLocation();
  useEffect(prepareAreaIndex, []);

  const chips = [...listAreaChips(filters), ...listFilterChips(filters)];
  const areaCount = filters.areas?.length ?? 0;
  const typedSearch = addAreas(filters, query.areas);
  const isFreeText = typedSearch.areas?.length === 0 && query.unmatchedText.length >= MIN_AREA_TEXT_LENGTH;

  function showResults(search: SearchFilters, unmatchedText?: string): void {
    applyFilters(search, unmatchedText);
    navigation.goBack();
  }

  function showAndRecordResults(search: SearchFilters, unmatchedText?: string): void {
    addRecentSearch(search);
    showResults(search, unmatchedText);
  }

  const nearMeAction = useSortByDistance({
    onSorted: () => showResults({ ...filters, areas: query.isNearMe ? query.areas : undefined }, query.unmatchedText),
    onDenied: () => setIsLocationDenied(true),
  });

  function submitText(): void {
    if (query.isNearMe) nearMeAction.runAction();
    else if (isFreeText) showResults({ ...filters, areas: [query.unmatchedText] }, query.unmatchedText);
    else showAndRecordResults(typedSearch, query.unmatchedText);
  }

  const areaListProps = {
    selectedAreas: hasInheritedAreas ? [] : (filters.areas ?? []),
    onSelect: (name: string) =>
      showAndRecordResults(addAreas(hasInheritedAreas ? { ...filters, areas: [] } : filters, [name])),
    onAdd: areaCount < MAX_AREA_COUNT ? (name: string) => keepFilters(addAreas(filters, [name]), '') : undefined,
  };
  const hasAreaRoom = hasInheritedAreas || areaCount < MAX_AREA_COUNT;
  const isFirstSuggestion = query.areas.length === 1 && query.areas[0] === suggestions[0]?.name && areaCount === 0;
  const hasChanges = text !== '' || !isSameSearch(filters, appliedFilters);
  const nearMeError = nearMeAction.error ? getErrorMessage(nearMeAction.error) : undefined;
  const nearMeRow = (permission !== 'denied' || query.isNearMe) && (
    <SuggestionRow
      icon={LocateFixedIcon}
      title={t('browse.search.nearMe')}
      detail={nearMeAction.isRunning ? t('browse.findingLocation') : nearMeError}
      isAccented
      onPress={nearMeAction.runAction}
    />
  );

  return (
    <Screen>
      <Row gap="sm" style={styles.header}>
        <IconButton icon={ArrowLeftIcon} label={t('common.goBack')} onPress={navigation.goBack} />
        <Column fill>
          <SearchField
            label={t('browse.search.label')}
            placeholder={t('browse.search.placeholder')}
            autoFocus
            maxLength={MAX_AREA_TEXT_LENGTH}
            value={text}
            onChangeText={setText}
            onSubmitEditing={submitText}
          />
        </Column>
      </Row>
      <FormBody>
        {chips.length > 0 && (
          <Row gap="sm" wrap>
            {chips.map(({ id, label, removeFilter }) => (
              <RemovableChip key={id} label={label} onRemove={() => keepFilters(removeFilter(filters), areaText)} />
            ))}
          </Row>
        )}
        {!hasAreaRoom && <Caption>{t('browse.filters.areaLimit', { maxCount: MAX_AREA_COUNT })}</Caption>}
        {query.isNearMe && nearMeRow}
        {hasChanges && !query.isNearMe && !isFreeText && !isFirstSuggestion && (
          <SuggestionRow
            icon={SearchIcon}
            title={t('browse.showHomes')}
            detail={formatAreas(typedSearch)}
            isAccented
            onPress={submitText}
          />
        )}
        {hasAreaRoom && <AreaSuggestions areas={suggestions} typedText={areaText} {...areaListProps} />}
        {isFreeText && !query.isNearMe && (
          <SuggestionRow
            icon={SearchIcon}
            title={t('browse.search.freeText', { areaText: query.unmatchedText })}
            onPress={submitText}
          />
        )}
        <WorkplaceRow filters={filters} typedAreas={query.areas} areaText={areaText} />
        {!query.isNearMe && nearMeRow}
        {areaCount > 0 && (
          <SuggestionRow
            icon={GlobeIcon}
            title={t('browse.filters.allAreas')}
            onPress={() => showResults({ ...filters, areas: undefined })}
          />
        )}
        {!hasChanges && <RecentSearches onSelect={showAndRecordResults} />}
        {areaText === '' && hasAreaRoom && <PopularAreas {...areaListProps} />}
      </FormBody>
      {isLocationDenied && <PermissionSheet kind="location" onClose={() => setIsLocationDenied(false)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({ header: { paddingHorizontal: SPACING.screen, paddingVertical: SPACING.sm } });
