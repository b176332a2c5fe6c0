import type { ReactElement } from 'react';
import { TextField, type TextFieldProps } from '../../ui/text-field';

const NUMBER_MASK = '7XX XXX XXX';

export function PhoneField(fieldProps: TextFieldProps): ReactElement {
  return (
    <TextField
      prefix="+254"
      hasPrefixDivider
      placeholder={NUMBER_MASK}
      inputMode="tel"
      autoComplete="tel"
      {...fieldProps}
    />
  );
}
