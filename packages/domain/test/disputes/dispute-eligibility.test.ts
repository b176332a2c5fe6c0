import { expect, it } from 'vitest';
import { findDisputeRefusal } from '../../src/disputes/dispute-eligibility.ts';

const NOW = new Date('2027-01-09T06:00:00Z');
const PAID_BOOKING = { status: 'paid', expiresAt: '2027-01-11T06:00:00Z' } as const;

it.each(['paid', 'expired'] as const)('allows a dispute before expiresAt with status=%s', (status) => {
  expect(findDisputeRefusal({ ...PAID_BOOKING, status }, [], NOW)).toBeUndefined();
});

it.each(['initiated', 'awaiting_pin', 'failed', 'disputed', 'refunded'] as const)(
  'returns dispute_window_closed with status=%s',
  (status) => {
    expect(findDisputeRefusal({ ...PAID_BOOKING, status }, [], NOW)).toBe('dispute_window_closed');
  },
);

it.each([NOW, null])('returns dispute_window_closed with expiresAt=%s', (expiresAt) => {
  expect(findDisputeRefusal({ ...PAID_BOOKING, expiresAt }, [], NOW)).toBe('dispute_window_closed');
});

it.each([
  { origin: 'seeker', status: 'open' },
  { origin: 'seeker', status: 'resolved_no_refund' },
  { origin: 'lister', status: 'open' },
] as const)('returns dispute_exists after a dispute with origin=$origin, status=$status', (dispute) => {
  expect(findDisputeRefusal(PAID_BOOKING, [dispute], NOW)).toBe('dispute_exists');
});

it('allows a dispute after a declined lister dispute', () => {
  expect(findDisputeRefusal(PAID_BOOKING, [{ origin: 'lister', status: 'resolved_no_refund' }], NOW)).toBeUndefined();
});
