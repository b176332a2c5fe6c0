import { screen } from '@testing-library/react-native';
import { changeLanguage } from 'i18next';
import { ApiError } from '../../src/api/api-error';
import { createListing, LISTING_ID, START_TIME } from '../factories';
import { createVerifierClient, renderDisputeCase, renderListingReview, renderOverview } from '../render-review';
import { createListerHistory, createOverview, createTakedownDecision } from '../review-factories';
import {
  advanceTime,
  dispatchEvent,
  enterText,
  openListItem,
  pressButton,
  pressElement,
  pressSheetButton,
} from '../user-actions';

const OPEN_REPORT = {
  id: 'report-1',
  reason: 'scam',
  note: 'They want a viewing fee.',
  createdAt: START_TIME,
} as const;

describe('the overview', () => {
  it("shows a queue's count and the age of its oldest item", async () => {
    const apiClient = createVerifierClient();
    apiClient.getOverview.mockResolvedValue(
      createOverview({ listings: { count: 8, oldestAt: '2027-01-08T10:00:00Z' } }),
    );

    await renderOverview(apiClient);

    expect(screen.getByRole('button', { name: 'Listings, 8 · oldest 20 h' })).toBeOnTheScreen();
  });

  it.each([
    ['2027-01-07T09:30:00Z', 'due in 3 h'],
    ['2027-01-07T03:30:00Z', 'overdue by 2 h'],
  ])('shows the deadline of a dispute from %s as "%s"', async (oldestAt, expectedText) => {
    const apiClient = createVerifierClient();
    apiClient.getOverview.mockResolvedValue(createOverview({ disputes: { count: 1, oldestAt } }));

    await renderOverview(apiClient);

    expect(screen.getByRole('button', { name: `Disputes, 1 · ${expectedText}` })).toBeOnTheScreen();
  });

  it('shows the answered bookings as a percentage', async () => {
    await renderOverview();

    expect(screen.getByText('91%')).toBeOnTheScreen();
  });

  it('sums the fees of the 7 days', async () => {
    await renderOverview();

    expect(screen.getByText(/^KES\s2,800$/)).toBeOnTheScreen();
    expect(screen.getByText('14 booking fees')).toBeOnTheScreen();
  });

  it('reloads the counts on return from a list', async () => {
    const { apiClient } = await renderOverview();
    await pressButton(/^Disputes/);
    apiClient.getOverview.mockResolvedValue(createOverview({ disputes: { count: 2, oldestAt: START_TIME } }));

    await pressButton('Go back');

    expect(screen.getByRole('button', { name: /^Disputes, 2 / })).toBeOnTheScreen();
  });

  it('opens a queue after its own request failed', async () => {
    const apiClient = createVerifierClient();
    apiClient.getOverview.mockRejectedValue(new ApiError('internal_error'));
    await renderOverview(apiClient);

    await pressButton('Reports');

    expect(screen.getByText('No open reports.')).toBeOnTheScreen();
  });
});

describe('a pending listing', () => {
  it('shows that it returned after a takedown, with that decision', async () => {
    await renderListingReview({ queueReason: 'taken_down', decisions: [createTakedownDecision()] });

    expect(screen.getByText('Submitted again after a takedown')).toBeOnTheScreen();
    expect(screen.getByText(/appears to be a scam.*Faith Njeri/s)).toBeOnTheScreen();
  });

  it("shows an earlier decision's preset reason in Kiswahili", async () => {
    await renderListingReview({ queueReason: 'taken_down', decisions: [createTakedownDecision()] });

    await dispatchEvent(() => changeLanguage('sw'));

    expect(screen.getByText(/la utapeli.*Faith Njeri/s)).toBeOnTheScreen();
  });

  it('offers the preset reasons in Kiswahili', async () => {
    await renderListingReview();
    await dispatchEvent(() => changeLanguage('sw'));

    await pressButton('Kataa');

    expect(screen.getByRole('radio', { name: 'Kagua kodi na deposit.' })).toBeOnTheScreen();
  });

  it('shows an open report until it is dismissed', async () => {
    await renderListingReview({ openReports: [OPEN_REPORT] });
    expect(screen.getByText('“They want a viewing fee.”')).toBeOnTheScreen();

    await pressButton('Dismiss report');

    expect(screen.queryByText('“They want a viewing fee.”')).toBeNull();
  });

  it('leads from its takedown to Suspend', async () => {
    await renderListingReview();
    await pressButton('Take down');
    await pressElement('radio', 'This listing appears to be a scam.');

    await pressSheetButton('Take down');

    expect(screen.getByRole('button', { name: 'Suspend this lister' })).toBeOnTheScreen();
  });

  it('sends the typed text beside a preset that was chosen after it', async () => {
    const { apiClient } = await renderListingReview();
    await pressButton('Take down');
    await enterText('Reason', 'No such building.');
    await pressElement('radio', 'This listing appears to be a scam.');

    await pressSheetButton('Take down');

    expect(apiClient.takeDownListing).toHaveBeenCalledWith(LISTING_ID, {
      reasonCode: 'scam',
      reason: 'No such building.',
    });
  });

  it.each([
    { openReports: [], expectedText: /keeps the reservation/ },
    { openReports: [OPEN_REPORT], expectedText: /gets a refund/ },
  ])('says on Reject that its seeker $expectedText', async ({ openReports, expectedText }) => {
    await renderListingReview({ listing: createListing({ status: 'pending', lockedUnitCount: 1 }), openReports });

    await pressButton('Reject');

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});

describe('a dispute', () => {
  it.each([
    ['Check listing', 'Take down'],
    ['View lister', 'Suspend this lister'],
  ])('leads through %s to %s', async (linkName, actionName) => {
    await renderDisputeCase();

    await pressButton(linkName);

    expect(screen.getByRole('button', { name: actionName })).toBeOnTheScreen();
  });

  it("shows the lister's reply", async () => {
    await renderDisputeCase({ listerReply: { text: 'Nobody came.', repliedAt: START_TIME } });

    expect(screen.getByText('Nobody came.')).toBeOnTheScreen();
  });

  it.each([
    [{ type: 'confirmed', slot: { date: '2027-01-09', period: 'evening' }, contactName: 'Joseph' }, 'Joseph confirmed'],
    [{ type: 'confirmed', slot: null, contactName: null }, 'The lister said that it is available'],
    [{ type: 'newer_type', slot: null, contactName: null }, 'Other event'],
  ])('shows the viewing event %j as "%s"', async (event, expectedText) => {
    await renderDisputeCase({ viewingEvents: [{ ...event, createdAt: START_TIME }] });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});

it('opens a lister from a search by phone number', async () => {
  const apiClient = createVerifierClient();
  apiClient.searchListers.mockResolvedValue({ listers: [createListerHistory().lister] });
  await renderOverview(apiClient);
  await pressButton('Find a payment or lister');
  await enterText('Receipt, phone or booking number', '0711 222 333');
  await advanceTime(2000);

  await openListItem('Grace Wanjiru');

  expect(apiClient.searchListers).toHaveBeenCalledWith('+254711222333');
  expect(screen.getByRole('button', { name: 'Suspend this lister' })).toBeOnTheScreen();
});
