import { expect, it } from 'vitest';
import { selectLanguage } from '../../src/i18n/languages.ts';

it.for([
  [['sw-KE', 'en-KE'], 'sw'],
  [['en-KE', 'sw-KE'], 'en'],
  [['fr-FR', 'SW'], 'sw'],
  [['fr-FR'], 'en'],
  [[], 'en'],
])('selects from %j the language %s', ([languageTags, expectedLanguage]) => {
  expect(selectLanguage(languageTags)).toBe(expectedLanguage);
});
