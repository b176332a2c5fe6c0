import { expect, it } from 'vitest';
import { listExcludedAreas } from '../../src/extraction/extract-areas.ts';
import { findTypedArea, parseSearchQuery } from '../../src/search/parse-search-query.ts';

const EXCLUSIONS = [
  'not Kayole',
  'bedsitter isipokuwa Kayole 8k',
  'popote lakini sio Kayole',
  'anywhere but Kayole',
  '1br not in Kayole',
  'not Kayole or Dandora',
  'except Kayole, Dandora and Umoja',
  'sitaki Kayole wala Dandora',
  'not Kay',
];

it.each(EXCLUSIONS)('searches no area and no text for "%s"', (text) => {
  expect(parseSearchQuery(text)).toMatchObject({ areas: [], unmatchedText: '' });
});

it.each(EXCLUSIONS)('suggests no area for "%s"', (text) => {
  expect(findTypedArea(text)).toEqual({ areaText: '', earlierAreas: [] });
});

it.each(['Ruaka not Kayole', 'not Kayole, Ruaka', 'sio Kayole, nataka Ruaka', 'not far from Ruaka'])(
  'searches Ruaka for "%s"',
  (text) => {
    expect(parseSearchQuery(text).areas).toEqual(['Ruaka, Kiambu']);
  },
);

it('lists every area of an excluded name', () => {
  expect(listExcludedAreas('Ruaka, not Kayole')).toEqual(['Kayole, Nairobi', 'Kayole, Nakuru']);
});
