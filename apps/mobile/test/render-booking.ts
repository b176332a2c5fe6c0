import { createInMemoryApiClient } from './create-in-memory-api-client';
import { createPaidBooking, LISTING_TITLE } from './factories';
import type { ServerState } from './in-memory-api/in-memory-server';
import { renderSignedInApp } from './render-app';
import { openListItem, openTab } from './user-actions';

export async function openBookingScreen() {
  await openTab('My Bookings');
  await openListItem(LISTING_TITLE);
}

export async function renderBookingScreen(state: Partial<ServerState> = {}) {
  const apiClient = createInMemoryApiClient({ bookings: [createPaidBooking()], ...state });
  const app = await renderSignedInApp({ apiClient });
  await openBookingScreen();
  return app;
}
