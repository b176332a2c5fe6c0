import { expect, it } from 'vitest';
import { extractFurnishing } from '../../src/extraction/extract-furnishing.ts';

it.each([
  ['Fully furnished studio', 'full'],
  ['nyumba yenye fanicha', 'full'],
  ['Semi-Furnished', 'partial'],
  ['partially furnished 2br', 'partial'],
  ['Unfurnished', 'none'],
  ['not furnished', 'none'],
  ['bila fanicha', 'none'],
  ['furnished and unfurnished units', undefined],
  ['has a fully furnished gym', undefined],
  ['2br in Ruaka', undefined],
])('reads the furnishing of "%s" as %s', (text, expectedFurnishing) => {
  expect(extractFurnishing(text).furnishing).toBe(expectedFurnishing);
});

it('removes the words that it reads', () => {
  expect(extractFurnishing('semi furnished Ruaka').remainingText).toBe(' ;  Ruaka');
});
