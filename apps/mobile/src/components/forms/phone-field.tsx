import type { ReactElement } from 'react';
import { TextField, type TextFieldProps } from '../../ui/text-field';
import { COMPACT_MAX_FONT_SCALE } from '../../ui/tokens';

const NUMBER_MASK = '7XX XXX XXX';

export function PhoneField(fieldProps: TextFieldProps): ReactElement {
  return (
    <TextField
      prefix="+254"
      hasPrefixDivider
      placeholder={NUMBER_MASK}
      // At a larger scale the number is wider than the field.
      maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
      inputMode="tel"
      autoComplete="tel"
      {...fieldProps}
    />
  );
}
