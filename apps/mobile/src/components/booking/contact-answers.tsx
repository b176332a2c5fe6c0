import type { ContactAnswer, UnlockedListing } from '@house-hunting/domain/listings/unlocked-listing-schemas';
import CheckIcon from 'lucide-react-native/icons/check';
import ClockIcon from 'lucide-react-native/icons/clock';
import PhoneOffIcon from 'lucide-react-native/icons/phone-off';
import UserRoundXIcon from 'lucide-react-native/icons/user-round-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, type BadgeProps } from '../../ui/badge';
import { Notice } from '../../ui/notice';
import { createEnumLookup } from '../create-enum-lookup';
import { getContactRoleLabel } from '../listing/listing-labels';

const getBadgeProps = createEnumLookup<ContactAnswer['status'], Omit<BadgeProps, 'label'>>(
  {
    own_number: { tone: 'neutral' },
    confirmed: { tone: 'primary', icon: CheckIcon },
    waiting: { tone: 'warning', icon: ClockIcon },
    not_asked: { tone: 'neutral' },
  },
  { tone: 'neutral' },
);

export function ContactAnswerBadge({ status }: Pick<ContactAnswer, 'status'>): ReactElement {
  const { t } = useTranslation();
  const label = t([`bookingParts.contacts.answers.${status}`, 'bookingParts.contacts.answers.waiting']);
  return <Badge {...getBadgeProps(status)} label={label} />;
}

/** Renders nothing for a seeker, who does not receive `declinedContacts`. */
export function DeclinedContactNotices({ details }: { details: UnlockedListing }): ReactElement | null {
  const { t } = useTranslation();
  if (!details.declinedContacts) return null;

  return (
    <>
      {details.declinedContacts.map(({ name, role }, index) => (
        <Notice
          key={index}
          tone="error"
          icon={UserRoundXIcon}
          title={t('bookingParts.contacts.declined', { name, role: getContactRoleLabel(role) })}
          message={t('bookingParts.contacts.declinedMessage')}
        />
      ))}
      {details.contacts.length === 0 && (
        <Notice
          tone="warning"
          icon={PhoneOffIcon}
          title={t('bookingParts.contacts.empty')}
          message={t('bookingParts.contacts.emptyMessage')}
        />
      )}
    </>
  );
}
