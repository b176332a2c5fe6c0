import { expect, it } from 'vitest';
import { getDecisionDeadline } from '../../src/disputes/decision-deadline.ts';

it('is 48 hours after the dispute was opened', () => {
  expect(getDecisionDeadline('2027-01-09T06:41:00Z')).toEqual(new Date('2027-01-11T06:41:00Z'));
});
