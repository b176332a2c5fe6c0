import { formatKes, parseKes } from '@house-hunting/domain/money/kes';
import { useFormikContext } from 'formik';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AmountField } from '../../../components/forms/amount-field';
import { ChipGroup, type Choice } from '../../../ui/chip';
import { Field } from '../../../ui/field';
import type { TextFieldHandle } from '../../../ui/text-field';
import { ErrorAnchor } from '../error-focus';
import { FormTextField } from '../form-field';
import type { FieldValues } from '../form-validation';
import { useUsualRentText } from '../use-usual-rent-text';
import { DEPOSIT_MONTH_COUNTS, formatDeposit, getDepositChoice, type DepositChoice } from './deposit-choices';

/** A deposit that was chosen in months follows the rent. */
export function RentAndDeposit(): ReactElement {
  const { t } = useTranslation();
  const { values, errors, touched, setValues, setFieldValue } = useFormikContext<FieldValues>();
  const usualRentText = useUsualRentText();
  const rentInputRef = useRef<TextFieldHandle>(null);
  const [lastChoice, setLastChoice] = useState(() => getDepositChoice(values, null));
  const choice = getDepositChoice(values, lastChoice);
  const depositKes = parseKes(values.depositKes);

  const choices: Choice<DepositChoice>[] = [
    ...DEPOSIT_MONTH_COUNTS.map((count) => ({
      value: count,
      label: count === 0 ? t('listingParts.costs.none') : t('listingForm.details.depositMonths', { count }),
    })),
    { value: 'other', label: t('listingForm.details.otherDeposit') },
  ];

  function changeRent(rentKes: string): void {
    const depositText = typeof choice === 'number' ? formatDeposit(choice, rentKes) : values.depositKes;
    setLastChoice(choice);
    setValues((current) => ({ ...current, rentKes, depositKes: depositText }));
  }

  function selectDeposit(pressedChoice: DepositChoice): void {
    const nextChoice = pressedChoice === choice ? null : pressedChoice;
    setLastChoice(nextChoice);
    setFieldValue('depositKes', typeof nextChoice === 'number' ? formatDeposit(nextChoice, values.rentKes) : '');
  }

  return (
    <>
      <ErrorAnchor fieldName="rentKes" onFocus={() => rentInputRef.current?.focus()}>
        <AmountField
          ref={rentInputRef}
          label={t('listingForm.details.rent')}
          hint={usualRentText}
          value={values.rentKes}
          error={touched.rentKes ? errors.rentKes : undefined}
          onChangeText={changeRent}
        />
      </ErrorAnchor>
      <Field
        label={t('listingForm.details.deposit')}
        hint={choice !== 'other' && depositKes ? formatKes(depositKes) : undefined}
      >
        <ChipGroup choices={choices} selectedValue={choice} onSelect={selectDeposit} />
      </Field>
      {choice === 'other' && (
        <FormTextField
          name="depositKes"
          label={t('listingForm.details.deposits')}
          hint={t('listingForm.details.depositsHint')}
          component={AmountField}
        />
      )}
    </>
  );
}
