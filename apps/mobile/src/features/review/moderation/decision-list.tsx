import type { ModerationDecision } from '@house-hunting/domain/reviews/decision-schemas';
import { translateReason } from '@house-hunting/domain/reviews/moderation-reasons';
import { formatDateTime } from '@house-hunting/domain/time/nairobi-time';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { joinParts } from '../../../components/join-parts';
import { Timeline, type TimelineStep } from '../../../components/timeline';

const ADVERSE_ACTIONS: ModerationDecision['action'][] = ['reject', 'take_down', 'suspend'];

interface DecisionListProps {
  decisions: ModerationDecision[];
  showsListingTitles?: boolean;
}

export function DecisionList({ decisions, showsListingTitles }: DecisionListProps): ReactElement {
  const { t } = useTranslation();
  const steps = decisions.map(
    ({ action, listingTitle, reason, reasonParts, verifierName, createdAt }): TimelineStep => ({
      title: t([`review.decisions.${action}`, 'review.decisions.other']),
      state: ADVERSE_ACTIONS.includes(action) ? 'failed' : 'done',
      detail: [
        showsListingTitles && listingTitle,
        reason && translateReason(reason, reasonParts),
        joinParts([formatDateTime(createdAt), verifierName]),
      ]
        .filter(Boolean)
        .join('\n'),
    }),
  );
  return <Timeline steps={steps} />;
}
