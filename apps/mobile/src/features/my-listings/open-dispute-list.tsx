import { getDecisionDeadline } from '@house-hunting/domain/disputes/decision-deadline';
import { replyToDisputeSchema, type ListerDispute } from '@house-hunting/domain/disputes/dispute-reply-schemas';
import { formatDateTime } from '@house-hunting/domain/time/nairobi-time';
import ChevronRightIcon from 'lucide-react-native/icons/chevron-right';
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
import { Column } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { Caption, Text } from '../../ui/text';
import { TextField } from '../../ui/text-field';
import { useColors } from '../../ui/theme';
import { RADIUS, SPACING, TONES } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';

function DisputeSummary({ dispute }: { dispute: ListerDispute }): ReactElement {
  const { t } = useTranslation();
  const now = useServerTime();
  const deadline = getDecisionDeadline(dispute.createdAt);
  return (
    <>
      <Column>
        <Text weight="bold">{dispute.listingTitle}</Text>
        <Caption>{joinParts([dispute.seekerName || t('myListings.card.unnamedSeeker'), dispute.bookingId])}</Caption>
      </Column>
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
    </>
  );
}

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
      actionLabel={t('reservations.dispute.send')}
      action={form.submitAction}
      onClose={onClose}
    >
      <DisputeSummary dispute={dispute} />
      <Caption>{t('reservations.dispute.replyMessage')}</Caption>
      <TextField label={t('common.whatHappened')} multiline {...form.getTextProps('reply')} />
    </ActionSheet>
  );
}

function DisputeRow({ dispute, onPress }: { dispute: ListerDispute; onPress(): void }): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const hasReply = dispute.replyText !== null;
  const { container, content } = TONES[hasReply ? 'neutral' : 'warning'];
  return (
    <Touchable onPress={() => onPress()} style={[styles.row, { backgroundColor: colors[container] }]}>
      <FlagIcon size={20} color={colors[content]} />
      <Column fill>
        <Caption weight="bold" color={content}>
          {hasReply ? t('reservations.dispute.replied') : t('reservations.dispute.reply')}
        </Caption>
        <Caption color={content} numberOfLines={1}>
          {dispute.listingTitle}
        </Caption>
      </Column>
      <ChevronRightIcon size={18} color={colors[content]} />
    </Touchable>
  );
}

export function OpenDisputeList({ disputes }: { disputes: ListerDispute[] }): ReactElement {
  // A copy, so that the sheet can still explain a refusal after the decision has removed its dispute from the list.
  const [selectedDispute, setSelectedDispute] = useState<ListerDispute>();
  return (
    <>
      {disputes.map((dispute) => (
        <DisputeRow key={dispute.id} dispute={dispute} onPress={() => setSelectedDispute(dispute)} />
      ))}
      {selectedDispute && <ReplySheet dispute={selectedDispute} onClose={() => setSelectedDispute(undefined)} />}
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: RADIUS.control,
  },
});
