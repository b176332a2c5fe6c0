import { screen } from '@testing-library/react-native';
import { TRANSITION_MS } from '../../src/ui/tokens';
import { createDeviceWithLanguages, switchDeviceToKiswahili } from '../device-actions';
import { requestCode } from '../guest-actions';
import { renderApp, renderSignedInApp, restartApp } from '../render-app';
import { advanceTime, enterText, openTab, pressAndConfirm, pressButton, pressElement } from '../user-actions';

async function chooseKiswahiliInAccount() {
  await openTab('Account');
  await pressButton(/^Language/);
  await pressElement('radio', 'Kiswahili');
  await pressButton('Funga');
  await advanceTime(TRANSITION_MS);
}

describe("the phone's language", () => {
  it.each([
    [['sw-KE'], 'Tuma code'],
    [['fr-FR', 'sw-TZ'], 'Tuma code'],
    [['fr-FR'], 'Send code'],
  ])('%j labels the button %j', async (languageTags, expectedLabel) => {
    await renderApp({ device: createDeviceWithLanguages(...languageTags) });

    expect(screen.getByRole('button', { name: expectedLabel })).toBeOnTheScreen();
  });

  it('translates a visible toast', async () => {
    const { device } = await renderApp();
    await requestCode();
    await advanceTime(30_000);
    await pressButton('Send a new code');

    await switchDeviceToKiswahili(device);

    expect(screen.getByText('Tumetuma code mpya')).toBeOnTheScreen();
  });

  it('is read again when the app returns to the foreground', async () => {
    const { device } = await renderApp();

    await switchDeviceToKiswahili(device);

    expect(screen.getByRole('button', { name: 'Tuma code' })).toBeOnTheScreen();
  });
});

describe('the switch on Sign-in', () => {
  it('keeps a typed number', async () => {
    await renderApp();
    await enterText('Phone number', '0712 345 678');

    await pressButton('Kiswahili');

    expect(screen.getByLabelText('Namba ya simu')).toHaveDisplayValue('0712 345 678');
  });

  it("overrides the phone's language after a restart", async () => {
    const app = await renderApp({ device: createDeviceWithLanguages('sw-KE') });
    await pressButton('English');

    await restartApp(app, createDeviceWithLanguages('sw-KE'));

    expect(screen.getByRole('button', { name: 'Send code' })).toBeOnTheScreen();
  });
});

describe('the switch in Account', () => {
  it('translates the tabs', async () => {
    await renderSignedInApp();

    await chooseKiswahiliInAccount();

    expect(screen.getByRole('tab', { name: 'Matangazo' })).toBeOnTheScreen();
  });

  it('survives sign-out and a restart', async () => {
    const app = await renderSignedInApp();
    await chooseKiswahiliInAccount();

    await pressAndConfirm('Toka');
    await restartApp(app);

    expect(screen.getByRole('button', { name: 'Tuma code' })).toBeOnTheScreen();
  });
});
