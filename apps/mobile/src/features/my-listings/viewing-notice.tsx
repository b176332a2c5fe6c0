import type { ActiveBooking } from '@house-hunting/domain/listings/own-listing-schemas';
import type { Viewing } from '@house-hunting/domain/viewings/viewing-schemas';
import { formatViewingSlot, getSlotEnd } from '@house-hunting/domain/viewings/viewing-slots';
import { t } from 'i18next';
import CalendarCheckIcon from 'lucide-react-native/icons/calendar-check';
import CalendarClockIcon from 'lucide-react-native/icons/calendar-clock';
import KeyRoundIcon from 'lucide-react-native/icons/key-round';
import PhoneMissedIcon from 'lucide-react-native/icons/phone-missed';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice, type NoticeProps } from '../../ui/notice';

function getConfirmationMessage({ isAgreedByPhone, contactName }: Viewing): string {
  if (isAgreedByPhone) return t('reservations.viewing.agreedByPhone');
  return contactName === null
    ? t('reservations.viewing.confirmedByYou')
    : t('reservations.viewing.confirmedBy', { name: contactName });
}

function getProposalMessage({ contactName }: Viewing): string {
  return contactName === null
    ? t('reservations.viewing.proposedByYou')
    : t('reservations.viewing.proposedBy', { name: contactName });
}

function getSlotNotice(viewing: Viewing, now: Date): NoticeProps {
  const title = formatViewingSlot(viewing, now);
  if (viewing.status === 'confirmed')
    return { tone: 'primary', icon: CalendarCheckIcon, title, message: getConfirmationMessage(viewing) };
  if (getSlotEnd(viewing) <= now)
    return { tone: 'warning', icon: CalendarClockIcon, title, message: t('reservations.viewing.passed') };
  if (viewing.status === 'proposed')
    return { tone: 'neutral', icon: CalendarClockIcon, title, message: getProposalMessage(viewing) };
  return { tone: 'warning', icon: CalendarClockIcon, title, message: t('reservations.viewing.requested') };
}

function getNotice({ viewing, answeredAt, outcome }: ActiveBooking, now: Date): NoticeProps {
  if (outcome === 'took_it') {
    const title = t('reservations.viewing.tookIt');
    return { tone: 'primary', icon: KeyRoundIcon, title, message: t('reservations.viewing.tookItMessage') };
  }
  if (viewing) return getSlotNotice(viewing, now);

  const title = t('reservations.viewing.noSlot');
  return answeredAt === null
    ? { tone: 'warning', icon: CalendarClockIcon, title, message: t('reservations.viewing.noSlotMessage') }
    : { tone: 'neutral', icon: CalendarClockIcon, title, message: t('reservations.viewing.availabilityConfirmed') };
}

/** The state of a booking's viewing, with the latest answer of the lister or any contact. */
export function ViewingNotice({ booking, now }: { booking: ActiveBooking; now: Date }): ReactElement {
  const { t } = useTranslation();
  const notice = getNotice(booking, now);
  const isUnanswered = booking.answerDueAt !== null && new Date(booking.answerDueAt) <= now;
  if (isUnanswered)
    return <Notice {...notice} tone="error" icon={PhoneMissedIcon} message={t('reservations.viewing.unanswered')} />;
  return <Notice {...notice} />;
}
