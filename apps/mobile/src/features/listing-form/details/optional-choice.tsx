import type { ReactElement } from 'react';
import { ChipGroup } from '../../../ui/chip';
import { Field } from '../../../ui/field';
import { FormField } from '../form-field';
import type { FieldValues } from '../form-validation';

interface OptionalChoiceProps<Value> {
  name: keyof FieldValues;
  label: string;
  options: readonly Value[];
  formatOption(option: Value): string;
}

/** Tapping the selected chip clears the field. A stored value that is not among `options` gets a chip too. */
export function OptionalChoice<Value>({
  name,
  label,
  options,
  formatOption,
}: OptionalChoiceProps<Value>): ReactElement {
  return (
    <FormField<Value | null> name={name}>
      {({ value, setValue }) => {
        const allOptions = value === null || options.includes(value) ? options : [value, ...options];
        return (
          <Field label={label}>
            <ChipGroup
              choices={allOptions.map((option) => ({ value: option, label: formatOption(option) }))}
              selectedValue={value}
              onSelect={(option) => setValue(option === value ? null : option)}
            />
          </Field>
        );
      }}
    </FormField>
  );
}
