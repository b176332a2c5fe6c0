import type { DisputeParty } from '@house-hunting/domain/disputes/dispute-case-schemas';
import { formatPhone } from '@house-hunting/domain/phones/phone-number';
import { formatDate } from '@house-hunting/domain/time/nairobi-time';
import UserRoundXIcon from 'lucide-react-native/icons/user-round-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getDisputeReasonLabel } from '../../../components/booking/booking-labels';
import { CallButton, MIN_PHONE_WIDTH } from '../../../components/call-button';
import { joinParts } from '../../../components/join-parts';
import { Card } from '../../../ui/card';
import { Divider, Row, TextColumn } from '../../../ui/layout';
import { Notice } from '../../../ui/notice';
import { Caption, Text } from '../../../ui/text';
import { getDisputeStatusLabel } from './dispute-labels';

export function DisputePartyCard({
  role,
  party,
}: {
  role: 'seeker' | 'lister';
  party: DisputeParty | null;
}): ReactElement {
  const { t } = useTranslation();
  if (!party) return <Notice tone="neutral" icon={UserRoundXIcon} title={t(`refunds.disputes.${role}.deleted`)} />;

  return (
    <Card gap="sm">
      <Row gap="sm" wrap>
        <TextColumn minWidth={MIN_PHONE_WIDTH}>
          <Caption>{t(`refunds.disputes.${role}.role`)}</Caption>
          <Text weight="bold">{party.displayName || t('review.lister.noName')}</Text>
          <Caption color="text" selectable>
            {formatPhone(party.phone)}
          </Caption>
        </TextColumn>
        <CallButton phone={party.phone} label={t(`refunds.disputes.${role}.call`)} />
      </Row>
      <Divider />
      <Caption weight="bold">
        {party.earlierDisputes.length > 0
          ? t('refunds.disputes.otherCount', { count: party.earlierDisputes.length })
          : t('refunds.disputes.noOthers')}
      </Caption>
      {party.earlierDisputes.map(({ id, createdAt, reason, status }) => (
        <Caption key={id}>
          {joinParts([formatDate(createdAt), getDisputeReasonLabel(reason), getDisputeStatusLabel(status)])}
        </Caption>
      ))}
    </Card>
  );
}
