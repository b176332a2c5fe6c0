import { startBookingSchema, type Booking } from '@house-hunting/domain/bookings/booking-schemas';
import { formatKes } from '@house-hunting/domain/money/kes';
import { formatSubscriberNumber } from '@house-hunting/domain/phones/phone-number';
import { isSameSlot, listViewingSlots } from '@house-hunting/domain/viewings/viewing-slots';
import { addHours } from 'date-fns/addHours';
import { millisecondsInMinute } from 'date-fns/constants';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { hasErrorCode } from '../../api/api-error';
import { useAppSettings, useCurrentUser, useListing } from '../../api/shared-queries';
import { useServerTime } from '../../api/use-server-time';
import { ActionButton } from '../../components/actions/action-button';
import { ActionStatus } from '../../components/actions/action-status';
import { PhoneField } from '../../components/forms/phone-field';
import { useSchemaForm } from '../../components/forms/use-schema-form';
import { joinParts } from '../../components/join-parts';
import { ListingRow } from '../../components/listing/listing-row';
import { ErrorNotice, ReloadNotice } from '../../components/queries/error-state';
import { QueryFallbackScreen } from '../../components/queries/query-fallback-screen';
import type { ScreenProps } from '../../components/routes';
import { Screen, ScreenFooter, ScreenHeader } from '../../components/screen/screen';
import { FormBody } from '../../components/screen/screen-body';
import { Caption } from '../../ui/text';
import { ChangedTerms } from './changed-terms';
import { EarlierPaymentNotice } from './earlier-payment-notice';
import { FeeCard } from './fee-card';
import { PaymentGuard } from './payment-guard';
import { SlotField } from './slot-field';
import { useOtherAttempts } from './use-other-attempts';
import { useStartPayment } from './use-start-payment';

const payFormSchema = startBookingSchema.pick({ phone: true });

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

  const now = useServerTime(millisecondsInMinute);
  const expiresAt = addHours(now, settings?.lockHours ?? 0);
  const slots = listViewingSlots(now, expiresAt);
  const [chosenSlot, setChosenSlot] = useState(route.params.viewing);
  // A slot can pass while the screen is open.
  const viewing = slots.find((slot) => isSameSlot(slot, chosenSlot ?? null));

  const { getError, getTextProps, submitAction } = useSchemaForm(
    payFormSchema,
    { phone: getInitialPhoneText(initialPhone, attempts) },
    ({ phone }) =>
      startPayment({
        listingId,
        phone,
        listingVersion: listing?.version,
        expectedFeeKes: listing?.bookingFeeKes,
        viewing,
        isPhoneShared: true,
      }),
  );

  // On a small phone the number is below the fold.
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const phoneError = getError('phone');
  useEffect(() => {
    if (phoneError) scrollRef.current?.scrollToEnd();
  }, [phoneError]);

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
        <Caption align="center">{listing ? t('payment.pay.warning') : t('payment.pay.notLoaded')}</Caption>
      </PaymentGuard>
    </ScreenFooter>
  );

  return (
    <Screen>
      <ScreenHeader title={t('payment.pay.title')} />
      <FormBody footer={footer} scrollRef={scrollRef}>
        {!hasErrorCode(query.error, 'listing_not_found') &&
          (listing ? <ReloadNotice query={query} /> : <ErrorNotice query={query} />)}
        {listing && listing.version !== seenVersion && <ChangedTerms listing={listing} seenListing={seenListing} />}
        <EarlierPaymentNotice listingId={listingId} attempts={attempts} />
        <ListingRow
          listing={preview}
          subtitle={joinParts([preview.areaName, t('payment.pay.monthlyRent', { amount: formatKes(preview.rentKes) })])}
        />
        {settings && <FeeCard feeKes={settings.bookingFeeKes} expiresAt={expiresAt} />}
        <SlotField slots={slots} selectedSlot={viewing} now={now} onChange={setChosenSlot} />
        <PhoneField
          label={t('payment.mpesaNumber')}
          hint={t('payment.pay.phoneHint')}
          autoFocus={initialPhone === null}
          {...getTextProps('phone')}
        />
      </FormBody>
    </Screen>
  );
}
