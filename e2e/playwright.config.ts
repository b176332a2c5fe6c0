import { existsSync } from 'node:fs';
import { defineConfig } from '@playwright/test';
import which from 'which';

const chromiumPath = process.env.CHROMIUM_PATH || which.sync('chromium', { nothrow: true });
if (!chromiumPath || !existsSync(chromiumPath)) {
  throw new Error('Cannot find Chromium. Put chromium on PATH, or set CHROMIUM_PATH to its executable.');
}

const DISABLED_FEATURES = [
  // Every new context would otherwise render the address bar's popups, which takes a second of CPU time.
  'WebUIOmniboxPopup',
  'WebUIOmniboxAimPopup',
  // Playwright's own list, which a second --disable-features replaces.
  'AimEnabled',
  'AvoidCorsURLLoaderRestartOnRedirect',
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'HttpsFirstBalancedModeAutoEnable',
  'HttpsUpgrades',
  'LensOverlay',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PaintHolding',
  'PreconnectToSearch',
  'SuppressFullscreenFromUnfocusedView',
  'ThirdPartyStoragePartitioning',
];

export default defineConfig({
  fullyParallel: true,
  workers: 2,
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    viewport: { width: 390, height: 844 },
    actionTimeout: 20_000,
    // The API server also serves the preview here, and its Content-Security-Policy forbids the map page's script.
    bypassCSP: true,
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: { executablePath: chromiumPath, args: [`--disable-features=${DISABLED_FEATURES.join(',')}`] },
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'contract', testDir: 'contract' },
    { name: 'tests', testDir: 'tests' },
    { name: 'screenshots', testDir: 'screenshots', timeout: 600_000, use: { deviceScaleFactor: 1.5 } },
  ],
});
