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

const TYPE_CHOICES = LISTING_TYPES.map((value) => ({ value, label: getListingTypeLabel(value) }));

function TypeField(): ReactElement {
  const { values, setValues } = useFormikContext<FieldValues>();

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
          <Field label="Type" error={error}>
            <ChipGroup choices={TYPE_CHOICES} selectedValue={value} onSelect={selectType} />
          </Field>
        )}
      </FormField>
      {hasSeparateBedrooms(values.type) && (
        <FormField<number> name="bedrooms">
          {({ value }) => (
            <Stepper label="Bedrooms" value={value} min={1} max={MAX_BEDROOM_COUNT} onChange={selectBedrooms} />
          )}
        </FormField>
      )}
    </>
  );
}

function TitleSuggestion(): ReactElement | null {
  const { values, setFieldValue } = useFormikContext<FieldValues>();
  if (values.title !== '') return null;
  const title = suggestTitle(values);
  return (
    <Row>
      <Chip icon={SparklesIcon} label={`Use “${title}”`} onPress={() => setFieldValue('title', title)} />
    </Row>
  );
}

export function DetailsStep(): ReactElement {
  return (
    <>
      <TypeField />
      <FormTextField name="title" label="Title" placeholder="A short headline for the home" />
      <TitleSuggestion />
      <FormTextField name="rentKes" label="Rent per month" component={AmountField} />
      <FieldPair>
        <FormTextField
          name="monthlyChargesKes"
          label="Monthly extras"
          placeholder="Optional"
          hint="Water, garbage, service"
          component={AmountField}
        />
        <FormTextField
          name="depositKes"
          label="Deposits"
          placeholder="Optional"
          hint="Enter 0 if none"
          component={AmountField}
        />
      </FieldPair>
      <FormField<Amenity[]> name="amenities">
        {({ value, setValue }) => (
          <Field label="Amenities">
            <AmenityChips amenities={value} onChange={setValue} />
          </Field>
        )}
      </FormField>
      <FormTextField
        name="description"
        label="Description"
        placeholder="Optional. What is good about this home?"
        multiline
      />
      <FormTextField name="depositNote" label="Deposit note" placeholder="Optional. What the deposits cover" />
      <FormField<number> name="vacantUnitCount">
        {({ value, setValue }) => (
          <Stepper
            label="Identical vacant units"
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
