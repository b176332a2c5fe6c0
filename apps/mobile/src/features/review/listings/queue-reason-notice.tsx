import type { ListingReview, QueueReason } from '@house-hunting/domain/reviews/review-schemas';
import BanIcon from 'lucide-react-native/icons/ban';
import CircleXIcon from 'lucide-react-native/icons/circle-x';
import ClipboardCheckIcon from 'lucide-react-native/icons/clipboard-check';
import PencilIcon from 'lucide-react-native/icons/pencil';
import ScaleIcon from 'lucide-react-native/icons/scale';
import type { ReactElement } from 'react';
import { createEnumLookup } from '../../../components/create-enum-lookup';
import { Notice, type NoticeProps } from '../../../ui/notice';

const getNoticeProps = createEnumLookup<Exclude<QueueReason, 'new'>, NoticeProps>(
  {
    edited: { tone: 'neutral', icon: PencilIcon, title: 'Edited after approval' },
    rejected: { tone: 'warning', icon: CircleXIcon, title: 'Submitted again after a rejection' },
    taken_down: { tone: 'error', icon: BanIcon, title: 'Submitted again after a takedown' },
    dispute_upheld: { tone: 'error', icon: ScaleIcon, title: "Back in review after a seeker's refund" },
    lister_suspended: { tone: 'error', icon: BanIcon, title: "Back in review after the lister's suspension" },
  },
  { tone: 'warning', icon: ClipboardCheckIcon, title: 'Back in review' },
);

export function QueueReasonNotice({ review }: { review: ListingReview }): ReactElement | null {
  const { queueReason, decisions } = review;
  if (queueReason === null || queueReason === 'new') return null;
  return <Notice {...getNoticeProps(queueReason)} message={decisions[0]?.reason ?? undefined} />;
}
