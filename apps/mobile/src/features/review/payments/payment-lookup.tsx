import { FAIL_REASONS, type EndReason } from '@house-hunting/domain/bookings/booking-enums';
import { disputeSchema } from '@house-hunting/domain/disputes/dispute-schemas';
import { formatKes } from '@house-hunting/domain/money/kes';
import {
  MAX_PAYMENT_SEARCH_LENGTH,
  type BookingEvent,
  type PaymentRecord,
  type PaymentSource,
} from '@house-hunting/domain/payments/payment-schemas';
import { formatPhone, normalizePhone } from '@house-hunting/domain/phones/phone-number';
import { formatDateTime } from '@house-hunting/domain/time/nairobi-time';
import ReceiptIcon from 'lucide-react-native/icons/receipt';
import SearchIcon from 'lucide-react-native/icons/search';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDebounce } from 'use-debounce';
import { usePagedQuery } from '../../../api/use-paged-query';
import { FAIL_REASON_TEXTS, getBookingBadge, getDisputeReasonLabel } from '../../../components/booking/booking-labels';
import { createEnumLookup } from '../../../components/create-enum-lookup';
import { ListingRow } from '../../../components/listing/listing-row';
import { QueryList } from '../../../components/queries/query-list';
import { Timeline, type TimelineStep } from '../../../components/timeline';
import { Badge } from '../../../ui/badge';
import { Card } from '../../../ui/card';
import { DetailRow } from '../../../ui/detail-row';
import { EmptyState } from '../../../ui/empty-state';
import { Column } from '../../../ui/layout';
import { SearchField } from '../../../ui/search-field';
import { SPACING } from '../../../ui/tokens';
import { ListerMatches } from '../listers/lister-matches';
import { UnmatchedTransactionsCard } from './unmatched-transactions-card';

const SEARCH_DEBOUNCE_MS = 400;
// The shortest reference is a phone number without its leading zero.
const MIN_REFERENCE_LENGTH = 9;

const getEventTitle = createEnumLookup<BookingEvent['type']>(
  {
    started: 'Booking started',
    prompt_sent: 'Prompt sent',
    failed: 'Payment failed',
    payment_received: 'Payment received',
    receipt_added: 'Receipt added',
    extra_payment_received: 'Paid again, refund due',
    locked: 'Home reserved',
    expired: 'Reservation ended',
    dispute_opened: 'Dispute opened',
    refund_approved: 'Refund approved',
    refund_declined: 'Refund declined',
    refund_sent: 'Refund sent',
    payment_reversed: 'Payment reversed by M-Pesa',
    refunded_twice: 'Reversed after its refund, so paid back twice',
    refund_returned: 'Refund returned by M-Pesa',
  },
  'Other event',
);

const SOURCE_LABELS: Record<PaymentSource, string> = {
  callback: 'Reported by M-Pesa',
  query: 'Found by asking M-Pesa',
  confirmation: 'Reported by the Paybill',
  pull: 'Found among the Paybill transactions',
  statement: 'Found on the statement',
  verifier: 'Assigned by a verifier',
};
const END_REASON_LABELS: Record<EndReason, string> = {
  marked_let: 'Marked let',
  let_to_seeker: 'Let to the seeker',
  released: 'Released by the seeker',
};

/** A detail without a label is an M-Pesa code. */
const DETAIL_LABELS: Record<string, string> = {
  ...SOURCE_LABELS,
  ...END_REASON_LABELS,
  ...Object.fromEntries(disputeSchema.shape.reason.options.map((reason) => [reason, getDisputeReasonLabel(reason)])),
  ...Object.fromEntries(FAIL_REASONS.map((failReason) => [failReason, FAIL_REASON_TEXTS[failReason].title])),
};

function toTimelineStep({ type, detail, createdAt }: BookingEvent): TimelineStep {
  return {
    title: getEventTitle(type),
    detail: [formatDateTime(createdAt), detail && (DETAIL_LABELS[detail] ?? detail)].join('\n').trim(),
    state: type === 'failed' || type === 'refunded_twice' ? 'failed' : 'done',
  };
}

function PaymentRecordCard({ record: { booking, events } }: { record: PaymentRecord }): ReactElement {
  return (
    <Card>
      <ListingRow listing={booking.listing} subtitle={`Booking ${booking.id}`}>
        <Badge {...getBookingBadge(booking)} />
      </ListingRow>
      <Column gap="xs">
        <DetailRow label="Payer" value={booking.payerPhone ? formatPhone(booking.payerPhone) : 'Deleted'} />
        <DetailRow
          label="Received"
          value={booking.paidAmountKes === null ? 'Nothing' : formatKes(booking.paidAmountKes)}
        />
        <DetailRow label="Receipt" value={booking.receiptCode ?? 'None'} />
      </Column>
      <Timeline steps={events.map(toTimelineStep)} />
    </Card>
  );
}

function LookupEmptyState({ isSearching }: { isSearching: boolean }): ReactElement {
  return isSearching ? (
    <EmptyState
      icon={SearchIcon}
      tone="neutral"
      title="No payment found."
      message="Try the phone number. A payment that M-Pesa never reported appears once the statement is reconciled."
    />
  ) : (
    <EmptyState
      icon={ReceiptIcon}
      title="What are you looking for?"
      message="Paste an M-Pesa message, or enter a receipt, a phone number or a booking number, to see what happened to a payment. A phone number also finds its lister."
    />
  );
}

export function PaymentLookup(): ReactElement {
  const [typedText, setTypedText] = useState('');
  const [text] = useDebounce(typedText.trim(), SEARCH_DEBOUNCE_MS);
  const isSearching = text.length >= MIN_REFERENCE_LENGTH;
  const phone = normalizePhone(text);
  const query = usePagedQuery(isSearching ? ['payments', text] : null, (apiClient, cursor) =>
    apiClient.searchPayments(text, cursor),
  );
  const unmatchedTransactions = (isSearching && query.data?.[0]?.unmatchedTransactions) || [];
  const hasUnmatched = unmatchedTransactions.length > 0;

  return (
    <>
      <View style={styles.search}>
        <SearchField
          label="Receipt, phone or booking number"
          placeholder="Receipt, phone or booking"
          autoCapitalize="characters"
          maxLength={MAX_PAYMENT_SEARCH_LENGTH}
          value={typedText}
          onChangeText={setTypedText}
        />
      </View>
      <QueryList
        query={query}
        items={isSearching ? query.data?.flatMap((page) => page.payments) : []}
        getKey={(record) => record.booking.id}
        renderItem={(record) => <PaymentRecordCard record={record} />}
        header={
          <>
            {phone !== undefined && <ListerMatches phone={phone} />}
            {hasUnmatched && <UnmatchedTransactionsCard transactions={unmatchedTransactions} />}
          </>
        }
        emptyState={hasUnmatched ? null : <LookupEmptyState isSearching={isSearching} />}
      />
    </>
  );
}

const styles = StyleSheet.create({ search: { paddingHorizontal: SPACING.screen, paddingVertical: SPACING.sm } });
