import { FastField, type FastFieldProps } from 'formik';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextField, type TextFieldHandle, type TextFieldProps } from '../../ui/text-field';
import { ErrorAnchor } from './error-focus';

interface FieldControl<Value> {
  value: Value;
  /** Undefined until the user has tried to leave the field's step. */
  error: string | undefined;
  setValue(value: Value): void;
}

interface FormFieldProps<Value> {
  name: string;
  /** Called when this is the first invalid field. */
  onFocusError?(): void;
  children(control: FieldControl<Value>): ReactElement;
}

/** Re-renders only when its field or the language changes, so `children` must not depend on other changing values. */
export function FormField<Value>({ name, onFocusError, children }: FormFieldProps<Value>): ReactElement {
  const { i18n } = useTranslation();
  return (
    <ErrorAnchor fieldName={name} onFocus={onFocusError}>
      <FastField key={i18n.language} name={name}>
        {({ field, meta, form }: FastFieldProps<Value>) =>
          children({
            value: field.value,
            error: meta.touched ? meta.error : undefined,
            setValue: (value) => form.setFieldValue(name, value),
          })
        }
      </FastField>
    </ErrorAnchor>
  );
}

export function FormTextField({
  name,
  component: Input = TextField,
  onChangeText,
  ...fieldProps
}: TextFieldProps & { name: string; component?: typeof TextField }): ReactElement {
  const inputRef = useRef<TextFieldHandle>(null);
  return (
    <FormField<string> name={name} onFocusError={() => inputRef.current?.focus()}>
      {({ value, error, setValue }) => (
        <Input {...fieldProps} ref={inputRef} value={value} error={error} onChangeText={onChangeText ?? setValue} />
      )}
    </FormField>
  );
}
