import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AmountText } from '../amount-text';

/** At a larger scale a rent is wider than the space beside a thumbnail, and breaks between its digits. */
const MAX_FONT_SCALE = 1.5;

export function RentText({ rentKes, variant }: { rentKes: number; variant?: 'heading' | 'title' }): ReactElement {
  const { t } = useTranslation();
  return (
    <AmountText
      amountKes={rentKes}
      suffix={t('listingParts.perMonth')}
      variant={variant}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
    />
  );
}
