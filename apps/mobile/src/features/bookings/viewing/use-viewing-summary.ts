import type { Booking } from '@house-hunting/domain/bookings/booking-schemas';
import type { Viewing } from '@house-hunting/domain/viewings/viewing-schemas';
import { formatViewingSlot, getSlotEnd } from '@house-hunting/domain/viewings/viewing-slots';
import { t } from 'i18next';
import type { LucideIcon } from 'lucide-react-native';
import CalendarCheckIcon from 'lucide-react-native/icons/calendar-check';
import CalendarClockIcon from 'lucide-react-native/icons/calendar-clock';
import CalendarPlusIcon from 'lucide-react-native/icons/calendar-plus';
import CalendarSyncIcon from 'lucide-react-native/icons/calendar-sync';
import PhoneMissedIcon from 'lucide-react-native/icons/phone-missed';
import { useTranslation } from 'react-i18next';
import { useHasPassed, useServerTime } from '../../../api/use-server-time';
import type { Tone } from '../../../ui/tokens';

interface ViewingSummary {
  state: 'unscheduled' | 'waiting' | 'confirmed' | 'proposed' | 'passed' | 'unanswered';
  icon: LucideIcon;
  tone: Tone;
  title: string;
  detail: string;
}

function formatConfirmation({ isAgreedByPhone, contactName }: Viewing): string {
  if (isAgreedByPhone) return t('bookings.viewing.agreedByPhone');
  return contactName ? t('bookings.viewing.confirmedBy', { name: contactName }) : t('bookings.viewing.confirmed');
}

function summarizeSlot(viewing: Viewing, hasPassed: boolean, now: Date): ViewingSummary {
  const { status, contactName } = viewing;
  // The title can wrap only between the day and the hours.
  const title = formatViewingSlot(viewing, now).replace(/([^,]) /g, '$1\u00a0');
  if (hasPassed)
    return { state: 'passed', icon: CalendarClockIcon, tone: 'neutral', title, detail: t('bookings.viewing.passed') };
  if (status === 'confirmed')
    return { state: 'confirmed', icon: CalendarCheckIcon, tone: 'primary', title, detail: formatConfirmation(viewing) };
  if (status === 'proposed') {
    const detail = contactName
      ? t('bookings.viewing.proposedBy', { name: contactName })
      : t('bookings.viewing.proposed');
    return { state: 'proposed', icon: CalendarSyncIcon, tone: 'warning', title, detail };
  }
  return { state: 'waiting', icon: CalendarClockIcon, tone: 'neutral', title, detail: t('bookings.viewing.waiting') };
}

/** The state of an active booking's viewing at the server's time, also offline. */
export function useViewingSummary({ viewing, answeredAt, answerDueAt }: Booking): ViewingSummary {
  useTranslation();
  const now = useServerTime();
  const isUnanswered = useHasPassed(answerDueAt);
  const hasSlotPassed = useHasPassed(viewing && getSlotEnd(viewing));

  if (isUnanswered)
    return {
      state: 'unanswered',
      icon: PhoneMissedIcon,
      tone: 'warning',
      title: t('bookings.viewing.unansweredTitle'),
      detail: viewing
        ? t('bookings.viewing.unansweredSlot', { slot: formatViewingSlot(viewing, now) })
        : t('bookings.viewing.unansweredBooking'),
    };
  if (viewing) return summarizeSlot(viewing, hasSlotPassed, now);
  return {
    state: 'unscheduled',
    icon: CalendarPlusIcon,
    tone: 'neutral',
    title: t('bookings.viewing.unscheduledTitle'),
    detail: answeredAt ? t('bookings.viewing.available') : t('bookings.viewing.unscheduledDetail'),
  };
}
