import { FURNISHINGS, type Amenity } from '@house-hunting/domain/listings/listing-enums';
import { MAX_VACANT_UNIT_COUNT } from '@house-hunting/domain/listings/listing-input-schema';
import { useFormikContext } from 'formik';
import SparklesIcon from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AmountField } from '../../../components/forms/amount-field';
import { AmenityChips } from '../../../components/listing/amenity-chips';
import { getFurnishingLabel } from '../../../components/listing/listing-labels';
import { Chip } from '../../../ui/chip';
import { Field } from '../../../ui/field';
import { Row } from '../../../ui/layout';
import { Stepper } from '../../../ui/stepper';
import { FormField, FormTextField } from '../form-field';
import type { FieldValues } from '../form-validation';
import { suggestTitle } from '../suggested-title';
import { OptionalChoice } from './optional-choice';
import { OptionalFacts } from './optional-facts';
import { RentAndDeposit } from './rent-and-deposit';
import { SizeFields } from './size-fields';

/** Restores the suggestion after the lister has cleared the title. */
function TitleSuggestion(): ReactElement | null {
  const { t } = useTranslation();
  const { values, setFieldValue } = useFormikContext<FieldValues>();
  if (values.title !== '' || values.type === null) return null;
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
      <SizeFields />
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
      <RentAndDeposit />
      <OptionalChoice
        name="waterDaysPerWeek"
        label={t('listingForm.facts.waterDays')}
        options={[0, 1, 2, 3, 4, 5, 6, 7]}
        formatOption={String}
      />
      <FormTextField
        name="monthlyChargesKes"
        label={t('listingForm.details.monthlyCharges')}
        placeholder={t('listingForm.details.optional')}
        hint={t('listingForm.details.monthlyChargesHint')}
        component={AmountField}
      />
      <OptionalChoice
        name="furnishing"
        label={t('listingParts.fields.furnishing')}
        options={FURNISHINGS}
        formatOption={getFurnishingLabel}
      />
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
      <OptionalFacts />
      <FormTextField
        name="title"
        label={t('listingForm.details.title')}
        placeholder={t('listingForm.details.titlePlaceholder')}
        hint={t('listingForm.details.titleHint')}
      />
      <TitleSuggestion />
    </>
  );
}
