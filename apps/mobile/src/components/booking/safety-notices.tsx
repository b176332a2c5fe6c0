import TriangleAlertIcon from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { Notice } from '../../ui/notice';

export const VERIFICATION_TEXT =
  "A member of our team checked the listing's photos, rent, pin and contact details. We have not visited the home.";

export function DepositWarning(): ReactElement {
  return (
    <Notice
      tone="warning"
      icon={TriangleAlertIcon}
      title="Pay nothing else before you view"
      message="The fee is not part of the rent. Never send a deposit for a home you have not seen."
    />
  );
}
