import { getIn, useFormikContext } from 'formik';
import CircleAlertIcon from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconText } from '../../ui/icon-text';
import { listInvalidFields, type FieldValues } from './form-validation';

/** Appears beside the button, because the invalid field may have scrolled out of view. */
export function ErrorSummary(): ReactElement | null {
  const { t } = useTranslation();
  const { errors, touched } = useFormikContext<FieldValues>();
  const hasVisibleError = listInvalidFields(errors).some((name) => getIn(touched, name) && name !== 'photoIds');
  return hasVisibleError ? (
    <IconText icon={CircleAlertIcon} color="error">
      {t('listingForm.fixErrors')}
    </IconText>
  ) : null;
}
