import type { Listing } from '@house-hunting/domain/listings/listing-schemas';
import { formatKes } from '@house-hunting/domain/money/kes';
import { formatDate } from '@house-hunting/domain/time/nairobi-time';
import BadgeCheckIcon from 'lucide-react-native/icons/badge-check';
import FlagIcon from 'lucide-react-native/icons/flag';
import HistoryIcon from 'lucide-react-native/icons/history';
import LockIcon from 'lucide-react-native/icons/lock';
import ShieldCheckIcon from 'lucide-react-native/icons/shield-check';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { canViewContacts, useBookedDetails, useLatestStatus } from '../../api/booking-queries';
import { useCurrentDetails } from '../../api/shared-queries';
import { useAccountAction } from '../../components/actions/use-account-action';
import { formatBookingGreeting } from '../../components/booking/contact-list';
import { DepositWarning } from '../../components/booking/safety-notices';
import { UnlockedDetails } from '../../components/booking/unlocked-details';
import { formatContactRoles } from '../../components/listing/listing-labels';
import { ListingTermsView } from '../../components/listing/listing-terms-view';
import { RejectionNotice } from '../../components/listing/rejection-notice';
import { ListingMap } from '../../components/map/listing-map';
import { Badge } from '../../ui/badge';
import { Button } from '../../ui/button';
import { IconText } from '../../ui/icon-text';
import { Column, Section } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { CommuteSection } from './commute-section';
import { ListerCard } from './lister-card';
import { ReportListingSheet } from './report-listing-sheet';
import { ViewerFeedback } from './viewer-feedback';

function BookedContacts({
  listing,
  booking,
}: {
  listing: Listing;
  booking: NonNullable<Listing['viewerBooking']>;
}): ReactElement | null {
  const { t } = useTranslation();
  const status = useLatestStatus(booking);
  const query = useBookedDetails({ ...booking, listingId: listing.id });
  if (!canViewContacts(status)) return null;

  return (
    <Section title={t('listingDetail.body.contacts')}>
      {status === 'expired' && <Badge label={t('listingDetail.body.reservationEnded')} tone="neutral" />}
      <UnlockedDetails query={query} greeting={formatBookingGreeting(listing.title, booking.id)} />
    </Section>
  );
}

function OwnContacts({ listing }: { listing: Listing }): ReactElement {
  const { t } = useTranslation();
  const query = useCurrentDetails(listing);
  return (
    <Section title={t('listingDetail.body.ownContacts')}>
      <UnlockedDetails query={query} />
    </Section>
  );
}

function BeforeYouBook({ listing }: { listing: Listing }): ReactElement {
  const { t } = useTranslation();
  return (
    <Section title={t('listingDetail.beforeBooking.title')}>
      <Notice
        tone="primary"
        icon={ShieldCheckIcon}
        title={t('listingDetail.beforeBooking.protectionTitle')}
        message={t('listingDetail.beforeBooking.protectionMessage', {
          duration: t('common.duration.hours', { count: listing.lockHours }),
          amount: formatKes(listing.bookingFeeKes),
        })}
      />
      {listing.verifiedAt !== null && (
        <Notice
          tone="neutral"
          icon={BadgeCheckIcon}
          title={t('listingDetail.beforeBooking.verifiedOn', { date: formatDate(listing.verifiedAt) })}
          message={t('bookingParts.verification')}
        />
      )}
      <DepositWarning />
    </Section>
  );
}

export function ListingBody({ listing }: { listing: Listing }): ReactElement {
  const { t } = useTranslation();
  const [isReportOpen, setIsReportOpen] = useState(false);
  const openReport = useAccountAction('report', () => setIsReportOpen(true));
  const { viewerBooking, isOwner } = listing;
  const isUnlocked = isOwner || viewerBooking?.status === 'paid';

  return (
    <Column gap="xl">
      <RejectionNotice reason={listing.rejectReason} reasonParts={listing.rejectReasonParts} />
      {listing.hasChangedSinceBooking && (
        <Notice
          tone="neutral"
          icon={HistoryIcon}
          title={t('listingDetail.body.changedTitle')}
          message={t('listingDetail.body.changedMessage')}
        />
      )}
      {viewerBooking && <BookedContacts listing={listing} booking={viewerBooking} />}
      <ListingTermsView terms={listing} />
      {!isOwner && <CommuteSection origin={listing} />}
      <ViewerFeedback listing={listing} />
      <ListerCard listing={listing} />
      {isOwner && <OwnContacts listing={listing} />}
      {!isUnlocked && (
        <>
          <Section title={t('listingDetail.body.area')}>
            <ListingMap center={listing} />
            <IconText icon={LockIcon} color="textSecondary">
              {t('listingDetail.body.lockedDetails', {
                contacts: formatContactRoles(listing.contactRoles).toLowerCase(),
              })}
            </IconText>
          </Section>
          <BeforeYouBook listing={listing} />
        </>
      )}
      {!isOwner && (
        <Button label={t('listingDetail.report.title')} icon={FlagIcon} variant="plain" onPress={openReport} />
      )}
      {isReportOpen && !isOwner && <ReportListingSheet listingId={listing.id} onClose={() => setIsReportOpen(false)} />}
    </Column>
  );
}
