import { startBookingSchema, type Booking } from '@house-hunting/domain/bookings/booking-schemas';
import type { ContactRole } from '@house-hunting/domain/listings/listing-enums';
import { formatKes } from '@house-hunting/domain/money/kes';
import { formatSubscriberNumber } from '@house-hunting/domain/phones/phone-number';
import type { BookingSettings } from '@house-hunting/domain/settings/settings-schemas';
import ClockIcon from 'lucide-react-native/icons/clock';
import NavigationIcon from 'lucide-react-native/icons/navigation';
import PhoneIcon from 'lucide-react-native/icons/phone';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppSettings, useCurrentUser, useListing } from '../../api/shared-queries';
import { ActionButton } from '../../components/actions/action-button';
import { ActionStatus } from '../../components/actions/action-status';
import { DepositWarning } from '../../components/booking/safety-notices';
import { PhoneField } from '../../components/forms/phone-field';
import { useSchemaForm } from '../../components/forms/use-schema-form';
import { joinParts } from '../../components/join-parts';
import { formatContactRoles } from '../../components/listing/listing-labels';
import { ListingRow } from '../../components/listing/listing-row';
import { ReloadNotice } from '../../components/queries/error-state';
import { QueryFallbackScreen } from '../../components/queries/query-fallback-screen';
import type { ScreenProps } from '../../components/routes';
import { Screen, ScreenFooter, ScreenHeader } from '../../components/screen/screen';
import { FormBody } from '../../components/screen/screen-body';
import { Card } from '../../ui/card';
import { IconText } from '../../ui/icon-text';
import { Divider, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { ChangedTerms } from './changed-terms';
import { EarlierPaymentNotice } from './earlier-payment-notice';
import { PaymentGuard } from './payment-guard';
import { useOtherAttempts } from './use-other-attempts';
import { useStartPayment } from './use-start-payment';

const payFormSchema = startBookingSchema.pick({ phone: true });

function FeeCard({
  settings,
  contactRoles,
}: {
  settings: BookingSettings;
  contactRoles: ContactRole[] | undefined;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <Card isFilled>
      <Row justify="space-between" wrap>
        <Text weight="bold">{t('payment.pay.fee')}</Text>
        <Text variant="title">{formatKes(settings.bookingFeeKes)}</Text>
      </Row>
      <Divider />
      <IconText icon={ClockIcon} iconColor="primary">
        {t('payment.pay.lockDuration', { duration: t('common.duration.hours', { count: settings.lockHours }) })}
      </IconText>
      <IconText icon={PhoneIcon} iconColor="primary">
        {contactRoles ? formatContactRoles(contactRoles) : t('payment.pay.phoneNumbers')}
      </IconText>
      <IconText icon={NavigationIcon} iconColor="primary">
        {t('payment.pay.directions')}
      </IconText>
    </Card>
  );
}

/** A number that M-Pesa has just refused is not offered again. */
function getInitialPhoneText(phone: string | null, attempts: Booking[] = []): string {
  const latestAttempt = attempts.find(({ payerPhone }) => payerPhone === phone);
  return phone === null || latestAttempt?.failReason === 'invalid_phone' ? '' : formatSubscriberNumber(phone);
}

export function PayScreen({ route }: ScreenProps<'Pay'>): ReactElement {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const { listingId, phone: initialPhone = user.phone } = route.params;
  const { startPayment, isOutcomeUnknown } = useStartPayment();
  const attempts = useOtherAttempts();
  const appSettings = useAppSettings();
  const query = useListing(listingId);
  const { data: listing } = query;
  const preview = listing ?? route.params.preview;
  const settings = listing ?? appSettings;

  // A reload can replace the listing that the seeker saw. Pay sends the new version, so the changes must be shown.
  const [firstListing, setFirstListing] = useState(listing);
  if (listing && !firstListing) setFirstListing(listing);
  const seenVersion = route.params.seenVersion ?? firstListing?.version;
  const seenListing = firstListing?.version === seenVersion ? firstListing : undefined;

  const { getTextProps, submitAction } = useSchemaForm(
    payFormSchema,
    { phone: getInitialPhoneText(initialPhone, attempts) },
    ({ phone }) =>
      startPayment({ listingId, phone, listingVersion: listing?.version, expectedFeeKes: listing?.bookingFeeKes }),
  );

  if (!preview) return <QueryFallbackScreen title={t('payment.pay.title')} query={query} />;

  const footer = (
    <ScreenFooter>
      <PaymentGuard listingId={listingId} isOutcomeUnknown={isOutcomeUnknown}>
        <ActionStatus error={submitAction.error} />
        <ActionButton
          label={
            settings
              ? t('payment.pay.submitAmount', { amount: formatKes(settings.bookingFeeKes) })
              : t('payment.pay.submit')
          }
          action={submitAction}
          isDisabled={!listing}
        />
      </PaymentGuard>
    </ScreenFooter>
  );

  return (
    <Screen>
      <ScreenHeader title={t('payment.pay.title')} />
      <FormBody footer={footer}>
        <ReloadNotice query={query} />
        {listing && listing.version !== seenVersion && <ChangedTerms listing={listing} seenListing={seenListing} />}
        <EarlierPaymentNotice listingId={listingId} attempts={attempts} />
        <ListingRow
          listing={preview}
          subtitle={joinParts([preview.areaName, t('payment.pay.monthlyRent', { amount: formatKes(preview.rentKes) })])}
        />
        {settings && <FeeCard settings={settings} contactRoles={listing?.contactRoles} />}
        <PhoneField
          label={t('payment.mpesaNumber')}
          hint={t('payment.pay.phoneHint')}
          autoFocus={initialPhone === null}
          {...getTextProps('phone')}
        />
        <DepositWarning />
      </FormBody>
    </Screen>
  );
}
