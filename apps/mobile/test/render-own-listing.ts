import { screen, userEvent } from '@testing-library/react-native';
import { createInMemoryApiClient } from './create-in-memory-api-client';
import { createListing, LISTING_TITLE } from './factories';
import { renderSignedInApp } from './render-app';
import { advanceFrame, openTab, pressButton, pressSheetButton } from './user-actions';

/** Opens My Listings with one listing. `updateListing` changes it on the server only. */
export async function renderOwnListing(overrides = {}) {
  const apiClient = createInMemoryApiClient({ listings: [createListing({ isOwner: true, ...overrides })] });
  const app = await renderSignedInApp({ apiClient });
  await openTab('My Listings');
  return {
    ...app,
    updateListing(changes) {
      apiClient.state.listings = apiClient.state.listings.map((listing) => ({ ...listing, ...changes }));
    },
  };
}

/** Unlike `pressButton`, this does not wait for the button's action to finish. */
export async function startButtonAction(name: string) {
  await userEvent.setup({ advanceTimers: jest.advanceTimersByTime }).press(screen.getByRole('button', { name }));
  await advanceFrame();
}

export async function selectListingAction(label: string) {
  await pressButton(`Actions for ${LISTING_TITLE}`);
  await pressSheetButton(label);
}
