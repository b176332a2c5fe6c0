import { suggestAreas } from '@house-hunting/domain/gazetteer/suggest-areas';
import { MAX_AREA_COUNT, MAX_AREA_TEXT_LENGTH, type SearchFilters } from '@house-hunting/domain/search/search-schemas';
import PlusIcon from 'lucide-react-native/icons/plus';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, RemovableChip } from '../../../ui/chip';
import { Row, Section } from '../../../ui/layout';
import { SearchField } from '../../../ui/search-field';
import { Caption } from '../../../ui/text';
import { addAreas } from '../edit-filters';
import { listAreaChips } from '../filter-labels';
import { AreaSuggestions } from '../search/area-suggestions';

/** More would be covered by the keyboard. */
const MAX_SUGGESTION_COUNT = 3;

function AreaPicker({
  selectedAreas,
  onSelect,
}: {
  selectedAreas: string[];
  onSelect(areaName: string): void;
}): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const suggestions = useMemo(() => suggestAreas(text), [text]);
  const areas = suggestions.filter(({ name }) => !selectedAreas.includes(name)).slice(0, MAX_SUGGESTION_COUNT);
  return (
    <>
      <SearchField
        label={t('browse.filters.addArea')}
        placeholder={t('browse.search.pillPlaceholder')}
        autoFocus
        maxLength={MAX_AREA_TEXT_LENGTH}
        value={text}
        onChangeText={setText}
        onSubmitEditing={() => areas[0] && onSelect(areas[0].name)}
      />
      <AreaSuggestions areas={areas} typedText={text} selectedAreas={selectedAreas} onSelect={onSelect} />
      {text.trim() !== '' && suggestions.length === 0 && <Caption>{t('browse.filters.noArea')}</Caption>}
    </>
  );
}

export function AreaFilter({
  filters,
  onChange,
}: {
  filters: SearchFilters;
  onChange(filters: SearchFilters): void;
}): ReactElement {
  const { t } = useTranslation();
  const [isAdding, setIsAdding] = useState(false);
  const { areas = [] } = filters;
  const isFull = areas.length >= MAX_AREA_COUNT;

  function addArea(areaName: string): void {
    onChange(addAreas(filters, [areaName]));
    setIsAdding(false);
  }

  return (
    <Section title={t('browse.filters.areas')}>
      {(areas.length > 0 || !isAdding) && (
        <Row gap="sm" wrap>
          {listAreaChips(filters).map(({ id, label, removeFilter }) => (
            <RemovableChip key={id} label={label} onRemove={() => onChange(removeFilter(filters))} />
          ))}
          {!isFull && !isAdding && (
            <Chip icon={PlusIcon} label={t('browse.filters.addArea')} onPress={() => setIsAdding(true)} />
          )}
        </Row>
      )}
      {isFull && <Caption>{t('browse.filters.areaLimit', { maxCount: MAX_AREA_COUNT })}</Caption>}
      {isAdding && <AreaPicker selectedAreas={areas} onSelect={addArea} />}
    </Section>
  );
}
