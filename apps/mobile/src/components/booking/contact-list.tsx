import type { Contact, ContactAnswer } from '@house-hunting/domain/listings/unlocked-listing-schemas';
import { formatPhone, toMsisdn } from '@house-hunting/domain/phones/phone-number';
import { t } from 'i18next';
import CopyIcon from 'lucide-react-native/icons/copy';
import MessageCircleIcon from 'lucide-react-native/icons/message-circle';
import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useDevice } from '../../device/device-context';
import { Card } from '../../ui/card';
import { IconButton } from '../../ui/icon-button';
import { Divider, Row } from '../../ui/layout';
import { Caption, Text } from '../../ui/text';
import { useOpenUrl } from '../actions/use-open-url';
import { useSuccessToast, useToastAction } from '../actions/use-toast-action';
import { CallButton } from '../call-button';
import { getContactRoleLabel } from '../listing/listing-labels';
import { ContactAnswerBadge } from './contact-answers';

// With less room than a phone number needs, the buttons move below the details.
const MIN_DETAILS_WIDTH = 120;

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
  const { fontScale } = useWindowDimensions();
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
            <View style={[styles.details, { flexBasis: MIN_DETAILS_WIDTH * fontScale }]}>
              <Caption>{getContactRoleLabel(role)}</Caption>
              <Text weight="bold">{name}</Text>
              <Caption color="text" selectable>
                {formatPhone(phone)}
              </Caption>
            </View>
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

const styles = StyleSheet.create({ details: { flexGrow: 1 } });
