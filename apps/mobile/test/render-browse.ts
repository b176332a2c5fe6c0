import { createFakeDevice } from './create-fake-device';
import { createInMemoryApiClient } from './create-in-memory-api-client';
import { createListing, LISTING_TITLE } from './factories';
import { renderSignedInApp, renderWithState } from './render-app';
import { openListItem, pressButton } from './user-actions';

import type { Booking } from '@house-hunting/domain/bookings/booking-schemas';
import type { Listing } from '@house-hunting/domain/listings/listing-schemas';

export function renderBrowse({ listings = [createListing()], device = createFakeDevice() } = {}) {
  return renderSignedInApp({ device, apiClient: createInMemoryApiClient({ listings }) });
}

export async function renderListingDetail(overrides: Partial<Listing> = {}) {
  const app = await renderBrowse({ listings: [createListing(overrides)] });
  await openListItem(LISTING_TITLE);
  return app;
}

export async function renderPayScreen(bookings: Booking[] = []) {
  const app = await renderWithState({ listings: [createListing()], bookings });
  await openListItem(LISTING_TITLE);
  await pressButton('Book');
  return app;
}
