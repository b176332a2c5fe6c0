import {
  hasSeparateBedrooms,
  LISTING_TYPES,
  type Amenity,
  type ListingType,
} from '@house-hunting/domain/listings/listing-enums';
import { MAX_BEDROOM_COUNT, MAX_VACANT_UNIT_COUNT } from '@house-hunting/domain/listings/listing-input-schema';
import { useFormikContext } from 'formik';
import SparklesIcon from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AmountField } from '../../../components/forms/amount-field';
import { FieldPair } from '../../../components/forms/field-pair';
import { AmenityChips } from '../../../components/listing/amenity-chips';
import { getListingTypeLabel } from '../../../components/listing/listing-labels';
import { Chip, ChipGroup } from '../../../ui/chip';
import { Field } from '../../../ui/field';
import { Row } from '../../../ui/layout';
import { Stepper } from '../../../ui/stepper';
import { FormField, FormTextField } from '../form-field';
import type { FieldValues } from '../form-validation';
import { applyChangesWithTitle, suggestTitle } from '../suggested-title';
import { OptionalFacts } from './optional-facts';

function TypeField(): ReactElement {
  const { t } = useTranslation();
  const { values, setValues } = useFormikContext<FieldValues>();
  const typeChoices = LISTING_TYPES.map((value) => ({ value, label: getListingTypeLabel(value) }));

  function selectType(type: ListingType): void {
    setValues((current) =>
      applyChangesWithTitle(current, { type, bedrooms: hasSeparateBedrooms(type) ? Math.max(1, current.bedrooms) : 0 }),
    );
  }

  function selectBedrooms(bedrooms: number): void {
    setValues((current) => applyChangesWithTitle(current, { bedrooms }));
  }

  return (
    <>
      <FormField<ListingType> name="type">
        {({ value, error }) => (
          <Field label={t('listingForm.details.type')} error={error}>
            <ChipGroup choices={typeChoices} selectedValue={value} onSelect={selectType} />
          </Field>
        )}
      </FormField>
      {hasSeparateBedrooms(values.type) && (
        <FormField<number> name="bedrooms">
          {({ value }) => (
            <Stepper
              label={t('listingForm.details.bedrooms')}
              value={value}
              min={1}
              max={MAX_BEDROOM_COUNT}
              onChange={selectBedrooms}
            />
          )}
        </FormField>
      )}
    </>
  );
}

function TitleSuggestion(): ReactElement | null {
  const { t } = useTranslation();
  const { values, setFieldValue } = useFormikContext<FieldValues>();
  if (values.title !== '') return null;
  const title = suggestTitle(values);
  return (
    <Row>
      <Chip
        icon={SparklesIcon}
        label={t('listingForm.details.useTitle', { title })}
        onPress={() => setFieldValue('title', title)}
      />
    </Row>
  );
}

export function DetailsStep(): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <TypeField />
      <FormTextField
        name="title"
        label={t('listingForm.details.title')}
        placeholder={t('listingForm.details.titlePlaceholder')}
      />
      <TitleSuggestion />
      <FormTextField name="rentKes" label={t('listingForm.details.rent')} component={AmountField} />
      <FieldPair>
        <FormTextField
          name="monthlyChargesKes"
          label={t('listingForm.details.monthlyCharges')}
          placeholder={t('listingForm.details.optional')}
          hint={t('listingForm.details.monthlyChargesHint')}
          component={AmountField}
        />
        <FormTextField
          name="depositKes"
          label={t('listingForm.details.deposits')}
          placeholder={t('listingForm.details.optional')}
          hint={t('listingForm.details.depositsHint')}
          component={AmountField}
        />
      </FieldPair>
      <FormField<Amenity[]> name="amenities">
        {({ value, setValue }) => (
          <Field label={t('listingForm.details.amenities')}>
            <AmenityChips amenities={value} onChange={setValue} />
          </Field>
        )}
      </FormField>
      <FormTextField
        name="description"
        label={t('listingForm.details.description')}
        placeholder={t('listingForm.details.descriptionPlaceholder')}
        multiline
      />
      <FormTextField
        name="depositNote"
        label={t('listingForm.details.depositNote')}
        placeholder={t('listingForm.details.depositNotePlaceholder')}
      />
      <FormField<number> name="vacantUnitCount">
        {({ value, setValue }) => (
          <Stepper
            label={t('listingForm.details.vacantUnitCount')}
            value={value}
            min={1}
            max={MAX_VACANT_UNIT_COUNT}
            onChange={setValue}
          />
        )}
      </FormField>
      <OptionalFacts />
    </>
  );
}
