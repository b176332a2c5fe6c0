import type { Booking } from '@house-hunting/domain/bookings/booking-schemas';
import type { OpenDisputeInput } from '@house-hunting/domain/disputes/dispute-schemas';
import type { ViewingOutcomeInput } from '@house-hunting/domain/viewings/viewing-schemas';
import type { ReactElement } from 'react';
import { useSuccessToast } from '../../components/actions/use-toast-action';
import { OutcomeSheet } from './outcome/outcome-sheet';
import { ReleaseSheet } from './release-sheet';
import { ReportProblemSheet } from './report-problem-sheet';
import { useCanReport } from './use-can-report';
import { SlotSheet } from './viewing/slot-sheet';

export type BookingSheet =
  | { name: 'slot' }
  | { name: 'outcome' }
  | { name: 'report'; reason?: OpenDisputeInput['reason'] }
  | { name: 'release'; bookingId: string };

interface BookingSheetsProps {
  booking: Booking;
  sheet: BookingSheet;
  onChange(sheet: BookingSheet | undefined): void;
}

/** Renders the one sheet that is open over a booking. */
export function BookingSheets({ booking, sheet, onChange }: BookingSheetsProps): ReactElement {
  const showSuccess = useSuccessToast();
  const canReport = useCanReport(booking);
  const closeSheet = (): void => onChange(undefined);

  function handleOutcome({ outcome, wasFeeDemanded }: ViewingOutcomeInput): void {
    if (outcome === 'could_not_view' && canReport) {
      onChange({ name: 'report', reason: wasFeeDemanded ? 'fee_demanded' : undefined });
      return;
    }
    closeSheet();
    showSuccess((t) => t('bookings.outcome.sent'));
  }

  switch (sheet.name) {
    case 'slot':
      return <SlotSheet booking={booking} onClose={closeSheet} />;
    case 'outcome':
      return <OutcomeSheet booking={booking} onSent={handleOutcome} onClose={closeSheet} />;
    case 'report':
      return <ReportProblemSheet bookingId={booking.id} initialReason={sheet.reason} onClose={closeSheet} />;
    case 'release':
      return <ReleaseSheet bookingId={sheet.bookingId} onClose={closeSheet} />;
  }
}
