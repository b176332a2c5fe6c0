import { formatKes } from '@house-hunting/domain/money/kes';
import type { RefundPayout } from '@house-hunting/domain/payments/payment-schemas';
import { formatDateTime } from '@house-hunting/domain/time/nairobi-time';
import { t } from 'i18next';
import ClockIcon from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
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
  if (isUnmatched) return { label: t('refunds.payouts.noBooking'), tone: 'warning' };
  return isExtraPayment
    ? { label: t('refunds.payouts.extraPayment'), tone: 'neutral' }
    : { label: t('refunds.payouts.bookingFee'), tone: 'primary' };
}

function PayoutActions({ payout, onClaim, onOpenSheet }: RefundPayoutCardProps): ReactElement {
  const { t } = useTranslation();
  const { id, claim, isUnmatched } = payout;
  const apiClient = useApiClient();
  const applyDecision = useApplyDecision();
  const claimAction = useToastAction(onClaim);
  const releaseAction = useToastAction(() =>
    applyDecision(apiClient.releaseRefundPayout(id), (t) => t('refunds.payouts.released')),
  );

  if (claim && !claim.isOwn) {
    return (
      <>
        <Notice
          tone="warning"
          icon={ClockIcon}
          title={t('refunds.payouts.claimed', { name: claim.verifierName || t('refunds.payouts.anotherVerifier') })}
          message={t('refunds.payouts.claimedMessage', { time: formatDateTime(claim.claimedAt) })}
        />
        {claim.canTakeOver && (
          <Button
            label={t('refunds.payouts.takeOver')}
            variant="secondary"
            isSmall
            onPress={() => onOpenSheet('takeOver')}
          />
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
          title={t('refunds.payouts.ownClaim')}
          message={t('refunds.payouts.ownClaimMessage')}
        />
        <ActionButton label={t('refunds.payouts.continue')} isSmall action={claimAction} />
        <ActionButton label={t('refunds.payouts.release')} variant="secondary" isSmall action={releaseAction} />
      </Column>
    );
  }
  return (
    <Column gap="sm">
      <ActionButton label={t('refunds.payouts.pay')} isSmall action={claimAction} />
      {isUnmatched && (
        <>
          <Button label={t('refunds.assign.title')} variant="secondary" isSmall onPress={() => onOpenSheet('assign')} />
          <Button
            label={t('refunds.dismiss.title')}
            variant="secondary"
            isSmall
            onPress={() => onOpenSheet('dismiss')}
          />
        </>
      )}
    </Column>
  );
}

/** Omits the number to send to, which appears only after a claim. */
export function RefundPayoutCard(props: RefundPayoutCardProps): ReactElement {
  const { t } = useTranslation();
  const { payout } = props;
  return (
    <Card>
      <Row gap="sm" justify="space-between" wrap>
        <Text variant="heading">{formatKes(payout.amountKes)}</Text>
        <Badge {...getPayoutBadge(payout)} />
      </Row>
      <Column gap="xs">
        {payout.isUnmatched ? (
          <DetailRow label={t('refunds.payouts.accountTyped')} value={payout.accountNumber || t('refunds.none')} />
        ) : (
          <DetailRow label={t('refunds.payouts.booking')} value={payout.bookingId} />
        )}
        <DetailRow label={t('refunds.receipt')} value={payout.receiptCode ?? t('refunds.none')} />
        <DetailRow label={t('refunds.payouts.paidAt')} value={formatDateTime(payout.debitedAt)} />
        {!payout.isUnmatched && (
          <DetailRow label={t('refunds.payouts.dueSince')} value={formatDateTime(payout.createdAt)} />
        )}
      </Column>
      <PayoutActions {...props} />
    </Card>
  );
}
