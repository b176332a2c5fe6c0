import { findArea, getAreaLabel, listPopularAreas, type AreaKind } from '@house-hunting/domain/gazetteer/areas';
import { suggestAreas } from '@house-hunting/domain/gazetteer/suggest-areas';
import type { LucideIcon } from 'lucide-react-native';
import GraduationCapIcon from 'lucide-react-native/icons/graduation-cap';
import MapIcon from 'lucide-react-native/icons/map';
import MapPinIcon from 'lucide-react-native/icons/map-pin';
import RouteIcon from 'lucide-react-native/icons/route';
import SearchIcon from 'lucide-react-native/icons/search';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Caption } from '../../../ui/text';
import { SuggestionRow } from './suggestion-row';

const AREA_ICONS: Partial<Record<AreaKind, LucideIcon>> = {
  county: MapIcon,
  road: RouteIcon,
  university: GraduationCapIcon,
};

interface AreaSuggestionsProps {
  areaText: string;
  onSelect(areaName: string): void;
}

/** Popular areas before anything is typed. Text that is not in the gazetteer can be searched as it is. */
export function AreaSuggestions({ areaText, onSelect }: AreaSuggestionsProps): ReactElement {
  const { t } = useTranslation();
  const areas = useMemo(() => (areaText ? suggestAreas(areaText) : listPopularAreas()), [areaText]);
  return (
    <>
      {areaText === '' && <Caption weight="bold">{t('browse.search.popularAreas')}</Caption>}
      {areas.map((area) => (
        <SuggestionRow
          key={area.name}
          icon={AREA_ICONS[area.kind] ?? MapPinIcon}
          title={getAreaLabel(area)}
          detail={area.kind === 'county' ? t('browse.search.wholeCounty') : area.county}
          typedText={areaText}
          onPress={() => onSelect(area.name)}
        />
      ))}
      {areaText !== '' && !findArea(areaText) && (
        <SuggestionRow
          icon={SearchIcon}
          title={t('browse.search.freeText', { areaText })}
          onPress={() => onSelect(areaText)}
        />
      )}
    </>
  );
}
