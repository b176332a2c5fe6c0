import { getDecisionDeadline } from '@house-hunting/domain/disputes/decision-deadline';
import { replyToDisputeSchema, type ListerDispute } from '@house-hunting/domain/disputes/dispute-reply-schemas';
import { formatDateTime } from '@house-hunting/domain/time/nairobi-time';
import FlagIcon from 'lucide-react-native/icons/flag';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useApiClient } from '../../api/api-context';
import { useServerTime } from '../../api/use-server-time';
import { ActionSheet } from '../../components/actions/action-sheet';
import { useApplyChange } from '../../components/actions/use-apply-change';
import { getDisputeReasonLabel } from '../../components/booking/booking-labels';
import { useSchemaForm } from '../../components/forms/use-schema-form';
import { joinParts } from '../../components/join-parts';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Column } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { Caption, Text } from '../../ui/text';
import { TextField } from '../../ui/text-field';
import { SPACING } from '../../ui/tokens';

function ReplySheet({ dispute, onClose }: { dispute: ListerDispute; onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const apiClient = useApiClient();
  const applyChange = useApplyChange('ownListings');
  const form = useSchemaForm(replyToDisputeSchema, { reply: dispute.replyText ?? '' }, (input) =>
    applyChange(apiClient.replyToDispute(dispute.id, input), (t) => t('reservations.dispute.sent')).then(onClose),
  );
  return (
    <ActionSheet
      title={t('reservations.dispute.replyTitle')}
      message={t('reservations.dispute.replyMessage')}
      actionLabel={t('reservations.dispute.send')}
      action={form.submitAction}
      onClose={onClose}
    >
      <TextField label={t('common.whatHappened')} multiline {...form.getTextProps('reply')} />
    </ActionSheet>
  );
}

function DisputeCard({ dispute, onReply }: { dispute: ListerDispute; onReply(): void }): ReactElement {
  const { t } = useTranslation();
  const now = useServerTime();
  const { bookingId, seekerName, replyText } = dispute;
  const deadline = getDecisionDeadline(dispute.createdAt);
  return (
    <Card gap="sm" style={styles.card}>
      <Notice
        tone="warning"
        icon={FlagIcon}
        title={t('reservations.dispute.title', { reason: getDisputeReasonLabel(dispute.reason) })}
        message={
          deadline > now
            ? t('reservations.dispute.deadline', { dateTime: formatDateTime(deadline) })
            : t('reservations.dispute.overdue')
        }
      />
      <Column>
        <Text weight="bold">{dispute.listingTitle}</Text>
        <Caption>{joinParts([seekerName || t('myListings.card.unnamedSeeker'), bookingId])}</Caption>
      </Column>
      {replyText !== null && (
        <Caption color="text" numberOfLines={4}>
          {t('reservations.dispute.ownReply', { reply: replyText })}
        </Caption>
      )}
      <Button
        label={replyText === null ? t('reservations.dispute.reply') : t('reservations.dispute.changeReply')}
        variant={replyText === null ? 'primary' : 'secondary'}
        isSmall
        onPress={onReply}
      />
    </Card>
  );
}

export function OpenDisputeList({ disputes }: { disputes: ListerDispute[] }): ReactElement {
  // A copy, so that the sheet can still explain a refusal after the decision has removed its dispute from the list.
  const [selectedDispute, setSelectedDispute] = useState<ListerDispute>();
  return (
    <>
      {disputes.map((dispute) => (
        <DisputeCard key={dispute.id} dispute={dispute} onReply={() => setSelectedDispute(dispute)} />
      ))}
      {selectedDispute && <ReplySheet dispute={selectedDispute} onClose={() => setSelectedDispute(undefined)} />}
    </>
  );
}

const styles = StyleSheet.create({ card: { padding: SPACING.md } });
