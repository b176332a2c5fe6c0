import getPluralRules from 'intl-pluralrules/factory';

/** The cardinal rule that English and Kiswahili share. The package's own polyfill has the rules of every language. */
export const PluralRules = getPluralRules(
  // The package declares an instance here, but calls the constructor.
  Intl.NumberFormat as unknown as Intl.NumberFormat,
  () => (formattedCount) => (formattedCount === '1' ? 'one' : 'other'),
  () => ['one', 'other'],
  () => () => 'other',
);
