import { formatKes } from '@house-hunting/domain/money/kes';
import type { RefundPayout } from '@house-hunting/domain/payments/payment-schemas';
import { formatDateTime } from '@house-hunting/domain/time/nairobi-time';
import ClockIcon from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { useApiClient } from '../../../api/api-context';
import { ActionButton } from '../../../components/actions/action-button';
import { useToastAction } from '../../../components/actions/use-toast-action';
import { Badge, type BadgeProps } from '../../../ui/badge';
import { Button } from '../../../ui/button';
import { Card } from '../../../ui/card';
import { DetailRow } from '../../../ui/detail-row';
import { Column, Row } from '../../../ui/layout';
import { Notice } from '../../../ui/notice';
import { Text } from '../../../ui/text';
import { useApplyDecision } from '../review-queries';

export type PayoutSheetName = 'pay' | 'takeOver' | 'assign' | 'dismiss';

interface RefundPayoutCardProps {
  payout: RefundPayout;
  onClaim(): Promise<void>;
  onOpenSheet(name: PayoutSheetName): void;
}

function getPayoutBadge({ isUnmatched, isExtraPayment }: RefundPayout): BadgeProps {
  if (isUnmatched) return { label: 'No booking', tone: 'warning' };
  return isExtraPayment ? { label: 'Extra payment', tone: 'neutral' } : { label: 'Booking fee', tone: 'primary' };
}

function PayoutActions({ payout, onClaim, onOpenSheet }: RefundPayoutCardProps): ReactElement {
  const { id, claim, isUnmatched } = payout;
  const apiClient = useApiClient();
  const applyDecision = useApplyDecision();
  const claimAction = useToastAction(onClaim);
  const releaseAction = useToastAction(() =>
    applyDecision(apiClient.releaseRefundPayout(id), 'Any verifier can now pay this refund'),
  );

  if (claim && !claim.isOwn) {
    return (
      <>
        <Notice
          tone="warning"
          icon={ClockIcon}
          title={`${claim.verifierName || 'Another verifier'} is paying this`}
          message={`Since ${formatDateTime(claim.claimedAt)}. Do not pay it too.`}
        />
        {claim.canTakeOver && (
          <Button label="Take over" variant="secondary" isSmall onPress={() => onOpenSheet('takeOver')} />
        )}
      </>
    );
  }
  if (claim) {
    return (
      <Column gap="sm">
        <Notice
          tone="primary"
          icon={ClockIcon}
          title="You are paying this"
          message="Other verifiers are asked to leave it to you."
        />
        <ActionButton label="Continue refund" isSmall action={claimAction} />
        <ActionButton label="I have not paid it" variant="secondary" isSmall action={releaseAction} />
      </Column>
    );
  }
  return (
    <Column gap="sm">
      <ActionButton label="Pay refund" isSmall action={claimAction} />
      {isUnmatched && (
        <>
          <Button label="Assign to a booking" variant="secondary" isSmall onPress={() => onOpenSheet('assign')} />
          <Button label="Not a booking fee" variant="secondary" isSmall onPress={() => onOpenSheet('dismiss')} />
        </>
      )}
    </Column>
  );
}

/** Omits the number to send to, which appears only after a claim. */
export function RefundPayoutCard(props: RefundPayoutCardProps): ReactElement {
  const { payout } = props;
  return (
    <Card>
      <Row gap="sm" justify="space-between" wrap>
        <Text variant="heading">{formatKes(payout.amountKes)}</Text>
        <Badge {...getPayoutBadge(payout)} />
      </Row>
      <Column gap="xs">
        {payout.isUnmatched ? (
          <DetailRow label="Account typed" value={payout.accountNumber || 'None'} />
        ) : (
          <DetailRow label="Booking" value={payout.bookingId} />
        )}
        <DetailRow label="Receipt" value={payout.receiptCode ?? 'None'} />
        <DetailRow label="Paid" value={formatDateTime(payout.debitedAt)} />
        {!payout.isUnmatched && <DetailRow label="Due since" value={formatDateTime(payout.createdAt)} />}
      </Column>
      <PayoutActions {...props} />
    </Card>
  );
}
