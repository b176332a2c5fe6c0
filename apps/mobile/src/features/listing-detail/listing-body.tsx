import type { Listing } from '@house-hunting/domain/listings/listing-schemas';
import { formatKes } from '@house-hunting/domain/money/kes';
import { formatCount } from '@house-hunting/domain/text/format-count';
import { formatDate } from '@house-hunting/domain/time/nairobi-time';
import BadgeCheckIcon from 'lucide-react-native/icons/badge-check';
import CircleXIcon from 'lucide-react-native/icons/circle-x';
import FlagIcon from 'lucide-react-native/icons/flag';
import HistoryIcon from 'lucide-react-native/icons/history';
import LockIcon from 'lucide-react-native/icons/lock';
import ShieldCheckIcon from 'lucide-react-native/icons/shield-check';
import { useState, type ReactElement } from 'react';
import { canViewContacts, useBookedDetails, useLatestStatus } from '../../api/booking-queries';
import { useCurrentDetails } from '../../api/shared-queries';
import { formatBookingGreeting } from '../../components/booking/contact-list';
import { DepositWarning, VERIFICATION_TEXT } from '../../components/booking/safety-notices';
import { UnlockedDetails } from '../../components/booking/unlocked-details';
import { formatContactRoles } from '../../components/listing/listing-labels';
import { ListingTermsView } from '../../components/listing/listing-terms-view';
import { ListingMap } from '../../components/map/listing-map';
import { Badge } from '../../ui/badge';
import { Button } from '../../ui/button';
import { IconText } from '../../ui/icon-text';
import { Column, Section } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { ReportListingSheet } from './report-listing-sheet';

function BookedContacts({
  listing,
  booking,
}: {
  listing: Listing;
  booking: NonNullable<Listing['viewerBooking']>;
}): ReactElement | null {
  const status = useLatestStatus(booking);
  const query = useBookedDetails({ ...booking, listingId: listing.id });
  if (!canViewContacts(status)) return null;

  return (
    <Section title="Contacts">
      {status === 'expired' && <Badge label="Reservation ended" tone="neutral" />}
      <UnlockedDetails query={query} greeting={formatBookingGreeting(listing.title, booking.id)} />
    </Section>
  );
}

function OwnContacts({ listing }: { listing: Listing }): ReactElement {
  const query = useCurrentDetails(listing);
  return (
    <Section title="Shown after booking">
      <UnlockedDetails query={query} />
    </Section>
  );
}

function BeforeYouBook({ listing }: { listing: Listing }): ReactElement {
  return (
    <Section title="Before you book">
      <Notice
        tone="primary"
        icon={ShieldCheckIcon}
        title="Your fee is protected"
        message={`Already let, not as listed or wrong contacts? Report it within ${formatCount(listing.lockHours, 'hour')} to claim your ${formatKes(listing.bookingFeeKes)} back.`}
      />
      {listing.verifiedAt !== null && (
        <Notice
          tone="neutral"
          icon={BadgeCheckIcon}
          title={`Verified on ${formatDate(listing.verifiedAt)}`}
          message={VERIFICATION_TEXT}
        />
      )}
      <DepositWarning />
    </Section>
  );
}

export function ListingBody({ listing }: { listing: Listing }): ReactElement {
  const [isReportOpen, setIsReportOpen] = useState(false);
  const { viewerBooking, isOwner, rejectReason } = listing;
  const isUnlocked = isOwner || viewerBooking?.status === 'paid';

  return (
    <Column gap="xl">
      {rejectReason !== null && (
        <Notice tone="error" icon={CircleXIcon} title="Why it was rejected" message={rejectReason} />
      )}
      {listing.hasChangedSinceBooking && (
        <Notice
          tone="neutral"
          icon={HistoryIcon}
          title="As you booked it"
          message="The lister has changed this listing since. Your booking keeps the details shown here."
        />
      )}
      {viewerBooking && <BookedContacts listing={listing} booking={viewerBooking} />}
      <ListingTermsView terms={listing} />
      {isOwner && <OwnContacts listing={listing} />}
      {!isUnlocked && (
        <>
          <Section title="The area">
            <ListingMap center={listing} />
            <IconText icon={LockIcon} color="textSecondary">
              The exact pin and the {formatContactRoles(listing.contactRoles).toLowerCase()} appear once you book.
            </IconText>
          </Section>
          <BeforeYouBook listing={listing} />
        </>
      )}
      {!isOwner && (
        <Button label="Report listing" icon={FlagIcon} variant="plain" onPress={() => setIsReportOpen(true)} />
      )}
      {isReportOpen && <ReportListingSheet listingId={listing.id} onClose={() => setIsReportOpen(false)} />}
    </Column>
  );
}
