import type { Notification } from '@house-hunting/domain/notifications/notification-schemas';
import type { LucideIcon } from 'lucide-react-native';
import BadgeCheckIcon from 'lucide-react-native/icons/badge-check';
import BanIcon from 'lucide-react-native/icons/ban';
import BanknoteIcon from 'lucide-react-native/icons/banknote';
import BellRingIcon from 'lucide-react-native/icons/bell-ring';
import CalendarCheckIcon from 'lucide-react-native/icons/calendar-check';
import CalendarClockIcon from 'lucide-react-native/icons/calendar-clock';
import CircleCheckIcon from 'lucide-react-native/icons/circle-check';
import CircleXIcon from 'lucide-react-native/icons/circle-x';
import ClockIcon from 'lucide-react-native/icons/clock';
import FlagIcon from 'lucide-react-native/icons/flag';
import HeartIcon from 'lucide-react-native/icons/heart';
import KeyRoundIcon from 'lucide-react-native/icons/key-round';
import LockIcon from 'lucide-react-native/icons/lock';
import LockOpenIcon from 'lucide-react-native/icons/lock-open';
import MessageCircleIcon from 'lucide-react-native/icons/message-circle';
import PhoneMissedIcon from 'lucide-react-native/icons/phone-missed';
import type { Tone } from '../../ui/tokens';

interface NotificationAppearance {
  icon: LucideIcon;
  tone: Tone;
  /** The subject is on My Listings. Otherwise it is the notification's booking or listing. */
  isForLister?: boolean;
}

export const NOTIFICATION_APPEARANCE: Record<Notification['type'], NotificationAppearance> = {
  payment_confirmed: { icon: KeyRoundIcon, tone: 'primary' },
  payment_disputed: { icon: BanknoteIcon, tone: 'warning' },
  booking_expiring: { icon: ClockIcon, tone: 'warning' },
  booking_ended: { icon: LockOpenIcon, tone: 'neutral' },
  dispute_opened: { icon: FlagIcon, tone: 'warning' },
  refund_approved: { icon: CircleCheckIcon, tone: 'primary' },
  refund_declined: { icon: CircleXIcon, tone: 'error' },
  refund_sent: { icon: BanknoteIcon, tone: 'primary' },
  listing_approved: { icon: BadgeCheckIcon, tone: 'primary' },
  listing_rejected: { icon: CircleXIcon, tone: 'error' },
  listing_booked: { icon: LockIcon, tone: 'primary', isForLister: true },
  listing_released: { icon: LockOpenIcon, tone: 'neutral' },
  listing_returned_to_review: { icon: FlagIcon, tone: 'warning' },
  dispute_reported: { icon: FlagIcon, tone: 'warning', isForLister: true },
  dispute_dismissed: { icon: CircleCheckIcon, tone: 'primary', isForLister: true },
  dispute_upheld: { icon: BanknoteIcon, tone: 'warning', isForLister: true },
  listing_taken_down: { icon: BanIcon, tone: 'error' },
  contact_declined: { icon: PhoneMissedIcon, tone: 'warning' },
  vacancy_due: { icon: CalendarCheckIcon, tone: 'warning', isForLister: true },
  account_suspended: { icon: BanIcon, tone: 'error', isForLister: true },
  suspension_lifted: { icon: CircleCheckIcon, tone: 'primary', isForLister: true },
  saved_listing_available: { icon: HeartIcon, tone: 'primary' },
  search_alert_matched: { icon: BellRingIcon, tone: 'primary' },
  booking_answered: { icon: CircleCheckIcon, tone: 'primary' },
  viewing_confirmed: { icon: CalendarCheckIcon, tone: 'primary' },
  viewing_proposed: { icon: CalendarClockIcon, tone: 'warning' },
  viewing_unanswered: { icon: PhoneMissedIcon, tone: 'warning' },
  viewing_outcome_due: { icon: MessageCircleIcon, tone: 'primary' },
  let_to_seeker: { icon: KeyRoundIcon, tone: 'primary' },
  viewing_requested: { icon: CalendarClockIcon, tone: 'warning', isForLister: true },
  viewing_agreed: { icon: CalendarCheckIcon, tone: 'primary', isForLister: true },
  viewing_answered: { icon: CircleCheckIcon, tone: 'primary', isForLister: true },
  viewing_reminder: { icon: PhoneMissedIcon, tone: 'warning', isForLister: true },
  viewing_cancelled: { icon: CircleXIcon, tone: 'neutral', isForLister: true },
  let_requested: { icon: KeyRoundIcon, tone: 'primary', isForLister: true },
};
