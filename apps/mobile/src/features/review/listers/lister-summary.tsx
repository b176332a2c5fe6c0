import { formatPhone } from '@house-hunting/domain/phones/phone-number';
import type { ListerHistory } from '@house-hunting/domain/reviews/lister-schemas';
import { formatCount } from '@house-hunting/domain/text/format-count';
import { formatDate, formatNairobiTime } from '@house-hunting/domain/time/nairobi-time';
import BanIcon from 'lucide-react-native/icons/ban';
import PhoneIcon from 'lucide-react-native/icons/phone';
import ScaleIcon from 'lucide-react-native/icons/scale';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useOpenUrl } from '../../../components/actions/use-open-url';
import { getDisputeReasonLabel } from '../../../components/booking/booking-labels';
import { joinParts } from '../../../components/join-parts';
import { useAppNavigation } from '../../../components/routes';
import { IconButton } from '../../../ui/icon-button';
import { Column, Row, Section } from '../../../ui/layout';
import { MenuRow } from '../../../ui/menu-row';
import { Notice } from '../../../ui/notice';
import { Caption, Heading, Text } from '../../../ui/text';
import { getDisputeStatusLabel } from '../disputes/dispute-party-card';
import { DecisionList } from '../moderation/decision-list';

/** Everything above the lister's listings. */
export function ListerSummary({ history }: { history: ListerHistory }): ReactElement {
  const navigation = useAppNavigation();
  const openUrl = useOpenUrl();
  const { lister, approvedCount, rejectedCount, decisions, disputes } = history;

  return (
    <Column gap="lg">
      <Row gap="sm">
        <Column fill gap="xs">
          <Heading variant="title">{lister.displayName || 'No name given'}</Heading>
          <Text selectable>{formatPhone(lister.phone)}</Text>
          <Caption>{`Joined ${formatNairobiTime(lister.createdAt, 'MMMM yyyy')}\n${approvedCount} approved, ${rejectedCount} rejected`}</Caption>
        </Column>
        <IconButton
          icon={PhoneIcon}
          label="Call the lister"
          variant="primary"
          onPress={() => openUrl(`tel:${lister.phone}`)}
        />
      </Row>
      {lister.suspensionReason !== null && (
        <Notice tone="error" icon={BanIcon} title="This lister is suspended" message={lister.suspensionReason} />
      )}
      <Section title="History">
        {decisions.length + disputes.length === 0 && <Caption>No rejections, takedowns or disputes.</Caption>}
        {decisions.length > 0 && <DecisionList decisions={decisions} showsListingTitles />}
        {disputes.length > 0 && (
          <View>
            {disputes.map(({ id, reason, status, createdAt }) => (
              <MenuRow
                key={id}
                icon={ScaleIcon}
                label={getDisputeReasonLabel(reason)}
                value={joinParts([formatDate(createdAt), getDisputeStatusLabel(status)])}
                onPress={() => navigation.navigate('DisputeCase', { disputeId: id })}
              />
            ))}
          </View>
        )}
      </Section>
      <Heading>{formatCount(lister.listingCount, 'listing')}</Heading>
    </Column>
  );
}
