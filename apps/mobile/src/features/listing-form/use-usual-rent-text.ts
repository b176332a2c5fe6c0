import { roundCoordinates } from '@house-hunting/domain/geography/coordinates';
import type { UsualRentQuery } from '@house-hunting/domain/listings/usual-rent-schemas';
import { formatKes, formatNumber } from '@house-hunting/domain/money/kes';
import { useFormikContext } from 'formik';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '../../api/use-api-query';
import { findSize } from '../../components/listing/listing-form-values';
import type { FieldValues } from './form-validation';
import { findNamedArea, getPin } from './location/location-changes';

/** Until the pin is set, the center of the named area is used. */
function toUsualRentQuery(values: FieldValues): UsualRentQuery | undefined {
  const size = findSize(values);
  const area = findNamedArea(values);
  const center = getPin(values) ?? (area?.kind === 'county' ? undefined : area);
  return size && center && { ...size, near: roundCoordinates(center) };
}

/** Undefined while the size, the location or the range is unknown. The form works without it, so no error shows. */
export function useUsualRentText(): string | undefined {
  const { t } = useTranslation();
  const query = toUsualRentQuery(useFormikContext<FieldValues>().values);
  const { data } = useApiQuery(
    query ? ['usualRent', query] : null,
    async (apiClient) => query && apiClient.getUsualRent(query),
  );
  if (!data?.range) return undefined;

  const { minKes, maxKes } = data.range;
  return minKes === maxKes
    ? t('listingForm.usualRent.amount', { amount: formatKes(minKes) })
    : t('listingForm.usualRent.range', { min: formatKes(minKes), max: formatNumber(maxKes) });
}
