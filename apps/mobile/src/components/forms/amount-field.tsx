import type { ReactElement } from 'react';
import { TextField, type TextFieldProps } from '../../ui/text-field';

const CURRENCY_CODE = 'KES';

export function AmountField(fieldProps: TextFieldProps): ReactElement {
  return <TextField prefix={CURRENCY_CODE} inputMode="numeric" autoComplete="off" {...fieldProps} />;
}
