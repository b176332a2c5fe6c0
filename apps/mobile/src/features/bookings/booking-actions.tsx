import type { Booking } from '@house-hunting/domain/bookings/booking-schemas';
import { findDisputeRefusal } from '@house-hunting/domain/disputes/dispute-eligibility';
import { openDisputeSchema, SEEKER_DISPUTE_REASONS } from '@house-hunting/domain/disputes/dispute-schemas';
import FlagIcon from 'lucide-react-native/icons/flag';
import HouseIcon from 'lucide-react-native/icons/house';
import LockOpenIcon from 'lucide-react-native/icons/lock-open';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useApiClient } from '../../api/api-context';
import { useAction } from '../../api/use-action';
import { useReloadQueries } from '../../api/use-api-query';
import { useValueAtServerTime } from '../../api/use-server-time';
import { ActionSheet } from '../../components/actions/action-sheet';
import { useSuccessToast } from '../../components/actions/use-toast-action';
import { getDisputeReasonLabel } from '../../components/booking/booking-labels';
import { ReasonFields } from '../../components/forms/reason-fields';
import { useSchemaForm } from '../../components/forms/use-schema-form';
import { useAppNavigation } from '../../components/routes';
import { MenuRow } from '../../ui/menu-row';
import { listDisputes } from './list-disputes';

interface BookingSheetProps {
  bookingId: string;
  onDone(message: string): Promise<void>;
  onClose(): void;
}

function ReportProblemSheet({ bookingId, onDone, onClose }: BookingSheetProps): ReactElement {
  const { t } = useTranslation();
  const apiClient = useApiClient();
  const choices = SEEKER_DISPUTE_REASONS.map((value) => ({ value, label: getDisputeReasonLabel(value) }));
  const form = useSchemaForm(openDisputeSchema, { reason: '', note: '' }, async (input) => {
    await apiClient.openDispute(bookingId, input);
    await onDone(t('bookings.report.sent'));
  });
  return (
    <ActionSheet
      title={t('bookings.report.title')}
      message={t('bookings.report.message')}
      actionLabel={t('bookings.report.send')}
      action={form.submitAction}
      onClose={onClose}
    >
      <ReasonFields form={form} choices={choices} />
    </ActionSheet>
  );
}

function ReleaseSheet({ bookingId, onDone, onClose }: BookingSheetProps): ReactElement {
  const { t } = useTranslation();
  const apiClient = useApiClient();
  const releaseAction = useAction(async () => {
    await apiClient.releaseBooking(bookingId);
    await onDone(t('bookings.release.done'));
  });
  return (
    <ActionSheet
      title={t('bookings.release.title')}
      message={t('bookings.release.message')}
      actionLabel={t('bookings.release.confirm')}
      isDestructive
      action={releaseAction}
      onClose={onClose}
    />
  );
}

export function BookingActions({ booking }: { booking: Booking }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const reloadQueries = useReloadQueries();
  const showSuccess = useSuccessToast();
  const [openSheet, setOpenSheet] = useState<'report' | 'release'>();
  const disputes = listDisputes(booking);
  const canReport = useValueAtServerTime(booking.expiresAt, (now) => !findDisputeRefusal(booking, disputes, now));

  const sheetProps: BookingSheetProps = {
    bookingId: booking.id,
    onClose: () => setOpenSheet(undefined),
    async onDone(message) {
      await reloadQueries('booking', 'bookings');
      setOpenSheet(undefined);
      showSuccess(message);
    },
  };

  return (
    <View>
      {canReport && (
        <MenuRow icon={FlagIcon} label={t('bookings.report.title')} onPress={() => setOpenSheet('report')} />
      )}
      {booking.status === 'paid' && (
        <MenuRow icon={LockOpenIcon} label={t('bookings.release.open')} onPress={() => setOpenSheet('release')} />
      )}
      {booking.listing && (
        <MenuRow
          icon={HouseIcon}
          label={t('bookings.screen.openListing')}
          onPress={() => navigation.navigate('ListingDetail', { listingId: booking.listingId }, { pop: true })}
        />
      )}
      {openSheet === 'report' && <ReportProblemSheet {...sheetProps} />}
      {openSheet === 'release' && <ReleaseSheet {...sheetProps} />}
    </View>
  );
}
