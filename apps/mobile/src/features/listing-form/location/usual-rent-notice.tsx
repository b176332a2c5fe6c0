import { formatKes, parseKes } from '@house-hunting/domain/money/kes';
import { useFormikContext } from 'formik';
import HandCoinsIcon from 'lucide-react-native/icons/hand-coins';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../ui/notice';
import type { FieldValues } from '../form-validation';
import { useUsualRentText } from '../use-usual-rent-text';

/** A lister who goes step by step has typed the rent before the location is known. */
export function UsualRentNotice(): ReactElement | null {
  const { t } = useTranslation();
  const rentKes = parseKes(useFormikContext<FieldValues>().values.rentKes);
  const usualRentText = useUsualRentText();
  if (usualRentText === undefined || rentKes === undefined) return null;
  return (
    <Notice
      tone="neutral"
      icon={HandCoinsIcon}
      title={t('listingForm.usualRent.ownRent', { amount: formatKes(rentKes) })}
      message={usualRentText}
    />
  );
}
