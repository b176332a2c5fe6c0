import { screen } from '@testing-library/react-native';
import { ApiError } from '../../src/api/api-error';
import { createInMemoryApiClient } from '../create-in-memory-api-client';
import { createListing, createPendingBooking } from '../factories';
import { renderSignedInApp } from '../render-app';
import { renderListingDetail } from '../render-browse';
import { advanceTime, pressButton } from '../user-actions';

const SEEN_TERMS = { toilet: 'private' } as const;
const EDITED_LISTING = createListing({ toilet: 'shared', version: 2 });

async function renderRefusedPayment() {
  const { apiClient } = await renderListingDetail(SEEN_TERMS);
  await pressButton('Book');
  apiClient.state.listings = [EDITED_LISTING];
  apiClient.startBooking.mockRejectedValueOnce(new ApiError('terms_changed'));
  await pressButton(/^Pay/);
  return apiClient;
}

it('shows no change for the listing that the seeker saw', async () => {
  await renderListingDetail(SEEN_TERMS);

  await pressButton('Book');

  expect(screen.queryByText('This home has changed')).not.toBeOnTheScreen();
});

it('shows the old and the new fact after terms_changed', async () => {
  await renderRefusedPayment();

  expect(screen.getByLabelText(/^Was .*(private|own)/i)).toBeOnTheScreen();
  expect(screen.getByText(/shared/i)).toBeOnTheScreen();
});

it('sends the new version once the changes are shown', async () => {
  const apiClient = await renderRefusedPayment();

  await pressButton(/^Pay/);

  expect(apiClient.startBooking).toHaveBeenLastCalledWith(expect.objectContaining({ listingVersion: 2 }));
});

it('shows a change that Pay finds when it reloads the listing', async () => {
  const { apiClient } = await renderListingDetail(SEEN_TERMS);
  apiClient.state.listings = [EDITED_LISTING];
  await advanceTime(10_000);

  await pressButton('Book');
  await advanceTime(100);

  expect(screen.getByText('This home has changed')).toBeOnTheScreen();
});

it('shows the current facts on Retry of an attempt for an earlier version', async () => {
  const booking = createPendingBooking({ listingVersion: 1 });
  const apiClient = createInMemoryApiClient({ listings: [EDITED_LISTING], bookings: [booking] });
  await renderSignedInApp({ apiClient });
  apiClient.state.bookings = [{ ...booking, status: 'failed', failReason: 'cancelled' }];
  await advanceTime(3000);

  await pressButton('Retry');

  expect(screen.getByText(/shared/i)).toBeOnTheScreen();
});
