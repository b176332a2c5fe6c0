import { describe, expect, it } from 'vitest';
import { AREAS, getAreaLabel } from '../../src/gazetteer/areas.ts';
import { normalizeAreaName } from '../../src/gazetteer/normalize-area-name.ts';
import { parseSearchQuery } from '../../src/search/parse-search-query.ts';

describe('parseSearchQuery', () => {
  it.each([
    ['bedsitter ruaka 10k', { areaText: 'ruaka', beds: 0, max: 10_000 }],
    ['2br kilimani under 60,000', { areaText: 'kilimani', beds: 2, max: 60_000 }],
    ['one bedroom south b 15-20k', { areaText: 'south b', beds: 1, min: 15_000, max: 20_000 }],
    ['25000 Kilimani 1 BR', { areaText: 'Kilimani', beds: 1, max: 25_000 }],
    ['2 bed, Ruaka, 25k, wifi', { areaText: 'Ruaka', beds: 2, max: 25_000, amenities: ['wifi'] }],
    ['', { areaText: '' }],
  ])('splits "%s" into an area and filters', (text, expected) => {
    expect(parseSearchQuery(text)).toStrictEqual({ amenities: [], ...expected });
  });

  it.each([
    ['bedsita', 0],
    ['bed-sitter', 0],
    ['bedseater', 0],
    ['studio', 0],
    ['single room', 0],
    ['1bdrm', 1],
    ['1b', 1],
    ['1 b/r', 1],
    ['one-bedroomed', 1],
    ['1 or 2 bedroom', 1],
    ['2 bed', 2],
    ['two bed room', 2],
    ['2 bedro', 2],
    ['2bd', 2],
    ['3+ beds', 3],
    ['five bedrooms', 3],
  ])('reads "%s" as beds=%i', (text, beds) => {
    expect(parseSearchQuery(`ruaka ${text}`)).toEqual({ areaText: 'ruaka', beds, amenities: [] });
  });

  it.each([
    ['ksh 8,500/=', 8500],
    ['Kshs.8500/-', 8500],
    ['8500ksh', 8500],
    ['8.5k', 8500],
    ['@8500 bob', 8500],
    ['10 000', 10_000],
    ['10.000', 10_000],
    ['10,000.00', 10_000],
    ['10 thousand', 10_000],
    ['10k per month', 10_000],
    ['10k/month', 10_000],
    ['below 12k', 12_000],
    ['under 12', 12_000],
    ['<12k', 12_000],
    ['not more than KES 12,000', 12_000],
    ['12k or less', 12_000],
  ])('reads "%s" as max=%i', (text, max) => {
    expect(parseSearchQuery(`ruaka ${text}`)).toEqual({ areaText: 'ruaka', max, amenities: [] });
  });

  it.each(['from 20k', 'above 20,000', 'at least 20k', 'not less than 20k', '20k+', '20k and above'])(
    'reads "%s" as min=20000',
    (text) => {
      expect(parseSearchQuery(`ruaka ${text}`)).toEqual({ areaText: 'ruaka', min: 20_000, amenities: [] });
    },
  );

  it.each([
    '15-20k',
    '15k - 20k',
    '15,000–20,000',
    'from 15k to 20k',
    'between 15 and 20k',
    'min 15k max 20k',
    '20k-15k',
  ])('reads "%s" as min=15000 and max=20000', (text) => {
    expect(parseSearchQuery(`ruaka ${text}`)).toEqual({ areaText: 'ruaka', min: 15_000, max: 20_000, amenities: [] });
  });

  it.each([
    ['Githurai 44 bedsitter', { areaText: 'Githurai 44', beds: 0 }],
    ['githurai 44 8000', { areaText: 'githurai 44', max: 8000 }],
    ['githurai 44 10 000', { areaText: 'githurai 44', max: 10_000 }],
    ['githurai 44 - 10k', { areaText: 'githurai 44', max: 10_000 }],
    ['section 58-60k', { areaText: 'section 58', max: 60_000 }],
    ['section 58 100k', { areaText: 'section 58', max: 100_000 }],
    ['section 58 15-20k', { areaText: 'section 58', min: 15_000, max: 20_000 }],
    ['umoja 1 2 bedroom', { areaText: 'umoja 1', beds: 2 }],
  ])('keeps the number in the area name of "%s"', (text, expected) => {
    expect(parseSearchQuery(text)).toEqual({ amenities: [], ...expected });
  });

  it.each([
    ['with running water', ['water']],
    ['na maji', ['water']],
    ['free wi-fi', ['wifi']],
    ['gated community', ['security']],
    ['kplc tokens', ['electricity_token']],
    ['borehole water', ['borehole']],
    ['with wifi and parking', ['wifi', 'parking']],
    ['no parking', []],
  ])('reads "%s" as amenities=%j', (text, amenities) => {
    expect(parseSearchQuery(`ruaka ${text}`)).toEqual({ areaText: 'ruaka', amenities });
  });

  it.each([
    ['house for rent in Kahawa West', 'Kahawa West'],
    ["I'm looking for a bedsitter near JKUAT", 'JKUAT'],
    ['apartments to let along Thika Rd.', 'Thika Rd'],
    ['natafuta keja rongai', 'rongai'],
    ['houses for rent', ''],
  ])('removes the filler words of "%s"', (text, expectedAreaText) => {
    expect(parseSearchQuery(text).areaText).toBe(expectedAreaText);
  });

  it.each([
    ['2br kilim', 'kilim'],
    ['at', 'at'],
  ])('keeps the unfinished word of "%s"', (text, expectedAreaText) => {
    expect(parseSearchQuery(text).areaText).toBe(expectedAreaText);
  });

  it.each(['0712345678', '500', '5000000'])('does not read %s as an amount', (text) => {
    expect(parseSearchQuery(text)).toEqual({ areaText: text, amenities: [] });
  });

  it('preserves every label and alias of the gazetteer', () => {
    const names = AREAS.flatMap((area) => [getAreaLabel(area), ...area.aliases]);

    const alteredNames = names.filter(
      (name) => normalizeAreaName(parseSearchQuery(`2br house in ${name} 25k`).areaText) !== normalizeAreaName(name),
    );

    expect(alteredNames).toEqual([]);
  });
});
