export const LANGUAGES = ['en', 'sw'] as const;
export type Language = (typeof LANGUAGES)[number];

export const DEFAULT_LANGUAGE: Language = 'en';

/** Each name is in its own language, so that a person who cannot read the current one finds theirs. */
export const LANGUAGE_NAMES: Record<Language, string> = { en: 'English', sw: 'Kiswahili' };

/** Returns the first supported language among `languageTags`, such as `sw-KE`, which are in order of preference. */
export function selectLanguage(languageTags: readonly string[]): Language {
  const languageCodes = languageTags.map((tag) => tag.split('-')[0]?.toLowerCase());
  return languageCodes.flatMap((code) => LANGUAGES.filter((language) => language === code))[0] ?? DEFAULT_LANGUAGE;
}
