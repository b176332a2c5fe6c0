import { hasSeparateBedrooms, LISTING_TYPES, type ListingType } from '@house-hunting/domain/listings/listing-enums';
import { MAX_BEDROOM_COUNT } from '@house-hunting/domain/listings/listing-input-schema';
import { useFormikContext } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getListingTypeLabel } from '../../../components/listing/listing-labels';
import { ChipGroup } from '../../../ui/chip';
import { Field } from '../../../ui/field';
import { Stepper } from '../../../ui/stepper';
import { FormField } from '../form-field';
import type { FieldValues } from '../form-validation';
import { applyChangesWithTitle } from '../suggested-title';

/** Neither field has a default, because a lister would submit it unnoticed. */
export function SizeFields(): ReactElement {
  const { t } = useTranslation();
  const { values, setValues } = useFormikContext<FieldValues>();
  const typeChoices = LISTING_TYPES.map((value) => ({ value, label: getListingTypeLabel(value) }));
  const hasBedrooms = values.type === null ? Boolean(values.bedrooms) : hasSeparateBedrooms(values.type);

  function selectType(type: ListingType): void {
    setValues((current) =>
      applyChangesWithTitle(current, { type, bedrooms: hasSeparateBedrooms(type) ? current.bedrooms || null : 0 }),
    );
  }

  function selectBedrooms(bedrooms: number): void {
    setValues((current) => applyChangesWithTitle(current, { bedrooms: bedrooms || null }));
  }

  return (
    <>
      <FormField<ListingType | null> name="type">
        {({ value, error }) => (
          <Field label={t('listingForm.details.type')} error={error}>
            <ChipGroup choices={typeChoices} selectedValue={value} onSelect={selectType} />
          </Field>
        )}
      </FormField>
      {hasBedrooms && (
        <FormField<number | null> name="bedrooms">
          {({ value, error }) => (
            <Field error={error}>
              <Stepper
                label={t('listingForm.details.bedrooms')}
                value={value ?? 0}
                valueText={value === null ? '?' : undefined}
                min={value === null ? 0 : 1}
                max={MAX_BEDROOM_COUNT}
                onChange={selectBedrooms}
              />
            </Field>
          )}
        </FormField>
      )}
    </>
  );
}
