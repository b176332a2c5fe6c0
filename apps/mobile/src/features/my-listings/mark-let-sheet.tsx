import type { ActiveBooking, OwnListing } from '@house-hunting/domain/listings/own-listing-schemas';
import type { ReactElement } from 'react';
import { z } from 'zod';
import { useApiClient } from '../../api/api-context';
import { ActionSheet } from '../../components/actions/action-sheet';
import { useApplyChange } from '../../components/actions/use-apply-change';
import { useSchemaForm } from '../../components/forms/use-schema-form';
import { Field } from '../../ui/field';
import { RadioGroup } from '../../ui/selection-controls';

const TENANT_CHOICES = [
  { value: true, label: 'Yes, they took it' },
  { value: false, label: 'No, someone else did' },
];

interface MarkLetSheetProps {
  listing: OwnListing;
  /** Given when only this booking's unit is let. */
  booking?: ActiveBooking;
  onClose(): void;
}

export function MarkLetSheet({ listing, booking, onClose }: MarkLetSheetProps): ReactElement {
  const apiClient = useApiClient();
  const applyChange = useApplyChange('ownListings');
  const bookings = booking ? [booking] : listing.reservations;
  const isOneOfSeveralUnits = booking !== undefined && listing.vacantUnitCount > 1;
  const answersSchema = z.object(
    Object.fromEntries(bookings.map(({ bookingId }) => [bookingId, z.boolean('Choose an answer')])),
  );

  const form = useSchemaForm<Record<string, boolean>, Record<string, boolean>>(answersSchema, {}, async (answers) => {
    const tenantBookingIds = Object.keys(answers).filter((bookingId) => answers[bookingId]);
    const request = booking
      ? apiClient.markUnitLet(booking.bookingId, tenantBookingIds.length > 0)
      : apiClient.markListingLet(listing.id, { tenantBookingIds });
    await applyChange(request, 'Marked as let');
    onClose();
  });

  return (
    <ActionSheet
      title={isOneOfSeveralUnits ? 'Mark this unit let?' : 'Mark as let?'}
      message={
        isOneOfSeveralUnits
          ? 'This reservation ends, and the listing has one vacant unit fewer.'
          : 'The listing leaves Browse. You can mark it available again later.'
      }
      actionLabel="Mark let"
      action={form.submitAction}
      onClose={onClose}
    >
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
