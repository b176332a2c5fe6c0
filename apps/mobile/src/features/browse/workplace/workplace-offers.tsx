import { findArea, getAreaLabel } from '@house-hunting/domain/gazetteer/areas';
import type { Workplace } from '@house-hunting/domain/search/commute-schemas';
import type { SearchFilters } from '@house-hunting/domain/search/search-schemas';
import BriefcaseIcon from 'lucide-react-native/icons/briefcase';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatWorkplace } from '../../../components/commute/commute-labels';
import { useAppNavigation } from '../../../components/routes';
import { Button } from '../../../ui/button';
import { SuggestionRow } from '../search/suggestion-row';
import { useSearchFilters } from '../use-search-filters';
import { useWorkplaceSearch } from './use-workplace-search';

interface WorkplaceOffer {
  label: string;
  acceptOffer(): void;
}

/** A county is too large to be a workplace. */
function findAreaWorkplace(areaNames: string[]): Workplace | undefined {
  const area = areaNames.length === 1 ? findArea(areaNames[0] ?? '') : undefined;
  return area && area.kind !== 'county' ? { name: getAreaLabel(area), lat: area.lat, lng: area.lng } : undefined;
}

/** Offers a single area as the workplace, and otherwise the Workplace screen, which starts with `text`. */
function useWorkplaceOffer(filters: SearchFilters, areaNames: string[], text?: string): WorkplaceOffer {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { searchFromWorkplace } = useWorkplaceSearch(filters);
  const workplace = findAreaWorkplace(areaNames);
  if (!workplace?.name)
    return { label: t('commute.offer.title'), acceptOffer: () => navigation.navigate('Workplace', { filters, text }) };
  return {
    label: t('commute.offer.titleWithArea', { name: workplace.name }),
    acceptOffer: () => searchFromWorkplace(workplace),
  };
}

interface WorkplaceRowProps {
  filters: SearchFilters;
  /** The areas that the typed search names, and the words that may name one. */
  typedAreas: string[];
  areaText: string;
}

/** For the Search screen. */
export function WorkplaceRow({ filters, typedAreas, areaText }: WorkplaceRowProps): ReactElement {
  const { t } = useTranslation();
  const { label, acceptOffer } = useWorkplaceOffer(filters, typedAreas, areaText);
  const currentWorkplace = areaText === '' && typedAreas.length === 0 ? filters.workplace : undefined;
  return (
    <SuggestionRow
      icon={BriefcaseIcon}
      title={currentWorkplace ? formatWorkplace(currentWorkplace) : label}
      detail={currentWorkplace ? t('commute.offer.change') : t('commute.offer.detail')}
      isAccented
      onPress={acceptOffer}
    />
  );
}

/** For an empty result. With a workplace already set, it offers to drop `maxRides` instead. */
export function WorkplaceButton(): ReactElement | null {
  const { t } = useTranslation();
  const [filters, applyFilters] = useSearchFilters();
  const { label, acceptOffer } = useWorkplaceOffer(filters, filters.areas ?? []);

  if (!filters.workplace)
    return <Button label={label} icon={BriefcaseIcon} variant="secondary" onPress={acceptOffer} />;
  if (!filters.maxRides) return null;
  return (
    <Button
      label={t('commute.showLongerCommutes')}
      variant="secondary"
      onPress={() => applyFilters({ ...filters, maxRides: undefined })}
    />
  );
}
