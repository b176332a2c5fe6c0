import { formatKes } from '@house-hunting/domain/money/kes';
import { formatDateTime } from '@house-hunting/domain/time/nairobi-time';
import ClockIcon from 'lucide-react-native/icons/clock';
import PhoneIcon from 'lucide-react-native/icons/phone';
import ShieldCheckIcon from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { Trans, useTranslation } from 'react-i18next';
import { Card } from '../../ui/card';
import { IconText } from '../../ui/icon-text';
import { Divider, Row } from '../../ui/layout';
import { Caption, Text } from '../../ui/text';

const TEXT_COMPONENTS = { bold: <Caption weight="bold" color="text" /> };

/** It also says that the seeker's number is shared, because on a small phone she can pay without scrolling past it. */
export function FeeCard({ feeKes, expiresAt }: { feeKes: number; expiresAt: Date }): ReactElement {
  const { t } = useTranslation();
  const time = formatDateTime(expiresAt).replaceAll(' ', '\u00a0');
  return (
    <Card isFilled gap="sm">
      <Row justify="space-between" wrap>
        <Text weight="bold">{t('payment.pay.fee')}</Text>
        <Text variant="title">{formatKes(feeKes)}</Text>
      </Row>
      <Divider />
      <IconText icon={ClockIcon} iconColor="primary">
        <Trans t={t} i18nKey="payment.pay.reservedUntil" values={{ time }} components={TEXT_COMPONENTS} />
      </IconText>
      <IconText icon={PhoneIcon} iconColor="primary">
        {t('payment.pay.unlocks')}
      </IconText>
      <IconText icon={ShieldCheckIcon} iconColor="primary">
        <Trans t={t} i18nKey="payment.pay.refundPromise" components={TEXT_COMPONENTS} />
      </IconText>
    </Card>
  );
}
