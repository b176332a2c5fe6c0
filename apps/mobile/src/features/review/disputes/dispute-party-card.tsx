import type { DisputeParty } from '@house-hunting/domain/disputes/dispute-case-schemas';
import type { Dispute } from '@house-hunting/domain/disputes/dispute-schemas';
import { formatPhone } from '@house-hunting/domain/phones/phone-number';
import { formatCount } from '@house-hunting/domain/text/format-count';
import { formatDate } from '@house-hunting/domain/time/nairobi-time';
import PhoneIcon from 'lucide-react-native/icons/phone';
import UserRoundXIcon from 'lucide-react-native/icons/user-round-x';
import type { ReactElement } from 'react';
import { useOpenUrl } from '../../../components/actions/use-open-url';
import { getDisputeReasonLabel } from '../../../components/booking/booking-labels';
import { createEnumLookup } from '../../../components/create-enum-lookup';
import { joinParts } from '../../../components/join-parts';
import { Card } from '../../../ui/card';
import { IconButton } from '../../../ui/icon-button';
import { Column, Divider, Row } from '../../../ui/layout';
import { Notice } from '../../../ui/notice';
import { Caption, Text } from '../../../ui/text';

export const getDisputeStatusLabel = createEnumLookup<Dispute['status']>(
  {
    open: 'Open',
    resolved_refund: 'Refunded',
    resolved_no_refund: 'Not refunded',
  },
  'Other outcome',
);

export function DisputePartyCard({
  role,
  party,
}: {
  role: 'Seeker' | 'Lister';
  party: DisputeParty | null;
}): ReactElement {
  const openUrl = useOpenUrl();
  if (!party)
    return (
      <Notice tone="neutral" icon={UserRoundXIcon} title={`The ${role.toLowerCase()} has deleted their account`} />
    );

  return (
    <Card gap="sm">
      <Row gap="sm">
        <Column fill>
          <Caption>{role}</Caption>
          <Text weight="bold">{party.displayName || 'No name given'}</Text>
          <Caption color="text" selectable>
            {formatPhone(party.phone)}
          </Caption>
        </Column>
        <IconButton
          icon={PhoneIcon}
          label={`Call the ${role.toLowerCase()}`}
          variant="primary"
          onPress={() => openUrl(`tel:${party.phone}`)}
        />
      </Row>
      <Divider />
      <Caption weight="bold">
        {party.earlierDisputes.length > 0
          ? formatCount(party.earlierDisputes.length, 'other dispute')
          : 'No other disputes'}
      </Caption>
      {party.earlierDisputes.map(({ id, createdAt, reason, status }) => (
        <Caption key={id}>
          {joinParts([formatDate(createdAt), getDisputeReasonLabel(reason), getDisputeStatusLabel(status)])}
        </Caption>
      ))}
    </Card>
  );
}
