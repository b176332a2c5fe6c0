import { translateReason, type ReasonParts } from '@house-hunting/domain/reviews/moderation-reasons';
import CircleXIcon from 'lucide-react-native/icons/circle-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../ui/notice';

interface RejectionNoticeProps {
  reason: string | null | undefined;
  reasonParts?: ReasonParts | null;
}

export function RejectionNotice({ reason, reasonParts }: RejectionNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  return reason ? (
    <Notice
      tone="error"
      icon={CircleXIcon}
      title={t('listingParts.rejectionTitle')}
      message={translateReason(reason, reasonParts)}
    />
  ) : null;
}
