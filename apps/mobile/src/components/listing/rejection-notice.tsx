import CircleXIcon from 'lucide-react-native/icons/circle-x';
import type { ReactElement } from 'react';
import { Notice } from '../../ui/notice';

export function RejectionNotice({ reason }: { reason: string | null | undefined }): ReactElement | null {
  return reason ? <Notice tone="error" icon={CircleXIcon} title="Why it was rejected" message={reason} /> : null;
}
