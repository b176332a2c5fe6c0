import type { DisputeCase } from '@house-hunting/domain/disputes/dispute-case-schemas';
import { formatDateTime } from '@house-hunting/domain/time/nairobi-time';
import type { ViewingEvent } from '@house-hunting/domain/viewings/viewing-schemas';
import { formatViewingSlot } from '@house-hunting/domain/viewings/viewing-slots';
import { t } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Timeline, type TimelineStep } from '../../../components/timeline';
import { Card } from '../../../ui/card';
import { Section } from '../../../ui/layout';
import { Caption, Text } from '../../../ui/text';

const ADVERSE_EVENT_TYPES: ViewingEvent['type'][] = ['taken', 'reminded', 'could_not_view'];

function getEventTitle({ type, slot, contactName }: ViewingEvent): string {
  const name = contactName ?? t('review.listing.unnamedLister');
  if (type === 'confirmed' && slot === null) return t('refunds.viewingEvents.available', { name });
  return t([`refunds.viewingEvents.${type}`, 'refunds.events.other'], { name });
}

function toTimelineStep(event: ViewingEvent): TimelineStep {
  const slotText = event.slot && t('refunds.case.slot', { slot: formatViewingSlot(event.slot) });
  return {
    title: getEventTitle(event),
    detail: [formatDateTime(event.createdAt), slotText].filter(Boolean).join('\n'),
    state: ADVERSE_EVENT_TYPES.includes(event.type) ? 'failed' : 'done',
  };
}

/** The lister's reply and the viewing's history. */
export function DisputeEvidence({ disputeCase }: { disputeCase: DisputeCase }): ReactElement {
  const { t } = useTranslation();
  const { dispute, listerReply, viewingEvents } = disputeCase;
  return (
    <>
      {dispute.origin === 'seeker' && (
        <Section title={t('refunds.case.reply')}>
          {listerReply ? (
            <Card isFilled gap="xs">
              <Text selectable>{listerReply.text}</Text>
              <Caption>{formatDateTime(listerReply.repliedAt)}</Caption>
            </Card>
          ) : (
            <Caption>{t('refunds.case.noReply')}</Caption>
          )}
        </Section>
      )}
      {dispute.origin !== 'system' && (
        <Section title={t('refunds.case.viewing')}>
          {viewingEvents.length > 0 ? (
            <Timeline steps={viewingEvents.map(toTimelineStep)} />
          ) : (
            <Caption>{t('refunds.case.noViewingEvents')}</Caption>
          )}
        </Section>
      )}
    </>
  );
}
