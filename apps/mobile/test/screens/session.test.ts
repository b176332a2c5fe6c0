import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { ApiError } from '../../src/api/api-error';
import { DEFAULT_PREFERENCES } from '../../src/api/storage/preferences';
import { createInMemoryApiClient } from '../create-in-memory-api-client';
import { createListing, createPaidBooking, createUser, LISTING_ID, LISTING_TITLE } from '../factories';
import { createDeviceWithStorageV1 } from '../fixtures/storage-v1';
import { completeSignIn, requestCode } from '../guest-actions';
import { renderApp, renderSignedInApp, renderWithState } from '../render-app';
import { deleteAccount, rejectSession, signOut } from '../session-actions';
import { advanceTime, dispatchEvent, openTab, pressButton } from '../user-actions';

const LISTING_URL = `https://api.example.com/homes/${LISTING_ID}`;

describe('requesting a code', () => {
  it('sends nothing for an invalid number', async () => {
    const { apiClient } = await renderApp();

    await requestCode('0712');

    expect(screen.getByText(/Enter a Kenyan mobile number/)).toBeOnTheScreen();
    expect(apiClient.sendCode).not.toHaveBeenCalled();
  });

  it('keeps the number when the server is unreachable', async () => {
    await renderApp({ apiClient: createInMemoryApiClient({ isReachable: false }) });

    await requestCode('0141 000 001');

    expect(screen.getByText("Couldn't send code, try again")).toBeOnTheScreen();
    expect(screen.getByLabelText('Phone number')).toHaveDisplayValue('0141 000 001');
  });

  it('offers a new code after 30 s', async () => {
    const { apiClient } = await renderApp();
    await requestCode();
    await advanceTime(30_000);

    await pressButton('Send a new code');

    expect(apiClient.sendCode).toHaveBeenCalledTimes(2);
    expect(screen.getByText('Send a new code in 0:30')).toBeOnTheScreen();
  });
});

describe('entering a code', () => {
  it("uses the platform's autofill hint", async () => {
    await renderApp();

    await requestCode();

    const expectedHint = Platform.select({ android: 'sms-otp', ios: 'one-time-code' });
    expect(screen.getByLabelText('6-digit code')).toHaveProp('autoComplete', expectedHint);
  });

  it('accepts six autofilled digits that start with 0', async () => {
    const { apiClient } = await renderApp();

    await completeSignIn('012345');

    expect(apiClient.verifyCode).toHaveBeenCalledWith({
      phone: '+254712345678',
      code: '012345',
      idempotencyKey: expect.any(String),
    });
    expect(screen.getByRole('tab', { name: 'Browse' })).toBeSelected();
  });

  it('stores the token only in secure storage', async () => {
    const { device } = await renderApp();

    await completeSignIn();
    await dispatchEvent(() => device.setForeground(false));

    expect(JSON.stringify([...device.secureStorage.valuesByKey])).toContain('new-token');
    expect(JSON.stringify([...device.storage.valuesByKey])).not.toContain('new-token');
  });

  it.each([
    { errorCode: 'code_incorrect', expectedMessage: 'Code incorrect' },
    { errorCode: 'code_expired', expectedMessage: 'That code has expired or was already used. Send a new one.' },
  ] as const)('shows the message of $errorCode', async ({ errorCode, expectedMessage }) => {
    const { apiClient } = await renderApp();
    apiClient.verifyCode.mockRejectedValue(new ApiError(errorCode));

    await completeSignIn();

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  it('ends a lockout that elapsed while the phone slept', async () => {
    const { apiClient, device } = await renderApp();
    apiClient.verifyCode.mockRejectedValue(new ApiError('sign_in_locked', 'Locked', { retryAfterSeconds: 600 }));
    await completeSignIn();
    await dispatchEvent(() => device.setForeground(false));
    // No timer fires, as during Android's deep sleep.
    jest.setSystemTime(Date.now() + 600_000);

    await dispatchEvent(() => device.setForeground(true));

    expect(screen.queryByText('Too many wrong codes.')).toBeNull();
  });

  it('counts a lockout down', async () => {
    const { apiClient } = await renderApp();
    apiClient.verifyCode.mockRejectedValue(new ApiError('sign_in_locked', 'Locked', { retryAfterSeconds: 600 }));
    await completeSignIn();

    await advanceTime(5000);

    expect(screen.getByText('Too many wrong codes.')).toBeOnTheScreen();
    expect(screen.getByText('Try again in 9:55')).toBeOnTheScreen();
  });
});

describe('a link to a listing', () => {
  it('opens after a new user skips the name', async () => {
    const apiClient = createInMemoryApiClient({ listings: [createListing()], user: createUser({ displayName: '' }) });
    const { device } = await renderApp({ apiClient });
    await completeSignIn();
    await dispatchEvent(() => device.openDeepLink(LISTING_URL));

    await pressButton('Skip for now');

    expect(screen.getByRole('heading', { name: LISTING_TITLE })).toBeOnTheScreen();
  });

  it('says that a removed listing is no longer listed', async () => {
    const { device } = await renderSignedInApp();

    await dispatchEvent(() => device.openDeepLink(LISTING_URL));

    expect(screen.getByRole('heading', { name: 'This home is no longer listed.' })).toBeOnTheScreen();
  });
});

describe('ending a session', () => {
  it.each([
    { cause: 'sign-out', endSession: signOut, expectedKeys: ['drafts.v1.user-1', 'preferences.v1.user-1'] },
    { cause: 'a 401', endSession: rejectSession, expectedKeys: ['drafts.v1.user-1', 'preferences.v1.user-1'] },
    { cause: 'deletion', endSession: deleteAccount, expectedKeys: [] },
  ])('leaves only $expectedKeys in storage after $cause', async ({ endSession, expectedKeys }) => {
    const app = await renderApp({ device: createDeviceWithStorageV1() });

    await endSession(app);
    await advanceTime(1000);

    expect(app.device.secureStorage.valuesByKey).toEqual(new Map());
    expect([...app.device.storage.valuesByKey.keys()].sort()).toEqual(expectedKeys);
  });

  it('keeps Data saver and no other preference after sign-out', async () => {
    const { device } = await renderApp({ device: createDeviceWithStorageV1() });

    await signOut();

    const storedPreferences = JSON.parse(device.storage.valuesByKey.get('preferences.v1.user-1'));
    expect(storedPreferences).toEqual({ ...DEFAULT_PREFERENCES, isDataSaverOn: true });
  });

  it("deletes the drafts' photo files on deletion", async () => {
    const { device } = await renderApp({ device: createDeviceWithStorageV1() });

    await deleteAccount();

    expect(device.photos.deletePhoto).toHaveBeenCalledWith('draft-photo.jpg');
  });

  it('explains a 401 on the sign-in screen', async () => {
    await rejectSession(await renderSignedInApp());

    expect(screen.getByText('Your session has ended. Sign in again.')).toBeOnTheScreen();
  });

  it('signs out while the server is unreachable', async () => {
    await renderWithState({ isReachable: false });

    await signOut();

    expect(screen.getByRole('button', { name: 'Send code' })).toBeOnTheScreen();
  });

  it('lists the drafts again when the same user signs in after a 401', async () => {
    await rejectSession(await renderApp({ device: createDeviceWithStorageV1() }));

    await completeSignIn();
    await openTab('My Listings');

    expect(screen.getByText('Bedsitter near the stage')).toBeOnTheScreen();
  });

  it("does not list a user's drafts for the next user", async () => {
    const app = await renderApp({ device: createDeviceWithStorageV1() });
    await rejectSession(app);
    app.apiClient.state.user = createUser({ id: 'user-2' });

    await completeSignIn();
    await openTab('My Listings');

    expect(screen.getByText('No listings yet.')).toBeOnTheScreen();
  });

  it("does not show a user's cached bookings to the next user", async () => {
    const app = await renderWithState({ bookings: [createPaidBooking()] });
    await rejectSession(app);
    app.apiClient.state.user = createUser({ id: 'user-2' });
    app.apiClient.listBookings.mockRejectedValue(new ApiError('offline'));

    await completeSignIn();
    await openTab('My Bookings');

    expect(screen.getByText('No connection')).toBeOnTheScreen();
  });
});

it('deletes the exported data file on sign-out', async () => {
  const { device } = await renderSignedInApp();
  await signOut();

  expect(device.deleteSharedFiles).toHaveBeenCalled();
});
