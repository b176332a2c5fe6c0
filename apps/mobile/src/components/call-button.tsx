import PhoneIcon from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';
import { IconButton } from '../ui/icon-button';
import { useOpenUrl } from './actions/use-open-url';

export function CallButton({ phone, label }: { phone: string; label: string }): ReactElement {
  const openUrl = useOpenUrl();
  const url = `tel:${phone}`;
  return <IconButton icon={PhoneIcon} label={label} variant="primary" onPress={() => openUrl(url)} />;
}
