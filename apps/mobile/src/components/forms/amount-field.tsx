import type { ReactElement } from 'react';
import { TextField, type TextFieldProps } from '../../ui/text-field';

export function AmountField(fieldProps: TextFieldProps): ReactElement {
  return <TextField prefix="KES" inputMode="numeric" autoComplete="off" {...fieldProps} />;
}
