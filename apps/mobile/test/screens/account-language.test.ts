import { createDeviceWithLanguages, switchDeviceToKiswahili } from '../device-actions';
import { renderSignedInApp } from '../render-app';
import { dispatchEvent } from '../user-actions';

it("saves the app's language in an account that has another", async () => {
  const { apiClient } = await renderSignedInApp({ device: createDeviceWithLanguages('sw-KE') });

  expect(apiClient.updateAccount.mock.calls).toEqual([[{ language: 'sw' }]]);
});

it("does not update an account that has the app's language", async () => {
  const { apiClient } = await renderSignedInApp();

  expect(apiClient.updateAccount).not.toHaveBeenCalled();
});

it('saves on reconnection a language that changed offline', async () => {
  const { apiClient, device } = await renderSignedInApp();
  await dispatchEvent(() => device.setConnected(false));
  await switchDeviceToKiswahili(device);
  expect(apiClient.state.user.language).toBe('en');

  await dispatchEvent(() => device.setConnected(true));

  expect(apiClient.state.user.language).toBe('sw');
});
