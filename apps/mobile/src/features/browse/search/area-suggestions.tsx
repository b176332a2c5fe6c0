import { getAreaLabel, listPopularAreas, type Area, type AreaKind } from '@house-hunting/domain/gazetteer/areas';
import type { LucideIcon } from 'lucide-react-native';
import GraduationCapIcon from 'lucide-react-native/icons/graduation-cap';
import MapIcon from 'lucide-react-native/icons/map';
import MapPinIcon from 'lucide-react-native/icons/map-pin';
import PlusIcon from 'lucide-react-native/icons/plus';
import RouteIcon from 'lucide-react-native/icons/route';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../ui/icon-button';
import { Column, Row } from '../../../ui/layout';
import { Caption } from '../../../ui/text';
import { SuggestionRow } from './suggestion-row';

const AREA_ICONS: Partial<Record<AreaKind, LucideIcon>> = {
  county: MapIcon,
  road: RouteIcon,
  university: GraduationCapIcon,
};

interface AreaListProps {
  /** These are not offered again. */
  selectedAreas: string[];
  onSelect(areaName: string): void;
  /** Gives each row a button that adds its area to the search without running it. */
  onAdd?(areaName: string): void;
}

export function AreaSuggestions({
  areas,
  typedText,
  selectedAreas,
  onSelect,
  onAdd,
}: AreaListProps & { areas: Area[]; typedText?: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      {areas
        .filter(({ name }) => !selectedAreas.includes(name))
        .map((area) => (
          <Row key={area.name} gap="sm">
            <Column fill>
              <SuggestionRow
                icon={AREA_ICONS[area.kind] ?? MapPinIcon}
                title={getAreaLabel(area)}
                detail={area.kind === 'county' ? t('browse.search.wholeCounty') : area.county}
                typedText={typedText}
                onPress={() => onSelect(area.name)}
              />
            </Column>
            {onAdd && (
              <IconButton
                icon={PlusIcon}
                label={t('browse.search.addArea', { area: area.name })}
                variant="plain"
                onPress={() => onAdd(area.name)}
              />
            )}
          </Row>
        ))}
    </>
  );
}

export function PopularAreas(props: AreaListProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Caption weight="bold">{t('browse.search.popularAreas')}</Caption>
      <AreaSuggestions areas={listPopularAreas()} {...props} />
    </>
  );
}
