import { formatPhone } from '@house-hunting/domain/phones/phone-number';
import type { ListerHistory } from '@house-hunting/domain/reviews/lister-schemas';
import { translateReason } from '@house-hunting/domain/reviews/moderation-reasons';
import { formatDate, formatNairobiTime } from '@house-hunting/domain/time/nairobi-time';
import BanIcon from 'lucide-react-native/icons/ban';
import ScaleIcon from 'lucide-react-native/icons/scale';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getDisputeReasonLabel } from '../../../components/booking/booking-labels';
import { CallButton, MIN_PHONE_WIDTH } from '../../../components/call-button';
import { joinParts } from '../../../components/join-parts';
import { useAppNavigation } from '../../../components/routes';
import { Column, Row, Section, TextColumn } from '../../../ui/layout';
import { MenuRow } from '../../../ui/menu-row';
import { Notice } from '../../../ui/notice';
import { Caption, Heading, Text } from '../../../ui/text';
import { getDisputeStatusLabel } from '../disputes/dispute-labels';
import { DecisionList } from '../moderation/decision-list';

/** Everything above the lister's listings. */
export function ListerSummary({ history }: { history: ListerHistory }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { lister, approvedCount, rejectedCount, decisions, disputes } = history;
  const months = t('review.lister.months', { returnObjects: true });

  return (
    <Column gap="lg">
      <Row gap="sm" wrap>
        <TextColumn minWidth={MIN_PHONE_WIDTH} gap="xs">
          <Heading variant="title">{lister.displayName || t('review.lister.noName')}</Heading>
          <Text selectable>{formatPhone(lister.phone)}</Text>
          <Caption>
            {t('review.lister.record', {
              month: months[Number(formatNairobiTime(lister.createdAt, 'M')) - 1] ?? '',
              year: formatNairobiTime(lister.createdAt, 'yyyy'),
              approvedCount,
              rejectedCount,
            })}
          </Caption>
        </TextColumn>
        <CallButton phone={lister.phone} label={t('review.lister.call')} />
      </Row>
      {lister.suspensionReason !== null && (
        <Notice
          tone="error"
          icon={BanIcon}
          title={t('review.lister.isSuspended')}
          message={translateReason(lister.suspensionReason, lister.suspensionReasonParts)}
        />
      )}
      <Section title={t('review.lister.history')}>
        {decisions.length + disputes.length === 0 && <Caption>{t('review.lister.noHistory')}</Caption>}
        {decisions.length > 0 && <DecisionList decisions={decisions} showsListingTitles />}
        {disputes.length > 0 && (
          <View>
            {disputes.map(({ id, reason, status, createdAt }) => (
              <MenuRow
                key={id}
                icon={ScaleIcon}
                label={joinParts([getDisputeReasonLabel(reason), getDisputeStatusLabel(status)])}
                value={formatDate(createdAt)}
                onPress={() => navigation.navigate('DisputeCase', { disputeId: id })}
              />
            ))}
          </View>
        )}
      </Section>
      <Heading>{t('review.lister.listingCount', { count: lister.listingCount })}</Heading>
    </Column>
  );
}
