import type { Notification } from '@house-hunting/domain/notifications/notification-schemas';
import type { LucideIcon } from 'lucide-react-native';
import BadgeCheckIcon from 'lucide-react-native/icons/badge-check';
import BanIcon from 'lucide-react-native/icons/ban';
import BanknoteIcon from 'lucide-react-native/icons/banknote';
import BellRingIcon from 'lucide-react-native/icons/bell-ring';
import CalendarCheckIcon from 'lucide-react-native/icons/calendar-check';
import CircleCheckIcon from 'lucide-react-native/icons/circle-check';
import CircleXIcon from 'lucide-react-native/icons/circle-x';
import ClockIcon from 'lucide-react-native/icons/clock';
import FlagIcon from 'lucide-react-native/icons/flag';
import HeartIcon from 'lucide-react-native/icons/heart';
import KeyRoundIcon from 'lucide-react-native/icons/key-round';
import LockIcon from 'lucide-react-native/icons/lock';
import LockOpenIcon from 'lucide-react-native/icons/lock-open';
import type { Tone } from '../../ui/tokens';

interface NotificationAppearance {
  icon: LucideIcon;
  tone: Tone;
  title: string;
  /** Shown when the notification has no listing. */
  detail?: string;
  /** The subject is on My Listings. Otherwise it is the notification's booking or listing. */
  isForLister?: boolean;
}

export const NOTIFICATION_APPEARANCE: Record<Notification['type'], NotificationAppearance> = {
  payment_confirmed: { icon: KeyRoundIcon, tone: 'primary', title: 'Payment confirmed' },
  payment_disputed: { icon: BanknoteIcon, tone: 'warning', title: 'Your fee will be refunded' },
  booking_expiring: { icon: ClockIcon, tone: 'warning', title: 'Your reservation ends in 2 hours' },
  booking_ended: { icon: LockOpenIcon, tone: 'neutral', title: 'Your reservation ended early' },
  dispute_opened: { icon: FlagIcon, tone: 'warning', title: 'We asked for a refund for you' },
  refund_approved: { icon: CircleCheckIcon, tone: 'primary', title: 'Refund approved' },
  refund_declined: { icon: CircleXIcon, tone: 'error', title: 'Refund declined' },
  refund_sent: { icon: BanknoteIcon, tone: 'primary', title: 'Refund sent' },
  listing_approved: { icon: BadgeCheckIcon, tone: 'primary', title: 'Your listing is live' },
  listing_rejected: { icon: CircleXIcon, tone: 'error', title: 'Your listing was rejected' },
  listing_booked: { icon: LockIcon, tone: 'primary', title: 'Your home was reserved', isForLister: true },
  listing_released: { icon: LockOpenIcon, tone: 'neutral', title: 'A reservation was released' },
  listing_returned_to_review: {
    icon: FlagIcon,
    tone: 'warning',
    title: 'Your listing is back in review after a refund',
  },
  listing_taken_down: { icon: BanIcon, tone: 'error', title: 'Your listing was taken down' },
  vacancy_due: {
    icon: CalendarCheckIcon,
    tone: 'warning',
    title: 'Still vacant?',
    detail: 'Confirm your listings to keep them live.',
    isForLister: true,
  },
  account_suspended: { icon: BanIcon, tone: 'error', title: 'You are suspended from listing', isForLister: true },
  suspension_lifted: { icon: CircleCheckIcon, tone: 'primary', title: 'You can list homes again', isForLister: true },
  saved_listing_available: { icon: HeartIcon, tone: 'primary', title: 'A saved home is available again' },
  search_alert_matched: { icon: BellRingIcon, tone: 'primary', title: 'A new home matches your alert' },
};
