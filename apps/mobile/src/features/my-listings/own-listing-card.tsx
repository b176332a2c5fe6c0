import { listingSummarySchema } from '@house-hunting/domain/listings/listing-schemas';
import type { ActiveBooking, OwnListing } from '@house-hunting/domain/listings/own-listing-schemas';
import { getVacancyDueCutoff, getVacancyStaleCutoff } from '@house-hunting/domain/listings/vacancy';
import { formatKes } from '@house-hunting/domain/money/kes';
import { translateReason } from '@house-hunting/domain/reviews/moderation-reasons';
import { formatWeekday } from '@house-hunting/domain/time/nairobi-time';
import { t } from 'i18next';
import EllipsisVerticalIcon from 'lucide-react-native/icons/ellipsis-vertical';
import EyeOffIcon from 'lucide-react-native/icons/eye-off';
import KeyRoundIcon from 'lucide-react-native/icons/key-round';
import LockIcon from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useApiClient } from '../../api/api-context';
import { useServerTime } from '../../api/use-server-time';
import { ActionButton } from '../../components/actions/action-button';
import { useApplyChange } from '../../components/actions/use-apply-change';
import { useToastAction } from '../../components/actions/use-toast-action';
import { joinParts } from '../../components/join-parts';
import { getListingStatusBadge } from '../../components/listing/listing-labels';
import { ListingRow } from '../../components/listing/listing-row';
import { useListingFormOpener } from '../../components/listing/use-listing-form-opener';
import { useAppNavigation } from '../../components/routes';
import { Badge, type BadgeProps } from '../../ui/badge';
import { Button } from '../../ui/button';
import { Column, Row } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { Caption } from '../../ui/text';
import { MenuCard } from './menu-card';
import { BookingPanel } from './booking-panel';

export type ListingSheet =
  | { kind: 'menu' | 'markLet' | 'markAvailable' | 'unitCount' | 'delete' }
  | { kind: 'markUnitLet' | 'reschedule'; booking: ActiveBooking };

interface OwnListingCardProps {
  listing: OwnListing;
  onOpenSheet(sheet: ListingSheet): void;
}

function getStatusBadge(
  { status, reservations: bookings, vacantUnitCount, vacancyConfirmedAt }: OwnListing,
  now: Date,
): BadgeProps {
  const [firstBooking] = bookings;
  if (status !== 'approved') return getListingStatusBadge(status);
  if (firstBooking && bookings.length >= vacantUnitCount) {
    return {
      label: t('myListings.card.reservedUntil', { weekday: formatWeekday(firstBooking.expiresAt) }),
      tone: 'primary',
      icon: LockIcon,
    };
  }
  if (new Date(vacancyConfirmedAt) <= getVacancyStaleCutoff(now))
    return { label: t('myListings.card.hidden'), tone: 'warning', icon: EyeOffIcon };
  return getListingStatusBadge('approved');
}

function VacancyPrompt({ listing, onOpenSheet }: OwnListingCardProps): ReactElement {
  const { t } = useTranslation();
  const apiClient = useApiClient();
  const applyChange = useApplyChange('ownListings');
  const confirmAction = useToastAction(() =>
    applyChange(apiClient.confirmVacancy(listing.id), (t) => t('myListings.vacancy.confirmed')),
  );
  return (
    <Row gap="sm" justify="space-between" wrap>
      <Caption weight="bold" color="text">
        {t('myListings.vacancy.question')}
      </Caption>
      <Row gap="sm" wrap style={styles.shrinkable}>
        <Button
          label={t('myListings.markLet.action')}
          variant="secondary"
          isSmall
          onPress={() => onOpenSheet({ kind: 'markLet' })}
        />
        <ActionButton label={t('myListings.vacancy.confirm')} isSmall action={confirmAction} />
      </Row>
    </Row>
  );
}

function RejectionPrompt({ listing, reason }: { listing: OwnListing; reason: string }): ReactElement {
  const { t } = useTranslation();
  const { editListing } = useListingFormOpener();
  const editAction = useToastAction(() => editListing(listing.id));
  return (
    <Row gap="sm">
      <Column fill>
        <Caption color="text">
          {listing.status === 'let' ? t('myListings.card.rejectedEarlier', { reason }) : reason}
        </Caption>
      </Column>
      <ActionButton label={t('myListings.edit')} variant="secondary" isSmall action={editAction} />
    </Row>
  );
}

export function OwnListingSummary({ listing, onPress }: { listing: OwnListing; onPress?(): void }): ReactElement {
  const { t } = useTranslation();
  const now = useServerTime();
  const { status, vacantUnitCount } = listing;
  const subtitle = joinParts([
    formatKes(listing.rentKes),
    vacantUnitCount > 1 && status !== 'let'
      ? t('myListings.card.vacantUnitCount', { count: vacantUnitCount })
      : listing.areaName,
  ]);

  return (
    <ListingRow listing={listing} subtitle={subtitle} onPress={onPress}>
      <Badge {...getStatusBadge(listing, now)} />
    </ListingRow>
  );
}

export function OwnListingCard({ listing, onOpenSheet }: OwnListingCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const now = useServerTime();
  const { status, vacantUnitCount } = listing;
  const isVacancyDue = status === 'approved' && new Date(listing.vacancyConfirmedAt) <= getVacancyDueCutoff(now);

  function openListing(): void {
    const summary = listingSummarySchema.safeParse(listing).data;
    navigation.navigate('ListingDetail', { listingId: listing.id, summary, ownStatus: status });
  }

  return (
    <MenuCard
      menuButton={{
        icon: EllipsisVerticalIcon,
        label: t('myListings.card.actions', { title: listing.title }),
        onPress: () => onOpenSheet({ kind: 'menu' }),
      }}
      summary={<OwnListingSummary listing={listing} onPress={openListing} />}
    >
      {listing.reservations.map((booking) => (
        <BookingPanel
          key={booking.bookingId}
          booking={booking}
          markLetLabel={vacantUnitCount > 1 ? t('myListings.card.markUnitLet') : t('myListings.markLet.action')}
          onReschedule={() => onOpenSheet({ kind: 'reschedule', booking })}
          onMarkLet={() => onOpenSheet({ kind: 'markUnitLet', booking })}
        />
      ))}
      {listing.isReportedTaken && (
        <Notice
          tone="warning"
          icon={KeyRoundIcon}
          title={t('reservations.reportedTaken')}
          message={t('reservations.viewing.tookItMessage')}
        />
      )}
      {(isVacancyDue || listing.isReportedTaken) && (
        <VacancyPrompt key={listing.id} listing={listing} onOpenSheet={onOpenSheet} />
      )}
      {listing.rejectReason !== null && (
        <RejectionPrompt
          key={listing.id}
          listing={listing}
          reason={translateReason(listing.rejectReason, listing.rejectReasonParts)}
        />
      )}
    </MenuCard>
  );
}

const styles = StyleSheet.create({ shrinkable: { flexShrink: 1 } });
