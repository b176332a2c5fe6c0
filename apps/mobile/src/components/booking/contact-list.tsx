import type { Contact, ContactAnswer } from '@house-hunting/domain/listings/unlocked-listing-schemas';
import { formatPhone, toMsisdn } from '@house-hunting/domain/phones/phone-number';
import { t } from 'i18next';
import CopyIcon from 'lucide-react-native/icons/copy';
import MessageCircleIcon from 'lucide-react-native/icons/message-circle';
import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../device/device-context';
import { Card } from '../../ui/card';
import { IconButton } from '../../ui/icon-button';
import { Divider, Row, TextColumn } from '../../ui/layout';
import { Caption, Text } from '../../ui/text';
import { useOpenUrl } from '../actions/use-open-url';
import { useSuccessToast, useToastAction } from '../actions/use-toast-action';
import { CallButton, MIN_PHONE_WIDTH } from '../call-button';
import { getContactRoleLabel } from '../listing/listing-labels';
import { ContactAnswerBadge } from './contact-answers';

interface ContactListProps {
  contacts: Contact[];
  answers?: ContactAnswer[];
  /** Prefills the WhatsApp message. */
  greeting?: string;
}

export function formatBookingGreeting(listingTitle: string, bookingId: string): string {
  return t('bookingParts.contacts.greeting', { listingTitle, bookingId });
}

export function ContactList({ contacts, answers = [], greeting = '' }: ContactListProps): ReactElement | null {
  const { t } = useTranslation();
  const device = useDevice();
  const openUrl = useOpenUrl();
  const showSuccess = useSuccessToast();
  const copyAction = useToastAction(async (phone: string) => {
    await device.copyText(formatPhone(phone).replace(/\s/g, ''));
    showSuccess((t) => t('bookingParts.contacts.copied'));
  });
  const openWhatsApp = (phone: string): Promise<void> =>
    openUrl(`https://wa.me/${toMsisdn(phone)}?text=${encodeURIComponent(greeting)}`);
  if (contacts.length === 0) return null;

  return (
    <Card>
      {contacts.map(({ name, role, phone }, index) => (
        <Fragment key={index}>
          {index > 0 && <Divider />}
          <Row gap="sm" wrap>
            <TextColumn minWidth={MIN_PHONE_WIDTH}>
              <Caption>{getContactRoleLabel(role)}</Caption>
              <Text weight="bold">{name}</Text>
              <Caption color="text" selectable>
                {formatPhone(phone)}
              </Caption>
            </TextColumn>
            <Row>
              <IconButton
                icon={CopyIcon}
                variant="plain"
                label={t('bookingParts.contacts.copy', { name })}
                onPress={() => copyAction.runAction(phone)}
              />
              <IconButton
                icon={MessageCircleIcon}
                variant="plain"
                label={t('bookingParts.contacts.whatsApp', { name })}
                onPress={() => openWhatsApp(phone)}
              />
              <CallButton phone={phone} label={t('bookingParts.contacts.call', { name })} />
            </Row>
          </Row>
          {answers[index] && (
            <Row>
              <ContactAnswerBadge status={answers[index].status} />
            </Row>
          )}
        </Fragment>
      ))}
    </Card>
  );
}
