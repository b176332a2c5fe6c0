import { createFakeDevice } from './create-fake-device';
import { advanceTime, dispatchEvent } from './user-actions';

import type { TestApp } from './render-app';

const REACHABILITY_PROBE_INTERVAL_MS = 5000;

export function createDeviceWithLanguages(...languageTags: string[]) {
  const device = createFakeDevice();
  device.getLanguageTags.mockReturnValue(languageTags);
  return device;
}

/** The app reads the phone's language when it returns to the foreground. */
export function switchDeviceToKiswahili(device: TestApp['device']) {
  device.getLanguageTags.mockReturnValue(['sw-KE']);
  return dispatchEvent(() => device.setForeground(true));
}

export function restoreConnection({ apiClient }: TestApp) {
  apiClient.state.isReachable = true;
  return advanceTime(REACHABILITY_PROBE_INTERVAL_MS);
}

/** The last message that the app posted to a map. */
export function getMapState(device: TestApp['device']) {
  return JSON.parse(device.postHtmlViewMessage.mock.lastCall[0]);
}
