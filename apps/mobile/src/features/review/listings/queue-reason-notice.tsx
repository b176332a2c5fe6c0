import { translateReason } from '@house-hunting/domain/reviews/moderation-reasons';
import type { ListingReview, QueueReason } from '@house-hunting/domain/reviews/review-schemas';
import BanIcon from 'lucide-react-native/icons/ban';
import CircleXIcon from 'lucide-react-native/icons/circle-x';
import ClipboardCheckIcon from 'lucide-react-native/icons/clipboard-check';
import PencilIcon from 'lucide-react-native/icons/pencil';
import ScaleIcon from 'lucide-react-native/icons/scale';
import UserRoundXIcon from 'lucide-react-native/icons/user-round-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { createEnumLookup } from '../../../components/create-enum-lookup';
import { Notice, type NoticeProps } from '../../../ui/notice';

const getNoticeProps = createEnumLookup<Exclude<QueueReason, 'new'>, Pick<NoticeProps, 'tone' | 'icon'>>(
  {
    edited: { tone: 'neutral', icon: PencilIcon },
    rejected: { tone: 'warning', icon: CircleXIcon },
    taken_down: { tone: 'error', icon: BanIcon },
    dispute_upheld: { tone: 'error', icon: ScaleIcon },
    contact_declined: { tone: 'warning', icon: UserRoundXIcon },
    lister_suspended: { tone: 'error', icon: BanIcon },
  },
  { tone: 'warning', icon: ClipboardCheckIcon },
);

export function QueueReasonNotice({ review }: { review: ListingReview }): ReactElement | null {
  const { t } = useTranslation();
  const { queueReason, decisions } = review;
  const [decision] = decisions;
  if (queueReason === null || queueReason === 'new') return null;
  return (
    <Notice
      {...getNoticeProps(queueReason)}
      title={t([`review.queueReasons.${queueReason}`, 'review.queueReasons.other'])}
      message={decision?.reason ? translateReason(decision.reason, decision.reasonParts) : undefined}
    />
  );
}
