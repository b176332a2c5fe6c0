import { listingSummarySchema } from '@house-hunting/domain/listings/listing-schemas';
import type { Ride } from '@house-hunting/domain/search/commute-schemas';
import { fireEvent, screen } from '@testing-library/react-native';
import { ApiError } from '../../src/api/api-error';
import { createListing, LISTING_TITLE } from '../factories';
import { restartApp, type TestApp } from '../render-app';
import { renderBrowse } from '../render-browse';
import { submitSearch, typeSearch } from '../search-actions';
import { advanceTime, enterText, openListItem, pressButton, pressElement } from '../user-actions';

const UPPER_HILL = { name: 'Upper Hill', lat: -1.298, lng: 36.814 };
const BRITAM = { name: 'Britam', lat: -1.298, lng: 36.813 };
const SOURCE = { name: 'Digital Matatus', year: 2019 };
const FIRST_RIDE = { routes: ['107'], fromStage: 'Ruaka', toStage: 'Odeon', walkBeforeKm: 0.2, walkAfterKm: 0.3 };
const SECOND_RIDE = { routes: ['7C'], fromStage: 'Kencom', toStage: 'NHIF', walkBeforeKm: 0.3, walkAfterKm: 0.6 };
const DELAY_MS = 500;

async function setWorkplace(text = 'Upper Hill') {
  await typeSearch(text);
  await pressButton(/^I work in/);
  await advanceTime(DELAY_MS);
}

async function openWorkplaceScreen() {
  await typeSearch('');
  await pressButton(/^Search from where I work/);
}

function getLastSearch({ apiClient }: TestApp) {
  return apiClient.searchListings.mock.lastCall?.[0];
}

describe('setting the workplace', () => {
  it('turns a typed area into the workplace and keeps the budget', async () => {
    const app = await renderBrowse();

    await setWorkplace('Upper Hill, KES 18,000');

    expect(getLastSearch(app)).toEqual({ workplace: UPPER_HILL, max: 18_000, sort: 'nearest' });
    expect(screen.getByText('Work in Upper Hill')).toBeOnTheScreen();
    expect(screen.getByText('Nearest to work')).toBeOnTheScreen();
  });

  it('finds a landmark', async () => {
    const app = await renderBrowse();
    const workplaces = [{ ...BRITAM, kind: 'stage' as const, regionName: 'Upper Hill' }];
    app.apiClient.suggestWorkplaces.mockResolvedValue({ workplaces });
    await openWorkplaceScreen();
    await enterText('Area, stage or landmark', 'brit');
    await advanceTime(DELAY_MS);

    await pressButton(/^Britam/);

    expect(getLastSearch(app)).toMatchObject({ workplace: BRITAM });
  });

  it('offers areas when the stages cannot load', async () => {
    const { apiClient } = await renderBrowse();
    apiClient.suggestWorkplaces.mockRejectedValue(new ApiError('offline', 'Offline'));
    await openWorkplaceScreen();

    await enterText('Area, stage or landmark', 'Gigiri');
    await advanceTime(DELAY_MS);

    expect(screen.getByRole('button', { name: /^Gigiri/ })).toBeOnTheScreen();
  });

  it('rounds a pin and names it after its area', async () => {
    const app = await renderBrowse();
    await openWorkplaceScreen();
    await pressButton('Set a pin on the map');
    const event = { type: 'backgroundPressed', coordinates: { lat: -1.29812, lng: 36.81377 } };
    await fireEvent(screen.getByLabelText(/^Map\./), 'message', JSON.stringify(event));

    await pressButton('I work here');

    expect(getLastSearch(app)).toMatchObject({ workplace: UPPER_HILL });
  });

  it('is offered by an empty result', async () => {
    const app = await renderBrowse({ listings: [] });
    await submitSearch('Upper Hill 18k');

    await pressButton('I work in Upper Hill');

    expect(getLastSearch(app)).toEqual({ workplace: UPPER_HILL, max: 18_000, sort: 'nearest' });
  });
});

describe('with a workplace', () => {
  it('keeps it after a restart', async () => {
    const app = await renderBrowse();
    await setWorkplace();

    await restartApp(app);

    expect(screen.getByText('Work in Upper Hill')).toBeOnTheScreen();
  });

  it('keeps it for a recent search that had none', async () => {
    const app = await renderBrowse();
    await submitSearch('Kinoo');
    await setWorkplace();
    await typeSearch('');

    await pressButton(/^Kinoo/);

    expect(getLastSearch(app)).toMatchObject({ areas: ['Kinoo, Kiambu'], workplace: UPPER_HILL });
  });

  it('returns to newest first after its removal', async () => {
    await renderBrowse();
    await setWorkplace();
    await typeSearch('');
    await pressButton(/^Work in Upper Hill/);

    await pressButton(/^Remove workplace/);
    await advanceTime(DELAY_MS);

    expect(screen.getByText('Newest first')).toBeOnTheScreen();
    expect(screen.queryByText('Work in Upper Hill')).not.toBeOnTheScreen();
  });

  it.each([
    ['Upper Hill', 'One matatu'],
    ['Nyali', 'Within 2 km'],
  ])('in %s filters by "%s"', async (areaName, label) => {
    const app = await renderBrowse();
    await setWorkplace(areaName);

    await pressElement('checkbox', label);

    expect(getLastSearch(app)).toMatchObject({ maxRides: 1 });
  });

  it('leaves it out of an alert without maxRides', async () => {
    const { apiClient } = await renderBrowse({ listings: [] });
    await setWorkplace('Upper Hill 18k');

    await pressButton('Tell me when one is listed');

    expect(apiClient.createSearchAlert).toHaveBeenCalledWith({ max: 18_000 });
  });

  it.each([
    [['2', '56', '102', '111'], 'Matatu 2, 56 or 102 · 7.6 km'],
    [['56'], 'Matatu 56 · 7.6 km'],
    [[], '7.6 km from work'],
  ])('shows the routes %j on a card as "%s"', async (routes, expectedText) => {
    const { apiClient } = await renderBrowse();
    const listing = { ...listingSummarySchema.parse(createListing()), commute: { distanceKm: 7.6, routes } };
    apiClient.searchListings.mockResolvedValue({ listings: [listing], listingCount: 1, nextCursor: null });

    await setWorkplace();

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});

describe("a listing's commute", () => {
  async function renderCommute(rides: Ride[], workplaceName = 'Upper Hill') {
    const { apiClient } = await renderBrowse();
    if (rides.length > 0)
      apiClient.listCommutes.mockResolvedValue({ commutes: [{ distanceKm: 11, rides }], source: SOURCE });
    await setWorkplace(workplaceName);
    await openListItem(LISTING_TITLE);
  }

  it('is not requested without a workplace', async () => {
    const { apiClient } = await renderBrowse();

    await openListItem(LISTING_TITLE);

    expect(apiClient.listCommutes).not.toHaveBeenCalled();
  });

  it('gives the stages of one ride, with the source and its year', async () => {
    await renderCommute([FIRST_RIDE]);

    expect(screen.getByText('To Ruaka stage')).toBeOnTheScreen();
    expect(screen.getByText('From Odeon stage')).toBeOnTheScreen();
    expect(screen.getByText('Routes from Digital Matatus, 2019. Ask at the stage.')).toBeOnTheScreen();
  });

  it('names the stage to change at between two rides', async () => {
    await renderCommute([FIRST_RIDE, SECOND_RIDE]);

    expect(screen.getByText('Change at Odeon')).toBeOnTheScreen();
    expect(screen.getByText('Walk 300 m to Kencom stage')).toBeOnTheScreen();
  });

  it.each([
    ['Ruaka', 'Close enough to walk'],
    ['Upper Hill', "In a straight line. We don't know a matatu route from here."],
    ['Nyali', 'In a straight line'],
  ])('without a ride to %s says "%s"', async (workplaceName, expectedText) => {
    await renderCommute([], workplaceName);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('gives the distance when the routes cannot load', async () => {
    const { apiClient } = await renderBrowse();
    apiClient.listCommutes.mockRejectedValue(new ApiError('timeout', 'Timeout'));
    await setWorkplace();

    await openListItem(LISTING_TITLE);

    expect(screen.getByText('11 km from work')).toBeOnTheScreen();
    expect(screen.getByText("The routes didn't load.")).toBeOnTheScreen();
  });
});
