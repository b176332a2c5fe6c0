import { getAreaLabel } from '@house-hunting/domain/gazetteer/areas';
import { suggestAreas } from '@house-hunting/domain/gazetteer/suggest-areas';
import type { Workplace, WorkplaceSuggestion } from '@house-hunting/domain/search/commute-schemas';
import BusFrontIcon from 'lucide-react-native/icons/bus-front';
import MapPinIcon from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDebounce } from 'use-debounce';
import { useApiQuery } from '../../../api/use-api-query';
import { Skeleton, SkeletonBlock } from '../../../ui/skeleton';
import { Caption } from '../../../ui/text';
import { MIN_TOUCH_SIZE } from '../../../ui/tokens';
import { SuggestionRow } from '../search/suggestion-row';

const SEARCH_DEBOUNCE_MS = 300;

/** The phone has the gazetteer, but only the server has the stages. */
function suggestOfflineWorkplaces(text: string): WorkplaceSuggestion[] {
  return suggestAreas(text)
    .filter((area) => area.kind !== 'county')
    .map((area) => ({ name: getAreaLabel(area), kind: 'area', regionName: area.county, lat: area.lat, lng: area.lng }));
}

export function WorkplaceSuggestions({
  typedText,
  onSelect,
}: {
  typedText: string;
  onSelect(workplace: Workplace): void;
}): ReactElement {
  const { t } = useTranslation();
  const [text] = useDebounce(typedText, SEARCH_DEBOUNCE_MS);
  const { data, error } = useApiQuery(
    ['workplaces', text],
    async (apiClient) => ({ ...(await apiClient.suggestWorkplaces(text)), text }),
    { keepPreviousData: true },
  );
  const suggestions = error ? suggestOfflineWorkplaces(text) : data?.workplaces;
  if (!suggestions)
    return (
      <Skeleton>
        <SkeletonBlock height={MIN_TOUCH_SIZE} />
      </Skeleton>
    );

  return (
    <>
      {Boolean(error) && <Caption>{t('commute.workplace.areasOnly')}</Caption>}
      {!error && data?.workplaces.length === 0 && (
        <Caption>{t('commute.workplace.noMatch', { text: data.text })}</Caption>
      )}
      {suggestions.map(({ name, kind, regionName, lat, lng }) => (
        <SuggestionRow
          key={`${kind}:${name}:${lat},${lng}`}
          icon={kind === 'stage' ? BusFrontIcon : MapPinIcon}
          title={name}
          detail={kind === 'stage' ? t('commute.workplace.stage', { regionName }) : regionName}
          typedText={typedText}
          onPress={() => onSelect({ name, lat, lng })}
        />
      ))}
    </>
  );
}
