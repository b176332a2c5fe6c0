import type { RefundPayout } from '@house-hunting/domain/payments/payment-schemas';
import BanknoteIcon from 'lucide-react-native/icons/banknote';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiClient } from '../../../api/api-context';
import { useAction } from '../../../api/use-action';
import { useReloadQueries } from '../../../api/use-api-query';
import { usePagedQuery } from '../../../api/use-paged-query';
import { ActionSheet } from '../../../components/actions/action-sheet';
import { QueryList } from '../../../components/queries/query-list';
import { EmptyState } from '../../../ui/empty-state';
import { PayRefundSheet, type PayoutSheetProps } from './pay-refund-sheet';
import { RefundPayoutCard, type PayoutSheetName } from './refund-payout-card';
import { AssignPaymentSheet, DismissPaymentSheet } from './unmatched-payment-sheets';

function TakeOverSheet({
  payout,
  onClose,
  onTakeOver,
}: PayoutSheetProps & { onTakeOver(): Promise<void> }): ReactElement {
  const { t } = useTranslation();
  const takeOverAction = useAction(onTakeOver);
  return (
    <ActionSheet
      title={t('refunds.payouts.takeOverTitle')}
      message={t('refunds.payouts.takeOverMessage', {
        name: payout.claim?.verifierName || t('refunds.payouts.anotherVerifier'),
      })}
      actionLabel={t('refunds.payouts.notPaid')}
      action={takeOverAction}
      onClose={onClose}
    />
  );
}

export function RefundPayoutList(): ReactElement {
  const { t } = useTranslation();
  const apiClient = useApiClient();
  const reloadQueries = useReloadQueries();
  const query = usePagedQuery(['refundPayouts'], (client, cursor) => client.listRefundPayouts(cursor));
  const [sheet, setSheet] = useState<{ name: PayoutSheetName; payout: RefundPayout }>();
  const closeSheet = (): void => setSheet(undefined);

  async function claimPayout({ id }: RefundPayout, isTakeover: boolean): Promise<void> {
    const payout = await apiClient.claimRefundPayout(id, isTakeover).finally(() => reloadQueries('refundPayouts'));
    setSheet({ name: 'pay', payout });
  }

  return (
    <>
      <QueryList
        query={query}
        items={query.data?.flatMap((page) => page.refundPayouts)}
        getKey={(payout) => payout.id}
        renderItem={(payout) => (
          <RefundPayoutCard
            key={payout.id}
            payout={payout}
            onClaim={() => claimPayout(payout, false)}
            onOpenSheet={(name) => setSheet({ name, payout })}
          />
        )}
        emptyState={
          <EmptyState
            icon={BanknoteIcon}
            title={t('refunds.payouts.emptyTitle')}
            message={t('refunds.payouts.emptyMessage')}
          />
        }
      />
      {sheet?.name === 'pay' && <PayRefundSheet key={sheet.payout.id} payout={sheet.payout} onClose={closeSheet} />}
      {sheet?.name === 'assign' && <AssignPaymentSheet payout={sheet.payout} onClose={closeSheet} />}
      {sheet?.name === 'dismiss' && <DismissPaymentSheet payout={sheet.payout} onClose={closeSheet} />}
      {sheet?.name === 'takeOver' && (
        <TakeOverSheet payout={sheet.payout} onClose={closeSheet} onTakeOver={() => claimPayout(sheet.payout, true)} />
      )}
    </>
  );
}
