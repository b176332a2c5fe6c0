import type { Booking } from '@house-hunting/domain/bookings/booking-schemas';
import type { DisputeCase } from '@house-hunting/domain/disputes/dispute-case-schemas';
import { resolveDisputeSchema } from '@house-hunting/domain/disputes/dispute-schemas';
import type { ListingTerms } from '@house-hunting/domain/listings/listing-schemas';
import { formatTypeAndArea } from '@house-hunting/domain/listings/listing-texts';
import { formatKes } from '@house-hunting/domain/money/kes';
import { formatDateTime } from '@house-hunting/domain/time/nairobi-time';
import BanknoteIcon from 'lucide-react-native/icons/banknote';
import FlagIcon from 'lucide-react-native/icons/flag';
import HouseIcon from 'lucide-react-native/icons/house';
import UserRoundIcon from 'lucide-react-native/icons/user-round';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useApiClient } from '../../../api/api-context';
import { hasErrorCode } from '../../../api/api-error';
import { useApiQuery } from '../../../api/use-api-query';
import { ActionSheet } from '../../../components/actions/action-sheet';
import { getDisputeReasonLabel } from '../../../components/booking/booking-labels';
import { ReceiptCard } from '../../../components/booking/receipt-card';
import { UnlockedDetails } from '../../../components/booking/unlocked-details';
import { useSchemaForm } from '../../../components/forms/use-schema-form';
import { joinParts } from '../../../components/join-parts';
import { ListingRow } from '../../../components/listing/listing-row';
import { ListingTermsView } from '../../../components/listing/listing-terms-view';
import { QueryFallbackScreen } from '../../../components/queries/query-fallback-screen';
import { useAppNavigation, type ScreenProps } from '../../../components/routes';
import { Screen, ScreenFooter, ScreenHeader } from '../../../components/screen/screen';
import { RefreshableBody } from '../../../components/screen/screen-body';
import { Button } from '../../../ui/button';
import { Row, Section } from '../../../ui/layout';
import { MenuRow } from '../../../ui/menu-row';
import { Notice } from '../../../ui/notice';
import { Caption, Text } from '../../../ui/text';
import { TextField } from '../../../ui/text-field';
import { PhotoStrip } from '../photo-strip';
import { useApplyDecision } from '../review-queries';
import { DeadlineBadge } from './deadline-badge';
import { DisputeEvidence } from './dispute-evidence';
import { getDisputeStatusLabel } from './dispute-labels';
import { DisputePartyCard } from './dispute-party-card';

function BookedListing({ booking, terms }: { booking: Booking; terms: ListingTerms }): ReactElement {
  const { t } = useTranslation();
  const query = useApiQuery(['disputedDetails', booking.id], (apiClient) =>
    apiClient.getUnlockedListing(booking.listingId, booking.id),
  );
  return (
    <Section title={t('refunds.case.bookedListing')}>
      <PhotoStrip photos={terms} />
      <View>
        <Text weight="bold">{terms.title}</Text>
        <Caption>{formatTypeAndArea(terms)}</Caption>
      </View>
      {/* A payment that never locked the listing has no copy of its contacts. */}
      {!hasErrorCode(query.error, 'forbidden') && <UnlockedDetails query={query} />}
      <ListingTermsView terms={{ ...terms, contactRoles: booking.listing?.contactRoles ?? [] }} />
    </Section>
  );
}

function ResolutionSheet({
  disputeCase: { dispute, booking },
  refund,
  onClose,
}: {
  disputeCase: DisputeCase;
  refund: boolean;
  onClose(): void;
}): ReactElement {
  const { t } = useTranslation();
  const apiClient = useApiClient();
  const navigation = useAppNavigation();
  const applyDecision = useApplyDecision();
  const form = useSchemaForm(resolveDisputeSchema, { refund, note: '' }, async (input) => {
    await applyDecision(apiClient.resolveDispute(dispute.id, input), (t) =>
      refund ? t('refunds.case.approved') : t('refunds.case.declined'),
    );
    navigation.goBack();
  });

  return (
    <ActionSheet
      title={
        refund
          ? t('refunds.case.approveTitle', { amount: formatKes(booking.paidAmountKes ?? booking.feeKes) })
          : t('refunds.case.declineTitle')
      }
      actionLabel={refund ? t('refunds.case.approve') : t('refunds.case.decline')}
      isDestructive={!refund}
      action={form.submitAction}
      onClose={onClose}
    >
      <TextField
        label={t('refunds.case.note')}
        hint={refund ? t('refunds.case.optional') : undefined}
        multiline
        {...form.getTextProps('note')}
      />
    </ActionSheet>
  );
}

export function DisputeCaseScreen({ route }: ScreenProps<'DisputeCase'>): ReactElement {
  const { t } = useTranslation();
  const { disputeId } = route.params;
  const navigation = useAppNavigation();
  const query = useApiQuery(['disputeCase', disputeId], (apiClient) => apiClient.getDisputeCase(disputeId));
  const [decision, setDecision] = useState<{ refund: boolean }>();
  if (!query.data) return <QueryFallbackScreen title={t('refunds.case.title')} query={query} />;

  const { dispute, booking, bookedTerms, isListingDeleted, seeker, lister } = query.data;
  const originLabel = t([`refunds.case.origins.${dispute.origin}`, 'refunds.case.origins.other']);
  return (
    <Screen>
      <ScreenHeader title={t('refunds.case.title')} />
      <RefreshableBody onRefresh={query.reloadData}>
        <ListingRow listing={booking.listing} subtitle={joinParts([booking.listing?.areaName, booking.id])}>
          {dispute.status === 'open' && <DeadlineBadge openedAt={dispute.createdAt} />}
        </ListingRow>
        <Notice
          tone="warning"
          icon={FlagIcon}
          title={getDisputeReasonLabel(dispute.reason)}
          message={`${originLabel}, ${formatDateTime(dispute.createdAt)}`}
        />
        {dispute.note !== '' && <Text>“{dispute.note}”</Text>}
        {dispute.origin !== 'system' && dispute.status === 'open' && booking.status === 'disputed' && (
          <Notice
            tone="error"
            icon={BanknoteIcon}
            title={t('refunds.disputes.refundDue')}
            message={t('refunds.case.listingRemoved')}
          />
        )}
        <DisputeEvidence disputeCase={query.data} />
        <DisputePartyCard role="seeker" party={seeker} />
        <DisputePartyCard role="lister" party={lister} />
        {lister && (
          <View>
            {!isListingDeleted && (
              <MenuRow
                icon={HouseIcon}
                label={t('review.checkListing')}
                onPress={() => navigation.navigate('ReviewListing', { listingId: booking.listingId })}
              />
            )}
            <MenuRow
              icon={UserRoundIcon}
              label={t('review.lister.view')}
              onPress={() => navigation.navigate('Lister', { listerId: lister.id })}
            />
          </View>
        )}
        <ReceiptCard booking={booking} />
        {bookedTerms && <BookedListing booking={booking} terms={bookedTerms} />}
      </RefreshableBody>
      <ScreenFooter>
        {dispute.status === 'open' ? (
          <Row gap="md">
            {booking.status !== 'disputed' && (
              <Button
                label={t('refunds.case.noRefund')}
                variant="secondary"
                fill
                onPress={() => setDecision({ refund: false })}
              />
            )}
            <Button label={t('refunds.case.refund')} fill onPress={() => setDecision({ refund: true })} />
          </Row>
        ) : (
          <Text weight="bold">
            {t('refunds.case.alreadyDecided', { outcome: getDisputeStatusLabel(dispute.status).toLowerCase() })}
          </Text>
        )}
      </ScreenFooter>
      {decision && (
        <ResolutionSheet disputeCase={query.data} refund={decision.refund} onClose={() => setDecision(undefined)} />
      )}
    </Screen>
  );
}
