import { EN_CATALOG as EN_DOMAIN } from '@house-hunting/domain/i18n/en-catalog';
import { SW_CATALOG as SW_DOMAIN } from '@house-hunting/domain/i18n/sw-catalog';
import { EN_CATALOG as EN_APP } from '../../../apps/mobile/src/i18n/en-catalog.ts';
import { SW_CATALOG as SW_APP } from '../../../apps/mobile/src/i18n/sw-catalog.ts';

// A shorter fragment, such as "a month", can also be part of a lister's own text.
const MIN_DISTINCTIVE_LENGTH = 25;

/** The parts of each text between its placeholders and tags. */
function listFragments(catalog) {
  return Object.values(catalog).flatMap((value) =>
    typeof value === 'string'
      ? value.split(/\{\{.*?\}\}|<\/?\w+>/).map((fragment) => fragment.trim())
      : listFragments(value),
  );
}

const KISWAHILI_FRAGMENTS = new Set(listFragments([SW_DOMAIN, SW_APP]));
const ENGLISH_FRAGMENTS = listFragments([EN_DOMAIN, EN_APP]).filter(
  (fragment) => /[a-z]{3}/i.test(fragment) && !KISWAHILI_FRAGMENTS.has(fragment),
);

function isEnglish(text) {
  const parts = text.split(' · ').map((part) => part.trim());
  return ENGLISH_FRAGMENTS.some(
    (fragment) => parts.includes(fragment) || (fragment.length >= MIN_DISTINCTIVE_LENGTH && text.includes(fragment)),
  );
}

function listVisibleTexts(page) {
  return page.evaluate(() =>
    [...document.querySelectorAll('[dir="auto"]')]
      .filter((element) => element.checkVisibility() && !element.closest('[aria-hidden="true"]'))
      .map((element) => ({
        text: element.textContent,
        isClipped: element.scrollWidth > element.clientWidth + 1 || element.getBoundingClientRect().width > innerWidth,
      })),
  );
}

/** Lists the English catalog texts that are on screen, and the Kiswahili ones that are cut off. */
export async function listKiswahiliProblems(page) {
  const texts = await listVisibleTexts(page);
  return [
    ...texts.filter(({ text }) => isEnglish(text)).map(({ text }) => `English: ${text}`),
    ...texts
      .filter(({ text, isClipped }) => isClipped && text !== '' && KISWAHILI_FRAGMENTS.has(text))
      .map(({ text }) => `Clipped: ${text}`),
  ];
}

/** The app reads the phone's language again whenever it returns to the foreground. */
export function setDeviceLanguage(page, languageTag) {
  return page.evaluate((tag) => {
    Object.defineProperty(navigator, 'languages', { value: [tag], configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, languageTag);
}
