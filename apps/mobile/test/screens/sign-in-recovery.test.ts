import { screen } from '@testing-library/react-native';
import { ApiError } from '../../src/api/api-error';
import { restoreConnection } from '../device-actions';
import { requestCode } from '../guest-actions';
import { renderApp, renderWithState, restartApp } from '../render-app';
import { signOut } from '../session-actions';
import { advanceTime, dispatchEvent, enterText, pressButton } from '../user-actions';

const HOURLY_LIMIT_ERROR = new ApiError('code_rate_limited', 'Limited', { retryAfterSeconds: 3300 });

async function openCodeEntry() {
  await enterText('Phone number', '0712 345 678');
  await pressButton('I already have a code');
}

describe('a code that the user already has', () => {
  it.each([new ApiError('timeout'), HOURLY_LIMIT_ERROR])('signs in after a $code error', async (error) => {
    const { apiClient } = await renderApp();
    apiClient.sendCode.mockRejectedValue(error);
    await requestCode();

    await pressButton('I already have a code');
    await enterText('6-digit code', '123456');

    expect(screen.getByRole('tab', { name: 'Browse' })).toBeSelected();
  });

  it('is not replaced after a restart', async () => {
    const app = await renderApp();
    await requestCode();
    await restartApp(app);

    await openCodeEntry();

    expect(screen.getByText(/^Use the newest code for/)).toBeOnTheScreen();
    expect(app.apiClient.sendCode).toHaveBeenCalledTimes(1);
  });

  it('needs a valid number', async () => {
    await renderApp();

    await pressButton('I already have a code');

    expect(screen.getByText(/Enter a Kenyan mobile number/)).toBeOnTheScreen();
  });

  it('can be replaced at once', async () => {
    await renderApp();
    await openCodeEntry();

    await pressButton('Send a new code');

    expect(screen.getByText(/^Sent to/)).toBeOnTheScreen();
  });
});

it('does not claim to have sent a code past the hourly limit', async () => {
  const { apiClient } = await renderApp();
  await requestCode();
  await pressButton('Change');
  apiClient.sendCode.mockRejectedValue(HOURLY_LIMIT_ERROR);

  await pressButton('Send code');

  expect(screen.getByText('Too many codes requested. Try again in 55 minutes.')).toBeOnTheScreen();
  expect(screen.queryByText(/^Sent to/)).not.toBeOnTheScreen();
});

describe('a code that could not be checked', () => {
  async function enterCodeOffline() {
    const app = await renderApp();
    await requestCode();
    app.apiClient.state.isReachable = false;
    await enterText('6-digit code', '123456');
    return app;
  }

  it('waits for the connection', async () => {
    await enterCodeOffline();

    expect(screen.getByText("We'll check your code when you're back online.")).toBeOnTheScreen();
  });

  it('signs in on reconnection', async () => {
    await restoreConnection(await enterCodeOffline());

    expect(screen.getByRole('tab', { name: 'Browse' })).toBeSelected();
  });

  it('signs in with Try again after a timeout', async () => {
    const { apiClient } = await renderApp();
    await requestCode();
    apiClient.verifyCode.mockRejectedValueOnce(new ApiError('timeout'));
    await enterText('6-digit code', '123456');

    await pressButton('Try again');

    expect(screen.getByRole('tab', { name: 'Browse' })).toBeSelected();
  });
});

it('does not submit an incorrect code again on reconnection', async () => {
  const { apiClient, device } = await renderApp();
  await requestCode();
  apiClient.verifyCode.mockRejectedValue(new ApiError('code_incorrect'));
  await enterText('6-digit code', '123456');

  await dispatchEvent(() => device.setConnected(false));
  await dispatchEvent(() => device.setConnected(true));

  expect(apiClient.verifyCode).toHaveBeenCalledTimes(1);
});

describe('the token of an offline sign-out', () => {
  async function signOutOffline() {
    const app = await renderWithState({ isReachable: false });
    await signOut();
    app.apiClient.signOut.mockClear();
    return app;
  }

  it('is revoked on reconnection', async () => {
    const app = await signOutOffline();

    await restoreConnection(app);

    expect(app.apiClient.signOut.mock.calls).toEqual([['token']]);
  });

  it('is revoked at the next launch', async () => {
    const app = await signOutOffline();
    app.apiClient.state.isReachable = true;

    await restartApp(app);

    expect(app.apiClient.signOut.mock.calls).toEqual([['token']]);
  });

  it('is revoked a minute after a timeout', async () => {
    const app = await signOutOffline();
    app.apiClient.signOut.mockRejectedValueOnce(new ApiError('timeout'));
    await restoreConnection(app);

    await advanceTime(60_000);

    expect(app.apiClient.signOut.mock.calls).toEqual([['token'], ['token']]);
  });

  it('is deleted from the phone when the server no longer knows it', async () => {
    const app = await signOutOffline();
    app.apiClient.signOut.mockRejectedValue(new ApiError('unauthenticated'));

    await restoreConnection(app);

    expect(app.device.secureStorage.valuesByKey).toEqual(new Map());
  });
});
