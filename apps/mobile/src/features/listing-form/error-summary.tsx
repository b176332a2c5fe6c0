import { useFormikContext } from 'formik';
import CircleAlertIcon from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { IconText } from '../../ui/icon-text';
import type { FieldValues } from './form-validation';

/** Appears beside the button, because the invalid field may have scrolled out of view. */
export function ErrorSummary(): ReactElement | null {
  const { errors, touched } = useFormikContext<FieldValues>();
  const hasVisibleError = Object.keys(errors).some((name) => name in touched && name !== 'photoIds');
  return hasVisibleError ? (
    <IconText icon={CircleAlertIcon} color="error">
      Fix what is marked in red to continue.
    </IconText>
  ) : null;
}
