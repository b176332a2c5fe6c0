import type { DeviceLinks } from '@house-hunting/mobile/src/device/device';

// Read on load, before React Navigation rewrites the address.
const initialUrl = window.location.href;

export const links: DeviceLinks = {
  getInitialUrl: async () => initialUrl,
  // Opening a deep link reloads the page, so every link arrives through getInitialUrl.
  subscribeToUrls: () => () => undefined,
  async openUrl(url) {
    window.open(url, '_blank', 'noopener');
  },
  async openSettings() {
    window.alert('On a phone this opens Settings. In a browser, change the site permissions from the address bar.');
  },
};
