import type { Listing } from '@house-hunting/domain/listings/listing-schemas';
import type { ActiveBooking, OwnListing } from '@house-hunting/domain/listings/own-listing-schemas';
import { formatCount } from '@house-hunting/domain/text/format-count';
import { useState, type ReactElement } from 'react';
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

const TENANT_CHOICES = [
  { value: true, label: 'Yes, they took it' },
  { value: false, label: 'No, someone else did' },
];

function listScopeChoices({
  vacantUnitCount,
  reservations: bookings,
}: OwnListing): { value: UnitScope; label: string }[] {
  return [
    { value: 'one', label: bookings.length > 0 ? 'One unit that nobody reserved' : 'One unit' },
    { value: 'all', label: `All ${vacantUnitCount} units` },
  ];
}

function getMessage(
  { vacantUnitCount, reservations: bookings }: OwnListing,
  isOneUnit: boolean,
  hasBooking: boolean,
): string {
  if (isOneUnit)
    return hasBooking
      ? 'This reservation ends, and the listing has one vacant unit fewer.'
      : 'The listing stays, with one vacant unit fewer.';
  if (vacantUnitCount > 1 && bookings.length >= vacantUnitCount)
    return `All ${vacantUnitCount} units are let and the listing leaves Browse. For just one, tap Unit let beside its reservation.`;
  return 'The listing leaves Browse. You can mark it available again later.';
}

function getSuccessMessage({ status, vacantUnitCount }: Listing): string {
  return status === 'let' ? 'Marked as let' : `Marked as let. ${formatCount(vacantUnitCount, 'unit')} still vacant.`;
}

interface MarkLetSheetProps {
  /** The latest state, which changes after a refused request. */
  listing: OwnListing;
  /** Given when only this booking's unit is let. */
  booking?: ActiveBooking;
  onClose(): void;
}

export function MarkLetSheet({ listing: latestListing, booking, onClose }: MarkLetSheetProps): ReactElement {
  const apiClient = useApiClient();
  const applyChange = useApplyChange('ownListings');
  // A retry after a lost response must repeat the same request, so the sheet follows the list only after a refusal.
  const [snapshot, setSnapshot] = useState<OwnListing | undefined>(latestListing);
  const listing = snapshot ?? latestListing;
  const [scope, setScope] = useState<UnitScope>(listing.vacantUnitCount > 1 ? 'one' : 'all');

  const hasSeveralUnits = listing.vacantUnitCount > 1;
  const canChooseScope = !booking && hasSeveralUnits && listing.reservations.length < listing.vacantUnitCount;
  const isUnbookedUnit = canChooseScope && scope === 'one';
  const isBookedUnit = booking !== undefined && hasSeveralUnits;
  const listingBookings = isUnbookedUnit ? [] : listing.reservations;
  const bookings = booking ? [booking] : listingBookings;

  function sendRequest(answers: TenantAnswers): Promise<Listing> {
    if (booking) return apiClient.markUnitLet(booking.bookingId, answers[booking.bookingId] === true);
    if (isUnbookedUnit) return apiClient.markUnbookedUnitLet(listing.id, listing.vacantUnitCount);

    const expectedBookingIds = bookings.map(({ bookingId }) => bookingId);
    const tenantBookingIds = expectedBookingIds.filter((bookingId) => answers[bookingId]);
    return apiClient.markListingLet(listing.id, { tenantBookingIds, expectedBookingIds });
  }

  const answersSchema = z.object(
    Object.fromEntries(bookings.map(({ bookingId }) => [bookingId, z.boolean('Choose an answer')])),
  );
  const form = useSchemaForm<TenantAnswers, TenantAnswers>(answersSchema, {}, async (answers) => {
    setSnapshot(listing);
    try {
      await applyChange(sendRequest(answers), getSuccessMessage);
      onClose();
    } catch (error) {
      if (hasErrorCode(error, 'bookings_changed', 'unit_count_changed')) setSnapshot(undefined);
      throw error;
    }
  });

  return (
    <ActionSheet
      title={isBookedUnit ? 'Mark this unit let?' : 'Mark as let?'}
      message={getMessage(listing, isBookedUnit || isUnbookedUnit, booking !== undefined)}
      actionLabel="Mark let"
      action={form.submitAction}
      onClose={onClose}
    >
      {canChooseScope && (
        <Field label="How many are let?">
          <RadioGroup choices={listScopeChoices(listing)} selectedValue={scope} onSelect={setScope} />
        </Field>
      )}
      {bookings.map(({ bookingId, seekerName }) => (
        <Field
          key={bookingId}
          label={`Did ${seekerName || 'the person who booked'} take it? (${bookingId})`}
          hint={form.values[bookingId] === false ? 'We will ask for a refund of their fee.' : undefined}
          error={form.getError(bookingId)}
        >
          <RadioGroup
            choices={TENANT_CHOICES}
            selectedValue={form.values[bookingId]}
            onSelect={(isTenant) => form.setValue(bookingId, isTenant)}
          />
        </Field>
      ))}
    </ActionSheet>
  );
}
