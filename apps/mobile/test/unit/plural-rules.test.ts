import { LANGUAGES } from '@house-hunting/domain/i18n/languages';
import { PluralRules } from '../../src/i18n/plural-rules';

describe.each(LANGUAGES)('the plural rules for %s', (language) => {
  it.each([0, 1, 1.5, 2, 11, 21, 1000, 1_000_000])("select the category of Node's Intl for %d", (count) => {
    expect(new PluralRules(language).select(count)).toBe(new Intl.PluralRules(language).select(count));
  });
});
