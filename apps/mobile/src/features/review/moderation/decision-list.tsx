import type { ModerationDecision } from '@house-hunting/domain/reviews/decision-schemas';
import { formatDateTime } from '@house-hunting/domain/time/nairobi-time';
import type { ReactElement } from 'react';
import { createEnumLookup } from '../../../components/create-enum-lookup';
import { joinParts } from '../../../components/join-parts';
import { Timeline, type TimelineStep } from '../../../components/timeline';

const getActionStep = createEnumLookup<ModerationDecision['action'], TimelineStep>(
  {
    approve: { title: 'Approved', state: 'done' },
    reject: { title: 'Rejected', state: 'failed' },
    take_down: { title: 'Taken down', state: 'failed' },
    suspend: { title: 'Suspended', state: 'failed' },
    lift_suspension: { title: 'Suspension lifted', state: 'done' },
  },
  { title: 'Other decision', state: 'done' },
);

interface DecisionListProps {
  decisions: ModerationDecision[];
  showsListingTitles?: boolean;
}

export function DecisionList({ decisions, showsListingTitles }: DecisionListProps): ReactElement {
  const steps = decisions.map(({ action, listingTitle, reason, verifierName, createdAt }) => ({
    ...getActionStep(action),
    detail: [showsListingTitles && listingTitle, reason, joinParts([formatDateTime(createdAt), verifierName])]
      .filter(Boolean)
      .join('\n'),
  }));
  return <Timeline steps={steps} />;
}
