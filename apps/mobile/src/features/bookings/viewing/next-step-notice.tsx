import type { Booking } from '@house-hunting/domain/bookings/booking-schemas';
import MessageCircleQuestionMarkIcon from 'lucide-react-native/icons/message-circle-question-mark';
import PartyPopperIcon from 'lucide-react-native/icons/party-popper';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useHasPassed } from '../../../api/use-server-time';
import { Notice } from '../../../ui/notice';
import { hasTakenListing } from '../has-taken-listing';
import { useViewingSummary } from './use-viewing-summary';

/** The status of an active booking, for its card in My Bookings. */
export function NextStepNotice({ booking }: { booking: Booking }): ReactElement {
  const { t } = useTranslation();
  const isOutcomeDue = useHasPassed(booking.outcomeDueAt);
  const { icon, tone, title, detail } = useViewingSummary(booking);

  if (hasTakenListing(booking))
    return <Notice icon={PartyPopperIcon} tone="primary" title={t('bookings.list.taken')} />;
  if (isOutcomeDue)
    return (
      <Notice
        icon={MessageCircleQuestionMarkIcon}
        tone="primary"
        title={t('bookings.outcome.title')}
        message={t('bookings.outcome.promptDetail')}
      />
    );
  return <Notice icon={icon} tone={tone} title={title} message={detail} />;
}
