import type { ReactElement } from 'react';
import { TextField, type TextFieldProps } from '../../ui/text-field';

export function PhoneField(fieldProps: TextFieldProps): ReactElement {
  return <TextField prefix="+254" placeholder="7XX XXX XXX" inputMode="tel" autoComplete="tel" {...fieldProps} />;
}
