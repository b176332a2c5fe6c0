import { EN_CATALOG as EN_DOMAIN } from '@house-hunting/domain/i18n/en-catalog';
import { SW_CATALOG as SW_DOMAIN } from '@house-hunting/domain/i18n/sw-catalog';
import { EN_CATALOG as EN_APP } from '../../../apps/mobile/src/i18n/en-catalog.ts';
import { SW_CATALOG as SW_APP } from '../../../apps/mobile/src/i18n/sw-catalog.ts';

// A shorter fragment, such as "a month", can also be part of a lister's own text.
const MIN_DISTINCTIVE_LENGTH = 25;
const PLACEHOLDER_PATTERN = /\{\{.*?\}\}/;

/** Each text of `catalog` that has a word of its own, without its tags. */
function listTemplates(catalog) {
  return Object.values(catalog)
    .flatMap((value) => (typeof value === 'string' ? value.replace(/<\/?\w+>/g, '') : listTemplates(value)))
    .filter((template) => /[a-z]{3}/i.test(template.split(PLACEHOLDER_PATTERN).join(' ')));
}

/** Matches `template` as a whole, with any values in its placeholders. */
function createPattern(template) {
  return new RegExp(`^${template.split(PLACEHOLDER_PATTERN).map(RegExp.escape).join('.+')}$`, 's');
}

const ENGLISH_TEMPLATES = listTemplates([EN_DOMAIN, EN_APP]);
const ENGLISH_PATTERNS = ENGLISH_TEMPLATES.map(createPattern);
const KISWAHILI_PATTERNS = listTemplates([SW_DOMAIN, SW_APP]).map(createPattern);
const DISTINCTIVE_ENGLISH_FRAGMENTS = ENGLISH_TEMPLATES.flatMap((template) =>
  template.split(PLACEHOLDER_PATTERN),
).filter((fragment) => fragment.length >= MIN_DISTINCTIVE_LENGTH);

const matchesAny = (patterns, text) => patterns.some((pattern) => pattern.test(text));

function isEnglish(text) {
  const parts = text.split(' · ').map((part) => part.trim());
  return (
    parts.some((part) => matchesAny(ENGLISH_PATTERNS, part) && !matchesAny(KISWAHILI_PATTERNS, part)) ||
    DISTINCTIVE_ENGLISH_FRAGMENTS.some((fragment) => text.includes(fragment))
  );
}

function listVisibleTexts(page) {
  return page.evaluate(() =>
    [...document.querySelectorAll('[dir="auto"]')]
      .filter((element) => element.checkVisibility() && !element.closest('[aria-hidden="true"]'))
      .map((element) => ({
        text: element.textContent.replaceAll('\u2060', ''),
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
      .filter(({ text, isClipped }) => isClipped && matchesAny(KISWAHILI_PATTERNS, text))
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
