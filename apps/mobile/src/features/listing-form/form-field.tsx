import { FastField, type FastFieldProps } from 'formik';
import type { ReactElement } from 'react';
import { TextField, type TextFieldProps } from '../../ui/text-field';

interface FieldControl<Value> {
  value: Value;
  /** Undefined until the user has tried to leave the field's step. */
  error: string | undefined;
  setValue(value: Value): void;
}

interface FormFieldProps<Value> {
  name: string;
  children(control: FieldControl<Value>): ReactElement;
}

/** Re-renders only when its own field changes, so `children` must not depend on anything else that changes. */
export function FormField<Value>({ name, children }: FormFieldProps<Value>): ReactElement {
  return (
    <FastField name={name}>
      {({ field, meta, form }: FastFieldProps<Value>) =>
        children({
          value: field.value,
          error: meta.touched ? meta.error : undefined,
          setValue: (value) => form.setFieldValue(name, value),
        })
      }
    </FastField>
  );
}

export function FormTextField({
  name,
  component: Input = TextField,
  ...fieldProps
}: TextFieldProps & { name: string; component?: typeof TextField }): ReactElement {
  return (
    <FormField<string> name={name}>
      {({ value, error, setValue }) => <Input {...fieldProps} value={value} error={error} onChangeText={setValue} />}
    </FormField>
  );
}
