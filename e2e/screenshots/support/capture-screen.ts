import { fileURLToPath } from 'node:url';
import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';
import { enableFontScale, setFontScale } from './font-scale.ts';
import { listKiswahiliProblems, setDeviceLanguage } from './kiswahili-checks.ts';

const OUTPUT_DIRECTORY = fileURLToPath(new URL('../../../screenshots', import.meta.url));
const MAX_CAPTURE_ATTEMPT_COUNT = 6;
// These check the browser's tab order, which the phone app does not have.
const BROWSER_ONLY_AXE_RULES = ['scrollable-region-focusable', 'aria-hidden-focus'];

const PHONE = { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 24 } };
const SMALL_PHONE = { viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } };
const ANDROID_PHONE = { viewport: { width: 360, height: 780 }, insets: { top: 24, bottom: 16 } };
// The flow continues in this variant.
const LIGHT_VARIANT = { name: 'light', colorScheme: 'light', languageTag: 'en-KE', ...PHONE };
const VARIANTS = [
  { name: 'small', colorScheme: 'light', languageTag: 'en-KE', ...SMALL_PHONE },
  { name: 'kiswahili', colorScheme: 'light', languageTag: 'sw-KE', ...SMALL_PHONE },
  { name: 'large-text', colorScheme: 'light', languageTag: 'en-KE', fontScale: 2, ...ANDROID_PHONE },
  { name: 'dark', colorScheme: 'dark', languageTag: 'en-KE', ...PHONE },
  LIGHT_VARIANT,
].filter(({ name }) => process.env.SCREENSHOT_VARIANTS?.split(',').includes(name) ?? true);

/** Runs in the page. The header of a screen with a photo overlays the top of its scroll view. */
function scrollBelowHeader(element) {
  element.style.scrollMarginTop = '130px';
  element.scrollIntoView();
}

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

  async function applyVariant({ colorScheme, languageTag, fontScale = 1, viewport, insets }) {
    // The language goes first: a change remounts some texts, which would lose their font scale limits.
    await setDeviceLanguage(page, languageTag);
    await setFontScale(page, fontScale);
    await devtools.send('Emulation.setSafeAreaInsetsOverride', { insets });
    await page.setViewportSize(viewport);
    await page.emulateMedia({ colorScheme });
  }

  if (VARIANTS.some(({ fontScale }) => fontScale)) await enableFontScale(page);
  await applyVariant(LIGHT_VARIANT);
  return async (screenName, scrollTarget) => {
    // A locator names its element by an English text, so it is resolved before the language changes.
    const scrollElement = await scrollTarget?.elementHandle();
    for (const variant of VARIANTS) {
      const description = `${screenName} (${variant.name})`;
      await applyVariant(variant);
      await scrollElement?.scrollIntoViewIfNeeded();
      await scrollElement?.evaluate(scrollBelowHeader);
      await saveStableScreenshot(page, `${OUTPUT_DIRECTORY}/${variant.name}/${screenName}.png`);
      if (variant.name === 'kiswahili') expect.soft(await listKiswahiliProblems(page), description).toEqual([]);
      if (variant.viewport === PHONE.viewport) expect.soft(await listSeriousViolations(page), description).toEqual([]);
    }
    await applyVariant(LIGHT_VARIANT);
  };
}
