import { LANGUAGES, type Language } from '@house-hunting/domain/i18n/languages';
import { LISTING_TYPES } from '@house-hunting/domain/listings/listing-enums';
import { t } from 'i18next';
import type { FieldValues } from './form-validation';

/** `2-bedroom apartment`, or `Apartment` while `bedrooms` is not stated. */
function formatSizePhrase({ type, bedrooms }: FieldValues, language: Language | undefined): string {
  const typeKey = type !== null && LISTING_TYPES.includes(type) ? type : 'unknown';
  if (bedrooms === null) return t(`listing.types.${typeKey}`, { lng: language });
  return t(`listingForm.suggestedTitle.sizes.${typeKey}`, { bedrooms, lng: language });
}

/** `2-bedroom apartment in Ruaka`, in the app's current language unless `language` is given. */
export function suggestTitle(values: FieldValues, language?: Language): string {
  const size = formatSizePhrase(values, language);
  return values.areaName
    ? t('listingForm.suggestedTitle.withArea', { size, area: values.areaName, lng: language })
    : t('listingForm.suggestedTitle.withoutArea', { size, lng: language });
}

/**
 * Applies `changes`, and updates the part of the title that was suggested from the previous values. An empty title
 * becomes the suggestion. The title keeps its language, which differs from the app's if the user has switched since.
 */
export function applyChangesWithTitle(previous: FieldValues, changes: Partial<FieldValues>): FieldValues {
  const values = { ...previous, ...changes };
  if (previous.title === '') return values.type === null ? values : { ...values, title: suggestTitle(values) };

  const titleLanguage = LANGUAGES.find((language) => previous.title === suggestTitle(previous, language));
  if (titleLanguage) return { ...values, title: suggestTitle(values, titleLanguage) };

  // The current language (`undefined`) is first, because a phrase such as `Bedsitter` is the same in both.
  for (const language of [undefined, ...LANGUAGES]) {
    const previousPhrase = formatSizePhrase(previous, language);
    if (previous.title.startsWith(`${previousPhrase} `))
      return { ...values, title: formatSizePhrase(values, language) + previous.title.slice(previousPhrase.length) };
  }
  return values;
}
