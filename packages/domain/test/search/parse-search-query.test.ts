import { describe, expect, it } from 'vitest';
import { AREAS, findArea, getAreaLabel } from '../../src/gazetteer/areas.ts';
import { findTypedArea, parseSearchQuery } from '../../src/search/parse-search-query.ts';

const EMPTY_QUERY = { areas: [], beds: [], amenities: [], unmatchedText: '' };
const RUAKA_QUERY = { ...EMPTY_QUERY, areas: ['Ruaka, Kiambu'] };

function parseAreaLabels(text: string) {
  return parseSearchQuery(text).areas.map((name) => name.split(',')[0]);
}

it.each([
  ['bedsitter ruaka 10k', { ...RUAKA_QUERY, beds: [0], max: 10_000 }],
  ['2 bed, Ruaka, 25k, wifi', { ...RUAKA_QUERY, beds: [2], max: 25_000, amenities: ['wifi'] }],
  ['25000 Ruaka 1 BR', { ...RUAKA_QUERY, beds: [1], max: 25_000 }],
  ['one bedroom south b 15-20k', { ...EMPTY_QUERY, areas: ['South B, Nairobi'], beds: [1], min: 15_000, max: 20_000 }],
  ['tunatafuta nyumba ya vyumba vitatu Ruaka elfu arobaini', { ...RUAKA_QUERY, beds: [3], max: 40_000 }],
  ['', EMPTY_QUERY],
])('splits "%s" into filters', (text, expectedQuery) => {
  expect(parseSearchQuery(text)).toStrictEqual(expectedQuery);
});

describe('bedrooms', () => {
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
    ['2 bed', 2],
    ['two bed room', 2],
    ['2 bedro', 2],
    ['2bd', 2],
    ['3+ beds', 3],
    ['five bedrooms', 3],
    ['chumba kimoja', 0],
    ['sq', 0],
    ['chumba kimoja cha kulala', 1],
    ['bedroom mbili', 2],
    ['vyumba 2', 2],
    ['3br with dsq', 3],
    ['1br not a bedsitter', 1],
  ])('reads "%s" as %i', (text, beds) => {
    expect(parseSearchQuery(`ruaka ${text}`)).toEqual({ ...RUAKA_QUERY, beds: [beds] });
  });

  it.each([
    ['1 or 2 bedroom', [1, 2]],
    ['studio/1br', [0, 1]],
    ['vyumba viwili au vitatu', [2, 3]],
    ['1-3 bedrooms', [1, 2, 3]],
    ['2+', [2, 3]],
    ['2 bedrooms or more', [2, 3]],
    ['at least one bedroom', [1, 2, 3]],
    ['up to 1 bedroom', [0, 1]],
  ])('reads "%s" as %j', (text, beds) => {
    expect(parseSearchQuery(`ruaka ${text}`)).toEqual({ ...RUAKA_QUERY, beds });
  });
});

describe('rent', () => {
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
    ['12', 12_000],
    ['12kpm', 12_000],
    ["can't go above 12k", 12_000],
    ['isiyozidi elfu kumi na mbili', 12_000],
    ['sitaki zaidi ya 12k', 12_000],
    ['12k kwenda chini', 12_000],
    ['elfu sita na nusu', 6500],
    ['elfu mbili na mia tano', 2500],
    ['ngiri nane', 8000],
    ['9 thao', 9000],
    ['laki moja na nusu', 150_000],
    ['twenty five thousand', 25_000],
    ['deposit 10k rent 12k', 12_000],
    ['12k deposit 2 months', 12_000],
    ['12k, water 500', 12_000],
    ['12k from March 2027', 12_000],
    ['12k within 15 minutes', 12_000],
    ['tarehe 5 12k', 12_000],
  ])('reads "%s" as max=%i', (text, max) => {
    expect(parseSearchQuery(`ruaka ${text}`)).toEqual({ ...RUAKA_QUERY, max });
  });

  it.each([
    'from 20k',
    'above 20,000',
    'at least 20k',
    'not less than 20k',
    '20k+',
    '20k and above',
    'zaidi ya 20k',
    'kuanzia elfu ishirini',
    'isipungue 20k',
  ])('reads "%s" as min=20000', (text) => {
    expect(parseSearchQuery(`ruaka ${text}`)).toEqual({ ...RUAKA_QUERY, min: 20_000 });
  });

  it.each([
    '15-20k',
    '15k - 20k',
    '15,000–20,000',
    'from 15k to 20k',
    'between 15 and 20k',
    'min 15k max 20k',
    '20k-15k',
    '15k or 20k',
    'kati ya 15k na 20k',
    'elfu kumi na tano hadi ishirini',
  ])('reads "%s" as min=15000 and max=20000', (text) => {
    expect(parseSearchQuery(`ruaka ${text}`)).toEqual({ ...RUAKA_QUERY, min: 15_000, max: 20_000 });
  });

  it.each([
    '0712345678',
    '500',
    '5000000',
    'from February 2027',
    'by 1/3/2027',
    'from 15th',
    '1200 sq ft',
    '500m from the stage',
    'family of 5',
    'phase 4',
    'deposit isizidi 5k',
  ])('reads no rent in "%s"', (text) => {
    const { min, max } = parseSearchQuery(`ruaka ${text}`);

    expect([min, max]).toEqual([undefined, undefined]);
  });

  it.each([
    ['Githurai 44 bedsitter', { areas: ['Githurai 44, Nairobi'], beds: [0] }],
    ['githurai 44 8000', { areas: ['Githurai 44, Nairobi'], max: 8000 }],
    ['githurai 44 10 000', { areas: ['Githurai 44, Nairobi'], max: 10_000 }],
    ['githu 44 - 10k', { areas: ['Githurai 44, Nairobi'], max: 10_000 }],
    ['section 58-60k', { areas: ['Section 58, Nakuru'], max: 60_000 }],
    ['section 58 100k', { areas: ['Section 58, Nakuru'], max: 100_000 }],
    ['section 58 15-20k', { areas: ['Section 58, Nakuru'], min: 15_000, max: 20_000 }],
    ['umoja 1 2 bedroom', { areas: ['Umoja 1, Nairobi'], beds: [2] }],
    ['umoja 2 elfu sita', { areas: ['Umoja 2, Nairobi'], max: 6000 }],
  ])('keeps the number in the area name of "%s"', (text, expectedFilters) => {
    expect(parseSearchQuery(text)).toEqual({ ...EMPTY_QUERY, ...expectedFilters });
  });
});

describe('amenities', () => {
  it.each([
    ['with running water', ['water']],
    ['na maji', ['water']],
    ['free wi-fi', ['wifi']],
    ['gated community', ['security']],
    ['kplc tokens', ['electricity_token']],
    ['borehole water', ['borehole']],
    ['with wifi and parking', ['wifi', 'parking']],
    ['no parking', []],
  ])('reads "%s" as %j', (text, amenities) => {
    expect(parseSearchQuery(`ruaka ${text}`)).toEqual({ ...RUAKA_QUERY, amenities });
  });

  it.each(['water 24/7', 'maji kila siku', 'no water rationing'])('reads "%s" as water every day', (text) => {
    expect(parseSearchQuery(text)).toEqual({ ...EMPTY_QUERY, hasDailyWater: true });
  });

  it.each(['furnished', 'fully furnished', 'semi-furnished', 'yenye fanicha'])('reads "%s" as furnished', (text) => {
    expect(parseSearchQuery(text)).toEqual({ ...EMPTY_QUERY, isFurnished: true });
  });

  it.each(['unfurnished', 'not furnished', 'furnished or unfurnished', 'bila fanicha'])(
    'reads no filter in "%s"',
    (text) => {
      expect(parseSearchQuery(text)).toEqual(EMPTY_QUERY);
    },
  );

  it.each(['own toilet', 'choo ndani', 'self-contained'])('reads "%s" as a private toilet', (text) => {
    expect(parseSearchQuery(text)).toEqual({ ...EMPTY_QUERY, hasPrivateToilet: true });
  });
});

describe('areas', () => {
  it.each([
    ['house for rent in Kahawa West', ['Kahawa West']],
    ["I'm looking for a bedsitter near JKUAT", ['JKUAT']],
    ['apartments to let along Thika Rd.', ['Thika Road']],
    ['keja tao', ['Nairobi CBD']],
    ['1br Nyeri tao', ['Nyeri Town']],
    ['1br Ngara near town', ['Ngara']],
    ['2br Koma', ['Komarock']],
    ['2br Vasha', ['Naivasha']],
    ['1br kitengla', ['Kitengela']],
    ['1br Tena', ['Tena']],
    ['Ruaka ama Banana', ['Ruaka', 'Banana']],
    ['Kilimani, Kileleshwa, Lavington', ['Kilimani', 'Kileleshwa', 'Lavington']],
    ['Kimbo, Ruiru', ['Kimbo']],
    ['Sarit Centre, Westlands, Nairobi', ['Westlands']],
    ['Kitengela Nairobi', ['Kitengela']],
    ['I work in Upper Hill, want a bedsitter in Kibera', ['Kibera']],
    ['Umoja but not Kayole', ['Umoja']],
  ])('reads "%s" as %j', (text, expectedLabels) => {
    expect(parseAreaLabels(text)).toEqual(expectedLabels);
  });

  it.each(['nahitaji bedsitter haraka', 'mahali salama', '1br near Naivas', 'pet friendly park', '1br Kitale Lane'])(
    'reads no area in "%s"',
    (text) => {
      expect(parseSearchQuery(text).areas).toEqual([]);
    },
  );

  it('chooses between equal names by the county', () => {
    expect(parseSearchQuery('2br Milimani Kakamega').areas).toEqual(['Milimani, Kakamega']);
  });

  it('keeps the first 5 areas', () => {
    expect(parseSearchQuery('Ruaka or Kinoo or Juja or Ngong or Karen or Nyali').areas).toHaveLength(5);
  });

  it.each(['near me', 'karibu na mimi'])('reads "%s" as the position of the user', (text) => {
    expect(parseSearchQuery(`2br ${text}`)).toEqual({ ...EMPTY_QUERY, beds: [2], isNearMe: true });
  });

  it('finds every label and alias of an estate, road or university inside a phrase', () => {
    const names = AREAS.filter(({ kind }) => ['estate', 'road', 'university'].includes(kind))
      .flatMap((area) => [getAreaLabel(area), ...area.aliases])
      // "Mjini" means "in town", and "/" means "or".
      .filter((name) => name !== 'Mjini' && !name.includes('/'));

    const missedNames = names.filter(
      (name) => parseSearchQuery(`2br house in ${name} 25k`).areas.join() !== findArea(name)?.name,
    );

    expect(missedNames).toEqual([]);
  });
});

it.each([
  ['natafuta bedsitter Sunrise Court 8k', 'Sunrise Court'],
  ['1br ruaka with a lift', 'lift'],
  ['2br kilim', 'kilim'],
  ['houses for rent', ''],
])('leaves of "%s" the unmatched text "%s"', (text, expectedText) => {
  expect(parseSearchQuery(text).unmatchedText).toBe(expectedText);
});

describe('findTypedArea', () => {
  it.each([
    ['bedsitter 10k kaha', { areaText: 'kaha', earlierAreas: [] }],
    ['1br Ruaka or kin', { areaText: 'kin', earlierAreas: ['Ruaka, Kiambu'] }],
    ['nataka 2br', { areaText: '', earlierAreas: [] }],
    ['at', { areaText: 'at', earlierAreas: [] }],
  ])('splits "%s"', (text, expectedResult) => {
    expect(findTypedArea(text)).toEqual(expectedResult);
  });
});
