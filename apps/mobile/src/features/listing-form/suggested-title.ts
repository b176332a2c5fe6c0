import { getListingTypeLabel } from '../../components/listing/listing-labels';
import type { FieldValues } from './form-validation';

/** `2-bedroom apartment` */
function formatSizePhrase({ type, bedrooms }: FieldValues): string {
  if (bedrooms > 0) return `${bedrooms}-bedroom ${getListingTypeLabel(type).toLowerCase()}`;
  return type === 'room' ? 'Single room' : getListingTypeLabel(type);
}

/** `2-bedroom apartment in Ruaka` */
export function suggestTitle(values: FieldValues): string {
  return `${formatSizePhrase(values)} ${values.areaName ? `in ${values.areaName}` : 'to let'}`;
}

/** Applies `changes`, and updates the part of the title that was suggested from the previous values. */
export function applyChangesWithTitle(previous: FieldValues, changes: Partial<FieldValues>): FieldValues {
  const values = { ...previous, ...changes };
  if (previous.title === suggestTitle(previous)) return { ...values, title: suggestTitle(values) };

  const previousPhrase = `${formatSizePhrase(previous)} `;
  if (!previous.title.startsWith(previousPhrase)) return values;
  return { ...values, title: `${formatSizePhrase(values)} ${previous.title.slice(previousPhrase.length)}` };
}
