import type { Listing } from '@house-hunting/domain/listings/listing-schemas';
import type { ActiveBooking, OwnListing } from '@house-hunting/domain/listings/own-listing-schemas';
import { t } from 'i18next';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useApiClient } from '../../api/api-context';
import { hasErrorCode } from '../../api/api-error';
import { ActionSheet } from '../../components/actions/action-sheet';
import { useApplyChange } from '../../components/actions/use-apply-change';
import { useSchemaForm } from '../../components/forms/use-schema-form';
import { Field } from '../../ui/field';
import { RadioGroup } from '../../ui/selection-controls';

type UnitScope = 'one' | 'all';
/** Whether each booking's seeker took a unit, by booking id. */
type TenantAnswers = Record<string, boolean>;

function listTenantChoices(): { value: boolean; label: string }[] {
  return [
    { value: true, label: t('myListings.markLet.isTenant') },
    { value: false, label: t('myListings.markLet.isNotTenant') },
  ];
}

function getTenantQuestion(bookingId: string, seekerName: string): string {
  return seekerName
    ? t('myListings.markLet.tenantQuestion', { name: seekerName, bookingId })
    : t('myListings.markLet.unnamedTenantQuestion', { bookingId });
}

function listScopeChoices({
  vacantUnitCount,
  reservations: bookings,
}: OwnListing): { value: UnitScope; label: string }[] {
  return [
    {
      value: 'one',
      label: bookings.length > 0 ? t('myListings.markLet.oneUnbookedUnit') : t('myListings.markLet.oneUnit'),
    },
    { value: 'all', label: t('myListings.markLet.allUnits', { unitCount: vacantUnitCount }) },
  ];
}

function getMessage(
  { vacantUnitCount, reservations: bookings }: OwnListing,
  isOneUnit: boolean,
  hasBooking: boolean,
): string {
  if (isOneUnit)
    return hasBooking ? t('myListings.markLet.bookedUnitMessage') : t('myListings.markLet.unbookedUnitMessage');
  if (vacantUnitCount > 1 && bookings.length >= vacantUnitCount)
    return t('myListings.markLet.allBookedMessage', { unitCount: vacantUnitCount });
  return t('myListings.markLet.message');
}

interface MarkLetSheetProps {
  /** The latest state, which changes after a refused request. */
  listing: OwnListing;
  /** Given when only this booking's unit is let. */
  booking?: ActiveBooking;
  onClose(): void;
}

export function MarkLetSheet({ listing: latestListing, booking, onClose }: MarkLetSheetProps): ReactElement {
  const { t } = useTranslation();
  const apiClient = useApiClient();
  const applyChange = useApplyChange('ownListings');
  // A retry after a lost response must repeat the same request, so the sheet follows the list only after a refusal.
  const [snapshot, setSnapshot] = useState<OwnListing | undefined>(latestListing);
  const listing = snapshot ?? latestListing;
  const [isRetry, setIsRetry] = useState(false);
  const [scope, setScope] = useState<UnitScope>(listing.vacantUnitCount > 1 ? 'one' : 'all');

  const hasSeveralUnits = listing.vacantUnitCount > 1;
  const canChooseScope = !booking && hasSeveralUnits && listing.reservations.length < listing.vacantUnitCount;
  const isUnbookedUnit = canChooseScope && scope === 'one';
  const isBookedUnit = booking !== undefined && hasSeveralUnits;
  const listingBookings = isUnbookedUnit ? [] : listing.reservations;
  const bookings = booking ? [booking] : listingBookings;

  function sendRequest(answers: TenantAnswers): Promise<Listing> {
    if (booking) return apiClient.markUnitLet(booking.bookingId, answers[booking.bookingId] === true);
    if (isUnbookedUnit) return apiClient.markUnbookedUnitLet(listing.id, listing.vacantUnitCount, isRetry);

    const expectedBookingIds = bookings.map(({ bookingId }) => bookingId);
    const tenantBookingIds = expectedBookingIds.filter((bookingId) => answers[bookingId]);
    return apiClient.markListingLet(listing.id, { tenantBookingIds, expectedBookingIds });
  }

  const answersSchema = z.object(
    Object.fromEntries(bookings.map(({ bookingId }) => [bookingId, z.boolean(t('myListings.markLet.answerRequired'))])),
  );
  const form = useSchemaForm<TenantAnswers, TenantAnswers>(answersSchema, {}, async (answers) => {
    setSnapshot(listing);
    try {
      await applyChange(sendRequest(answers), (t, { status, vacantUnitCount }) =>
        status === 'let' ? t('myListings.markLet.done') : t('myListings.markLet.unitDone', { count: vacantUnitCount }),
      );
      onClose();
    } catch (error) {
      const isRefused = hasErrorCode(error, 'bookings_changed', 'unit_count_changed');
      if (isRefused) setSnapshot(undefined);
      setIsRetry(!isRefused);
      throw error;
    }
  });

  return (
    <ActionSheet
      title={isBookedUnit ? t('myListings.markLet.bookedUnitTitle') : t('myListings.markLet.title')}
      message={getMessage(listing, isBookedUnit || isUnbookedUnit, booking !== undefined)}
      actionLabel={t('myListings.markLet.action')}
      action={form.submitAction}
      onClose={onClose}
    >
      {canChooseScope && (
        <Field label={t('myListings.markLet.scope')}>
          <RadioGroup choices={listScopeChoices(listing)} selectedValue={scope} onSelect={setScope} />
        </Field>
      )}
      {bookings.map(({ bookingId, seekerName }) => (
        <Field
          key={bookingId}
          label={getTenantQuestion(bookingId, seekerName)}
          hint={form.values[bookingId] === false ? t('myListings.markLet.refundHint') : undefined}
          error={form.getError(bookingId)}
        >
          <RadioGroup
            choices={listTenantChoices()}
            selectedValue={form.values[bookingId]}
            onSelect={(isTenant) => form.setValue(bookingId, isTenant)}
          />
        </Field>
      ))}
    </ActionSheet>
  );
}
