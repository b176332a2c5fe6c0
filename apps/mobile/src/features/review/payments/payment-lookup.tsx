import { formatKes } from '@house-hunting/domain/money/kes';
import { MAX_PAYMENT_SEARCH_LENGTH, type PaymentRecord } from '@house-hunting/domain/payments/payment-schemas';
import { formatPhone, normalizePhone } from '@house-hunting/domain/phones/phone-number';
import ReceiptTextIcon from 'lucide-react-native/icons/receipt-text';
import SearchIcon from 'lucide-react-native/icons/search';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDebounce } from 'use-debounce';
import { usePagedQuery } from '../../../api/use-paged-query';
import { getBookingBadge } from '../../../components/booking/booking-labels';
import { ListingRow } from '../../../components/listing/listing-row';
import { QueryList } from '../../../components/queries/query-list';
import { Timeline } from '../../../components/timeline';
import { Badge } from '../../../ui/badge';
import { Card } from '../../../ui/card';
import { DetailRow } from '../../../ui/detail-row';
import { EmptyState } from '../../../ui/empty-state';
import { Column } from '../../../ui/layout';
import { SearchField } from '../../../ui/search-field';
import { SPACING } from '../../../ui/tokens';
import { ListerMatches } from '../listers/lister-matches';
import { toTimelineStep } from './booking-event-steps';
import { UnmatchedTransactionsCard } from './unmatched-transactions-card';

const SEARCH_DEBOUNCE_MS = 400;
// The shortest reference is a phone number without its leading zero.
const MIN_REFERENCE_LENGTH = 9;

function PaymentRecordCard({ record: { booking, events } }: { record: PaymentRecord }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card>
      <ListingRow listing={booking.listing} subtitle={t('refunds.lookup.booking', { bookingId: booking.id })}>
        <Badge {...getBookingBadge(booking)} />
      </ListingRow>
      <Column gap="xs">
        <DetailRow
          label={t('refunds.lookup.payer')}
          value={booking.payerPhone ? formatPhone(booking.payerPhone) : t('refunds.lookup.deleted')}
        />
        <DetailRow
          label={t('refunds.lookup.received')}
          value={booking.paidAmountKes === null ? t('refunds.lookup.nothing') : formatKes(booking.paidAmountKes)}
        />
        <DetailRow label={t('refunds.receipt')} value={booking.receiptCode ?? t('refunds.none')} />
      </Column>
      <Timeline steps={events.map(toTimelineStep)} />
    </Card>
  );
}

function LookupEmptyState({ isSearching }: { isSearching: boolean }): ReactElement {
  const { t } = useTranslation();
  return isSearching ? (
    <EmptyState
      icon={SearchIcon}
      tone="neutral"
      title={t('refunds.lookup.notFoundTitle')}
      message={t('refunds.lookup.notFoundMessage')}
    />
  ) : (
    <EmptyState
      icon={ReceiptTextIcon}
      title={t('refunds.lookup.emptyTitle')}
      message={t('refunds.lookup.emptyMessage')}
    />
  );
}

export function PaymentLookup(): ReactElement {
  const { t } = useTranslation();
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
          label={t('refunds.lookup.searchLabel')}
          placeholder={t('refunds.lookup.searchPlaceholder')}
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
