import { expect, it } from 'vitest';
import { extractFurnishing } from '../../src/extraction/extract-furnishing.ts';

it.each([
  ['Fully furnished studio', 'fully'],
  ['nyumba yenye fanicha', 'fully'],
  ['Semi-Furnished', 'partly'],
  ['partially furnished 2br', 'partly'],
  ['Unfurnished', 'unfurnished'],
  ['not furnished', 'unfurnished'],
  ['bila fanicha', 'unfurnished'],
  ['furnished and unfurnished units', undefined],
  ['has a fully furnished gym', undefined],
  ['2br in Ruaka', undefined],
])('reads the furnishing of "%s" as %s', (text, expectedFurnishing) => {
  expect(extractFurnishing(text).furnishing).toBe(expectedFurnishing);
});

it('removes the words that it reads', () => {
  expect(extractFurnishing('semi furnished Ruaka').remainingText).toBe(' ;  Ruaka');
});
