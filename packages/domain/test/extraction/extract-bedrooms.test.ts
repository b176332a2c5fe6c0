import { expect, it } from 'vitest';
import { extractBedrooms } from '../../src/extraction/extract-bedrooms.ts';

it.each([
  ['bedsita', ['bedsitter']],
  ['studio apartment', ['studio']],
  ['single room', ['room']],
  ['2br flat', ['apartment']],
  ['4 bedroom maisonette with dsq', ['house']],
  ['single lady', []],
])('reads the types of "%s" as %j', (text, expectedTypes) => {
  expect(extractBedrooms(text).types).toEqual(expectedTypes);
});

it('does not cap the bedroom count', () => {
  expect(extractBedrooms('five bedrooms').bedroomRanges).toEqual([{ min: 5, max: 5 }]);
});
