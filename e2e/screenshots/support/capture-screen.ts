import { fileURLToPath } from 'node:url';
import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';

const OUTPUT_DIRECTORY = fileURLToPath(new URL('../../../screenshots', import.meta.url));
const MAX_CAPTURE_ATTEMPT_COUNT = 6;
// These check the browser's tab order, which the phone app does not have.
const BROWSER_ONLY_AXE_RULES = ['scrollable-region-focusable', 'aria-hidden-focus'];

const PHONE = { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 24 } };
// The flow continues in the last variant.
const VARIANTS = [
  { name: 'small', colorScheme: 'light', viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } },
  { name: 'dark', colorScheme: 'dark', ...PHONE },
  { name: 'light', colorScheme: 'light', ...PHONE },
];

/** Captures until two consecutive images are equal, so that photos and map tiles have faded in. */
async function saveStableScreenshot(page, path) {
  let previousImage = Buffer.alloc(0);
  for (let attemptCount = 0; attemptCount < MAX_CAPTURE_ATTEMPT_COUNT; attemptCount += 1) {
    const image = await page.screenshot({ path, animations: 'disabled' });
    if (image.equals(previousImage)) return;
    previousImage = image;
  }
}

async function listSeriousViolations(page) {
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().disableRules(BROWSER_ONLY_AXE_RULES).analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: nodeCount=${nodes.length}, firstNode=${nodes[0].html}`);
}

/** Returns a function that saves the current screen in every variant, and checks both themes with axe. */
export async function createScreenCapturer(page) {
  const devtools = await page.context().newCDPSession(page);
  await devtools.send('Emulation.setSafeAreaInsetsOverride', { insets: PHONE.insets });

  return async (screenName, scrollTarget) => {
    for (const { name, colorScheme, viewport, insets } of VARIANTS) {
      await devtools.send('Emulation.setSafeAreaInsetsOverride', { insets });
      await page.setViewportSize(viewport);
      await page.emulateMedia({ colorScheme });
      await scrollTarget?.scrollIntoViewIfNeeded();
      await scrollTarget?.evaluate((element) => element.scrollIntoView());
      await saveStableScreenshot(page, `${OUTPUT_DIRECTORY}/${name}/${screenName}.png`);
      if (name !== 'small') expect.soft(await listSeriousViolations(page), `${screenName} (${name})`).toEqual([]);
    }
  };
}
