import { NAIROBI_CENTER } from '@house-hunting/domain/geography/coordinates';
import { screen } from '@testing-library/react-native';
import { createListing, LISTING_TITLE, START_TIME } from '../factories';
import { type TestApp } from '../render-app';
import { renderBrowse } from '../render-browse';
import { SEARCH_FIELD_LABEL, submitSearch, typeSearch } from '../search-actions';
import { enterText, pressButton, pressElement } from '../user-actions';

const RUAKA = 'Ruaka, Kiambu';
const KINOO = 'Kinoo, Kiambu';
const EMPTY_PAGE = { listings: [], listingCount: 0, nextCursor: null };

function expectLastSearch({ apiClient }: TestApp, expectedParameters: object) {
  expect(apiClient.searchListings).toHaveBeenLastCalledWith({ sort: 'newest', ...expectedParameters }, undefined);
}

describe('a typed search', () => {
  it('sets every kind of filter', async () => {
    const app = await renderBrowse();

    await submitSearch('bedsitter or 1br Ruaka ama Kinoo elfu kumi, maji kila siku, choo ndani');

    expectLastSearch(app, {
      areas: [RUAKA, KINOO],
      bedrooms: [0, 1],
      max: 10_000,
      hasDailyWater: true,
      hasPrivateToilet: true,
    });
  });

  it('does not inherit the budget or size of the previous one', async () => {
    const app = await renderBrowse();
    await submitSearch('bedsitter ruaka 10k');

    await submitSearch('kinoo');

    expectLastSearch(app, { areas: [KINOO] });
  });

  it('removes the previous area when it excludes it', async () => {
    const app = await renderBrowse();
    await submitSearch('ruaka');

    await submitSearch('1br not Ruaka');

    expectLastSearch(app, { bedrooms: [1] });
  });

  it('stays in the previous area when it names none', async () => {
    const app = await renderBrowse();
    await submitSearch('bedsitter ruaka 10k');

    await submitSearch('nataka 2br');

    expectLastSearch(app, { areas: [RUAKA], bedrooms: [2] });
  });

  it('keeps the other chips and the area text when a chip is removed', async () => {
    const app = await renderBrowse();
    await typeSearch('bedsitter 10k ruak');

    await pressButton('Remove Bedsitter');
    await pressButton('Ruaka Kiambu');

    expectLastSearch(app, { areas: [RUAKA], max: 10_000 });
  });

  it('accepts a removed chip when it is typed again', async () => {
    await renderBrowse();
    await typeSearch('bedsitter');
    await pressButton('Remove Bedsitter');

    await enterText(SEARCH_FIELD_LABEL, 'bedsitter');

    expect(screen.getByRole('button', { name: 'Remove Bedsitter' })).toBeOnTheScreen();
  });

  it('sorts by distance for "near me"', async () => {
    const app = await renderBrowse();
    await submitSearch('ruaka');

    await submitSearch('1br near me');

    expectLastSearch(app, { bedrooms: [1], sort: 'nearest', near: NAIROBI_CENTER });
  });

  it('explains a denied location for "near me"', async () => {
    const { device } = await renderBrowse();
    device.location.requestPermission.mockResolvedValue('denied');

    await submitSearch('1br near me');

    expect(screen.getByText(/Location access is off/)).toBeOnTheScreen();
  });
});

describe('several areas', () => {
  it('are collected from the suggestions', async () => {
    const app = await renderBrowse();
    await typeSearch('2br ruak');
    await pressButton(`Add ${RUAKA}`);

    await enterText(SEARCH_FIELD_LABEL, 'kino');
    await pressButton('Kinoo Kiambu');

    expectLastSearch(app, { areas: [RUAKA, KINOO], bedrooms: [2] });
  });

  it('are added in Filters, which keeps the rest of the search', async () => {
    const app = await renderBrowse();
    await submitSearch('ruaka 10k');
    await pressButton(/^Filters/);

    await pressButton('Add area');
    await enterText('Add area', 'kino');
    await pressButton('Kinoo Kiambu');
    await pressButton(/^Show/);

    expectLastSearch(app, { areas: [RUAKA, KINOO], max: 10_000 });
  });

  it('stop at 5', async () => {
    await renderBrowse();
    await submitSearch('Ruaka or Kinoo or Juja or Ngong or Karen');

    await pressButton('Filters');

    expect(screen.getByText(/You can search 5 areas at once/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Add area' })).toBeNull();
  });
});

it('sets several bedroom counts, water, toilet and furnished in Filters', async () => {
  const app = await renderBrowse();
  await pressButton('Filters');

  await pressElement('checkbox', '2');
  await pressElement('checkbox', '1');
  await pressElement('checkbox', 'Water every day');
  await pressElement('checkbox', 'Private toilet');
  await pressElement('checkbox', 'Furnished');
  await pressButton(/^Show/);

  expectLastSearch(app, { bedrooms: [1, 2], hasDailyWater: true, hasPrivateToilet: true, isFurnished: true });
});

it('creates an alert with the filters of the search', async () => {
  const { apiClient } = await renderBrowse({ listings: [] });
  apiClient.createSearchAlert.mockResolvedValue({ id: '1', filters: {}, expiresAt: START_TIME });
  await submitSearch('furnished 2+ Ruaka or Kinoo own toilet');

  await pressButton('Tell me when one is listed');

  const expectedFilters = { areas: [RUAKA, KINOO], bedrooms: [2, 3], hasPrivateToilet: true, isFurnished: true };
  expect(apiClient.createSearchAlert).toHaveBeenCalledWith(expectedFilters);
});

describe('unmatched text', () => {
  it('stays the area when a listing has that area name, even one outside the other filters', async () => {
    const app = await renderBrowse();
    app.apiClient.searchListings.mockResolvedValue(EMPTY_PAGE);

    await submitSearch('natafuta 2br Upper Zawadi');

    expectLastSearch(app, { areas: ['Upper Zawadi'], bedrooms: [2] });
    expect(screen.queryByText(/We ignored/)).toBeNull();
  });

  it('is named and left out when no listing has it', async () => {
    const app = await renderBrowse();
    app.apiClient.getListingCount.mockResolvedValue({ listingCount: 0 });

    await submitSearch('2br with balcony');

    expectLastSearch(app, { bedrooms: [2] });
    expect(screen.getByText('We ignored “balcony”')).toBeOnTheScreen();
  });

  it('is named beside a recognized area', async () => {
    await renderBrowse();

    await submitSearch('ruaka with balcony');

    expect(screen.getByText('We ignored “balcony”')).toBeOnTheScreen();
  });
});

describe('an empty result', () => {
  async function renderOutdatedEmptyResult() {
    const { apiClient } = await renderBrowse({ listings: [] });
    await submitSearch('ruaka');
    apiClient.state.listings = [createListing()];
  }

  it('is reloaded when the search is repeated', async () => {
    await renderOutdatedEmptyResult();

    await submitSearch('ruaka');

    expect(screen.getByText(LISTING_TITLE)).toBeOnTheScreen();
  });

  it('is reloaded by "Show 1 home"', async () => {
    await renderOutdatedEmptyResult();
    await pressButton('Filters');

    await pressButton('Show 1 home');

    expect(screen.getByText(LISTING_TITLE)).toBeOnTheScreen();
  });

  it.each([
    ['ruaka 3k', false, 'The nearest price is KES 7,500', { areas: [RUAKA], max: 7500 }],
    ['ruaka 3k', true, 'The nearest price is KES 7,500, in another area', { max: 7500 }],
    ['above 90k', false, 'The nearest price is KES 7,500', { min: 7500 }],
  ])(
    'of "%s" leads to the nearest price (isOutsideAreas=%s)',
    async (text, isOutsideAreas, expectedText, expectedFilters) => {
      const app = await renderBrowse({ listings: [] });
      app.apiClient.getNearestRent.mockResolvedValueOnce({ rentKes: 7500, isOutsideAreas });
      await submitSearch(text);
      expect(screen.getByText(expectedText)).toBeOnTheScreen();

      await pressButton('Show homes at that price');

      expectLastSearch(app, expectedFilters);
    },
  );
});
