import { screen } from '@testing-library/react-native';
import { createInMemoryApiClient } from '../create-in-memory-api-client';
import { createListing, LISTING_TITLE } from '../factories';
import { renderSignedInApp } from '../render-app';
import { advanceTime, openListItem, pressButton } from '../user-actions';

const SLOW_REQUEST_MS = 2000;

async function openSavedListingUnderReview() {
  const apiClient = createInMemoryApiClient();
  const savedListing = { ...createListing({ availability: 'unavailable' }), isUnderReview: true };
  apiClient.listSavedListings.mockResolvedValue({ savedListings: [savedListing] });
  await renderSignedInApp({ apiClient });
  await pressButton('Saved homes');
}

it('leaves a listing unsaved when its save request is slower than the removal', async () => {
  const apiClient = createInMemoryApiClient({ listings: [createListing()] });
  await renderSignedInApp({ apiClient });
  apiClient.addSavedListing.mockImplementation(async (id) => {
    await new Promise((resolve) => setTimeout(resolve, SLOW_REQUEST_MS));
    apiClient.state.savedListingIds = [id];
  });

  await pressButton('Save this home');
  await pressButton('Remove from saved homes');
  await advanceTime(SLOW_REQUEST_MS);

  expect(apiClient.state.savedListingIds).toEqual([]);
});

it('labels a saved listing that is under review', async () => {
  await openSavedListingUnderReview();

  expect(screen.getByText('Under review')).toBeOnTheScreen();
});

it('explains the review when that listing is opened', async () => {
  await openSavedListingUnderReview();

  await openListItem(LISTING_TITLE);

  expect(screen.getByText('This home is under review.')).toBeOnTheScreen();
});
