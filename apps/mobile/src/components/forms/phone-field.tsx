import type { ReactElement } from 'react';
import { TextField, type TextFieldProps } from '../../ui/text-field';

export function PhoneField(fieldProps: TextFieldProps): ReactElement {
  return <TextField prefix="+254" placeholder="712 345 678" inputMode="tel" autoComplete="tel" {...fieldProps} />;
}
