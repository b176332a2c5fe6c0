import { listComparisonRows } from '../../src/features/saved-listings/comparison/comparison-rows';
import { createListing, START_TIME } from '../factories';

const RIDE = { routes: ['46'], fromStage: 'Congo', toStage: 'Community', walkBeforeKm: 0.3, walkAfterKm: 0.6 };

function createSavedListing(overrides) {
  const listing = createListing({ rentKes: 10_000, monthlyChargesKes: 0, depositKes: 10_000, ...overrides });
  return { terms: listing, ...listing };
}

/** The texts of one row. The best ones end with an asterisk. */
function listCellTexts(rowName: string, listingOverrides: object[], commutes = undefined) {
  const rows = listComparisonRows(listingOverrides.map(createSavedListing), new Date(START_TIME), commutes);
  const { cells } = rows.find(({ name }) => name === rowName);
  return cells.map(({ text, isBest }) => `${text.replace('\u00a0', ' ')}${isBest ? '*' : ''}`);
}

describe('the monthly cost', () => {
  it.each([
    ['marks the lowest total', [{ monthlyChargesKes: 2000 }, { rentKes: 11_000 }], ['12,000', '11,000*']],
    ['marks each of two lowest totals', [{}, {}, { rentKes: 11_000 }], ['10,000*', '10,000*', '11,000']],
    ['marks nothing when all are equal', [{}, {}], ['10,000', '10,000']],
    ['prefers a total to an equal lower bound', [{ monthlyChargesKes: null }, {}], ['From 10,000', '10,000*']],
    [
      'marks nothing when a lower bound is the lowest',
      [{ rentKes: 7000, monthlyChargesKes: null }, {}],
      ['From 7,000', '10,000'],
    ],
    ['marks a reserved listing', [{ rentKes: 7000, availability: 'locked' }, {}], ['7,000*', '10,000']],
    [
      'ignores an unavailable listing',
      [{ rentKes: 7000, availability: 'unavailable' }, {}, { rentKes: 11_000 }],
      ['7,000', '10,000*', '11,000'],
    ],
    [
      'does not call uncached terms not stated',
      [{ terms: undefined }, { terms: undefined }],
      ['Not loaded yet', 'Not loaded yet'],
    ],
  ])('%s', (_description, listings, expectedTexts) => {
    expect(listCellTexts('monthly', listings)).toEqual(expectedTexts);
  });
});

it.each([
  ['moveIn', [{ rentKes: 5000, depositKes: null }, {}], ['Not stated', '20,000*']],
  [
    'moveIn',
    [{ agentFeeKes: 5000 }, { contactRoles: ['agent'], rentKes: 11_000 }, {}],
    ['25,000', 'From 21,000', '20,000*'],
  ],
  ['furnishing', [{}, { furnishing: 'full' }], ['Not stated', 'Fully furnished']],
  ['water', [{}, { waterDaysPerWeek: 7 }, { waterDaysPerWeek: 5 }], ['Not stated', 'Every day*', '5 days a week']],
  ['water', [{}, { waterDaysPerWeek: 0 }], ['Not stated', 'Not piped']],
  ['water', [{}, {}], ['Not stated', 'Not stated']],
  ['toilet', [{}, { toilet: 'shared' }, { toilet: 'private' }], ['Not stated', 'Shared', 'Private*']],
  ['toilet', [{}, { toilet: 'shared' }], ['Not stated', 'Shared']],
  ['floor', [{}, { floor: 0 }, { floor: 2 }], ['Not stated', 'Ground', '2nd']],
  ['vacancy', [{ vacancyConfirmedAt: '2027-01-05T06:00:00.000Z' }, {}], ['4 days ago', 'Today*']],
])('shows the row %s of %j as %j', (rowName, listings, expectedTexts) => {
  expect(listCellTexts(rowName, listings)).toEqual(expectedTexts);
});

describe('the commute', () => {
  it.each([
    [
      'prefers fewer rides to a shorter distance',
      [
        { distanceKm: 7, rides: [RIDE] },
        { distanceKm: 5, rides: [RIDE, RIDE] },
      ],
      ['One matatu*', 'Two matatus'],
    ],
    [
      'prefers the shorter of two single rides',
      [
        { distanceKm: 7, rides: [RIDE] },
        { distanceKm: 5, rides: [RIDE] },
      ],
      ['One matatu', 'One matatu*'],
    ],
    [
      'prefers a walk',
      [
        { distanceKm: 3, rides: [RIDE] },
        { distanceKm: 1.5, rides: [] },
      ],
      ['One matatu', 'Walk*'],
    ],
    [
      'uses distance alone when a route is unknown',
      [
        { distanceKm: 7, rides: [RIDE] },
        { distanceKm: 30, rides: [] },
      ],
      ['One matatu*', '30 km'],
    ],
  ])('%s', (_description, commutes, expectedTexts) => {
    const listings = commutes.map((commute) => ({ commute }));

    const texts = listCellTexts('commute', listings, {
      workplaceName: 'Upper Hill',
      getCommute: ({ commute }) => commute,
    });

    expect(texts).toEqual(expectedTexts);
  });
});
