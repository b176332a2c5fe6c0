import { normalizeSearchFilters } from '@house-hunting/domain/search/normalize-search-filters';
import { searchFiltersSchema, type SearchFilters } from '@house-hunting/domain/search/search-schemas';
import type { FormikErrors } from 'formik';
import { t } from 'i18next';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDebounce } from 'use-debounce';
import { useApiQuery } from '../../../api/use-api-query';
import { AmountField } from '../../../components/forms/amount-field';
import { FieldPair } from '../../../components/forms/field-pair';
import { formatAmountInput } from '../../../components/forms/format-amount-input';
import { getSchemaErrors } from '../../../components/forms/schema-errors';
import { Button } from '../../../ui/button';
import { Row, Section } from '../../../ui/layout';
import { Sheet } from '../../../ui/sheet';
import { TextLink } from '../../../ui/text-link';
import { keepLocationFilters } from '../edit-filters';
import { formatCappedCount } from '../filter-labels';
import { isSameSearch, useSearchFilters } from '../use-search-filters';
import { AreaFilter } from './area-filter';
import { AttributeFilters } from './attribute-filters';
import { RentRangeSlider, type RentRange } from './rent-range-slider';

const COUNT_DEBOUNCE_MS = 250;

function parseRentRange(minText: string, maxText: string): { range: RentRange; errors: FormikErrors<RentRange> } {
  const values = { min: minText.trim() || undefined, max: maxText.trim() || undefined };
  const { min, max } = searchFiltersSchema.safeParse(values).data ?? {};
  if (min !== undefined && max !== undefined && min > max)
    return { range: { min }, errors: { max: t('browse.filters.invalidRange') } };
  return { range: { min, max }, errors: getSchemaErrors(searchFiltersSchema, values) };
}

function useListingCount(filters: SearchFilters): number | undefined {
  const [countedFilters] = useDebounce(filters, COUNT_DEBOUNCE_MS, { equalityFn: isSameSearch });
  const { data, error } = useApiQuery(
    ['listingCount', countedFilters],
    (apiClient) => apiClient.getListingCount(countedFilters),
    { keepPreviousData: true },
  );
  return error ? undefined : data?.listingCount;
}

export function FilterSheet({ onClose }: { onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const [appliedFilters, applyFilters] = useSearchFilters();
  const [otherFilters, setOtherFilters] = useState<SearchFilters>({
    ...appliedFilters,
    min: undefined,
    max: undefined,
  });
  const [minText, setMinText] = useState(formatAmountInput(appliedFilters.min));
  const [maxText, setMaxText] = useState(formatAmountInput(appliedFilters.max));

  const { range, errors } = parseRentRange(minText, maxText);
  const filters = normalizeSearchFilters({ ...otherFilters, ...range });
  const listingCount = useListingCount(filters);
  const histogramQuery = useApiQuery(
    ['rentHistogram', otherFilters],
    (apiClient) => apiClient.getRentHistogram(otherFilters),
    { keepPreviousData: true },
  );

  const changeOtherFilters = (nextFilters: SearchFilters): void => setOtherFilters(normalizeSearchFilters(nextFilters));

  function setRange({ min, max }: RentRange): void {
    setMinText(formatAmountInput(min));
    setMaxText(formatAmountInput(max));
  }

  function clearFilters(): void {
    setRange({});
    setOtherFilters(keepLocationFilters(otherFilters));
  }

  function showResults(): void {
    applyFilters(filters);
    onClose();
  }

  const footer = (
    <Row gap="sm" justify="space-between" wrap>
      <TextLink label={t('browse.filters.clearAll')} color="text" onPress={clearFilters} />
      <Button
        label={
          listingCount === undefined
            ? t('browse.showHomes')
            : t('browse.filters.showCount', { count: listingCount, countText: formatCappedCount(listingCount) })
        }
        isDisabled={Object.keys(errors).length > 0}
        onPress={showResults}
      />
    </Row>
  );

  return (
    <Sheet title={t('browse.filters.title')} onClose={onClose} footer={footer}>
      <AreaFilter filters={otherFilters} onChange={changeOtherFilters} />
      <Section title={t('browse.filters.rent')}>
        <RentRangeSlider bucketCounts={histogramQuery.data?.bucketCounts ?? []} range={range} onChange={setRange} />
        <FieldPair>
          <AmountField
            label={t('browse.filters.minimum')}
            placeholder={t('browse.filters.any')}
            value={minText}
            onChangeText={setMinText}
            error={errors.min}
          />
          <AmountField
            label={t('browse.filters.maximum')}
            placeholder={t('browse.filters.any')}
            value={maxText}
            onChangeText={setMaxText}
            error={errors.max}
          />
        </FieldPair>
      </Section>
      <AttributeFilters filters={otherFilters} onChange={changeOtherFilters} />
    </Sheet>
  );
}
