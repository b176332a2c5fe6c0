import { screen } from '@testing-library/react-native';
import { createInMemoryApiClient } from '../create-in-memory-api-client';
import { createNotification } from '../factories';
import { renderSignedInApp, restartApp } from '../render-app';
import { advanceTime, dispatchEvent, pressButton } from '../user-actions';

const POLL_INTERVAL_MS = 60_000;

function createNotificationPage(overrides = {}) {
  const notification = createNotification(overrides);
  return { notifications: [notification], unreadCount: notification.isRead ? 0 : 1, nextCursor: null };
}

function renderWithNotification(overrides = {}) {
  const apiClient = createInMemoryApiClient();
  apiClient.listNotifications.mockResolvedValue(createNotificationPage(overrides));
  return renderSignedInApp({ apiClient });
}

async function readFeedOffline() {
  const app = await renderWithNotification();
  app.apiClient.state.isReachable = false;
  await dispatchEvent(() => app.apiClient.emitEvent({ type: 'unreachable' }));
  await pressButton('Notifications, 1 unread');
  return app;
}

it('marks the feed read while it is still open', async () => {
  const { apiClient } = await renderWithNotification();

  await pressButton('Notifications, 1 unread');

  expect(apiClient.markNotificationsRead.mock.calls).toEqual([[7]]);
});

it('keeps the New badge after a poll reports the notification as read', async () => {
  const { apiClient } = await renderWithNotification();
  await pressButton('Notifications, 1 unread');
  apiClient.listNotifications.mockResolvedValue(createNotificationPage({ isRead: true }));

  await advanceTime(POLL_INTERVAL_MS);

  expect(screen.getByText('New')).toBeOnTheScreen();
});

it('clears the bell after the feed was read offline', async () => {
  await readFeedOffline();

  await pressButton('Go back');

  expect(screen.getByRole('button', { name: 'Notifications' })).toBeOnTheScreen();
});

it('marks a feed that was read offline at the next launch', async () => {
  const app = await readFeedOffline();
  app.apiClient.state.isReachable = true;

  await restartApp(app);

  expect(app.apiClient.markNotificationsRead.mock.calls).toEqual([[7]]);
});

it('updates the bell while the user stays on Browse', async () => {
  const { apiClient } = await renderSignedInApp();
  apiClient.listNotifications.mockResolvedValue(createNotificationPage());

  await advanceTime(POLL_INTERVAL_MS);

  expect(screen.getByRole('button', { name: 'Notifications, 1 unread' })).toBeOnTheScreen();
});

it('names the booking when the listing was erased', async () => {
  await renderWithNotification({ listingTitle: null });

  await pressButton('Notifications, 1 unread');

  expect(screen.getByText('Booking HH7K2M9P · A home that is no longer listed')).toBeOnTheScreen();
});
