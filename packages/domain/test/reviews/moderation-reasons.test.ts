import { expect, it } from 'vitest';
import { formatReason, toReasonParts } from '../../src/reviews/moderation-reasons.ts';

it.each([
  [{ reasonCode: 'scam' }, { code: 'scam', note: '' }],
  [
    { reasonCode: 'scam', reason: 'No such building.' },
    { code: 'scam', note: 'No such building.' },
  ],
  [{ reason: 'No such building.' }, { code: null, note: 'No such building.' }],
  [{ reason: 'This home is already let.' }, { code: 'already_let', note: '' }],
  [{ reason: 'This home is already let. Since May.' }, { code: 'already_let', note: 'Since May.' }],
] as const)('toReasonParts(%j) returns %j', (input, expectedParts) => {
  expect(toReasonParts(input)).toEqual(expectedParts);
});

it.each([
  [{ code: 'already_let', note: '' }, 'This home is already let.'],
  [{ code: 'already_let', note: 'Since May.' }, 'This home is already let. Since May.'],
  [{ code: null, note: 'Since May.' }, 'Since May.'],
] as const)('formatReason(%j) returns %j', (parts, expectedText) => {
  expect(formatReason(parts)).toBe(expectedText);
});
