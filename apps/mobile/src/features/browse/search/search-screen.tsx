import { prepareAreaIndex, suggestAreas } from '@house-hunting/domain/gazetteer/suggest-areas';
import { parseSearchQuery } from '@house-hunting/domain/search/parse-search-query';
import { MAX_AREA_TEXT_LENGTH, type SearchFilters } from '@house-hunting/domain/search/search-schemas';
import ArrowLeftIcon from 'lucide-react-native/icons/arrow-left';
import GlobeIcon from 'lucide-react-native/icons/globe';
import LocateFixedIcon from 'lucide-react-native/icons/locate-fixed';
import RotateCcwClockIcon from 'lucide-react-native/icons/rotate-ccw-clock';
import SearchIcon from 'lucide-react-native/icons/search';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { getErrorMessage } from '../../../api/error-messages';
import { usePreference, useSetPreferences } from '../../../api/use-preferences';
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
import { formatAreaFilter, formatFilters, listFilterChips } from '../filter-labels';
import { isSameSearch, normalizeFilters, useSearchFilters } from '../use-search-filters';
import { useSortByDistance, useUserLocation } from '../use-user-location';
import { AreaSuggestions } from './area-suggestions';
import { combineFilters } from './combine-filters';
import { SuggestionRow } from './suggestion-row';

const MAX_RECENT_SEARCH_COUNT = 4;

export function SearchScreen({ navigation }: ScreenProps<'Search'>): ReactElement {
  const { t } = useTranslation();
  const [appliedFilters, applyFilters] = useSearchFilters();
  const recentSearches = usePreference('recentSearches');
  const setPreferences = useSetPreferences();
  const [text, setText] = useState('');
  const [removedChipIds, setRemovedChipIds] = useState<string[]>([]);
  const [isLocationDenied, setIsLocationDenied] = useState(false);
  const { permission } = useUserLocation();
  useEffect(prepareAreaIndex, []);

  const { areaText, ...typedFilters } = parseSearchQuery(text);
  const filters = combineFilters(appliedFilters, typedFilters, removedChipIds);
  const chips = listFilterChips(filters);

  function showResults(search: SearchFilters): void {
    applyFilters(search);
    if (search.area) {
      const otherSearches = recentSearches.filter((recentSearch) => !isSameSearch(recentSearch, search));
      setPreferences({
        recentSearches: [normalizeFilters(search), ...otherSearches].slice(0, MAX_RECENT_SEARCH_COUNT),
      });
    }
    navigation.goBack();
  }

  const selectArea = (area: string | undefined): void => showResults({ ...filters, area });
  const submitText = (): void => selectArea(areaText ? (suggestAreas(areaText)[0]?.name ?? areaText) : filters.area);
  const nearMeAction = useSortByDistance({
    onSorted: () => selectArea(undefined),
    onDenied: () => setIsLocationDenied(true),
  });
  const nearMeError = nearMeAction.error ? getErrorMessage(nearMeAction.error) : undefined;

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
            {chips.map(({ id, label }) => (
              <RemovableChip key={id} label={label} onRemove={() => setRemovedChipIds([...removedChipIds, id])} />
            ))}
          </Row>
        )}
        {areaText !== '' && <AreaSuggestions areaText={areaText} onSelect={selectArea} />}
        {areaText === '' && !isSameSearch(filters, appliedFilters) && (
          <SuggestionRow
            icon={SearchIcon}
            title={t('browse.showHomes')}
            detail={formatAreaFilter(filters.area)}
            isAccented
            onPress={submitText}
          />
        )}
        {permission !== 'denied' && (
          <SuggestionRow
            icon={LocateFixedIcon}
            title={t('browse.search.nearMe')}
            detail={nearMeAction.isRunning ? t('browse.findingLocation') : nearMeError}
            isAccented
            onPress={nearMeAction.runAction}
          />
        )}
        {filters.area !== undefined && (
          <SuggestionRow icon={GlobeIcon} title={t('browse.filters.allAreas')} onPress={() => selectArea(undefined)} />
        )}
        {text === '' && recentSearches.length > 0 && (
          <>
            <Caption weight="bold">{t('browse.search.recent')}</Caption>
            {recentSearches.map((search) => (
              <SuggestionRow
                key={JSON.stringify(search)}
                icon={RotateCcwClockIcon}
                title={formatAreaFilter(search.area)}
                detail={formatFilters(search)}
                onPress={() => showResults(search)}
              />
            ))}
          </>
        )}
        {areaText === '' && <AreaSuggestions areaText="" onSelect={selectArea} />}
      </FormBody>
      {isLocationDenied && <PermissionSheet kind="location" onClose={() => setIsLocationDenied(false)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({ header: { paddingHorizontal: SPACING.screen, paddingVertical: SPACING.sm } });
