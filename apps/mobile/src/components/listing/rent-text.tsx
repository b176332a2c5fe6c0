import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AmountText } from '../amount-text';

export function RentText({ rentKes, variant }: { rentKes: number; variant?: 'heading' | 'title' }): ReactElement {
  const { t } = useTranslation();
  return <AmountText amountKes={rentKes} suffix={t('listingParts.perMonth')} variant={variant} />;
}
