import type { Listing } from '@house-hunting/domain/listings/listing-schemas';
import { formatKes } from '@house-hunting/domain/money/kes';
import type { ReviewFlag } from '@house-hunting/domain/reviews/review-schemas';
import { formatCount } from '@house-hunting/domain/text/format-count';
import FlagIcon from 'lucide-react-native/icons/flag';
import ImagesIcon from 'lucide-react-native/icons/images';
import MapPinOffIcon from 'lucide-react-native/icons/map-pin-off';
import PhoneOffIcon from 'lucide-react-native/icons/phone-off';
import TrendingDownIcon from 'lucide-react-native/icons/trending-down';
import { useState, type ReactElement } from 'react';
import { joinParts } from '../../../components/join-parts';
import { formatDistance } from '../../../components/listing/listing-labels';
import { ListingPhoto } from '../../../components/listing/listing-photo';
import { Field } from '../../../ui/field';
import { Notice } from '../../../ui/notice';
import { Sheet } from '../../../ui/sheet';
import { TextLink } from '../../../ui/text-link';
import { CARD_PHOTO_STYLE } from '../../../ui/tokens';
import { TextFlagNotice } from './text-flag-notice';

type DuplicatePhotoFlag = Extract<ReviewFlag, { kind: 'duplicate_photo' }>;

function DuplicatePhotoNotice({ flag, listing }: { flag: DuplicatePhotoFlag; listing: Listing }): ReactElement {
  const [isComparing, setIsComparing] = useState(false);
  const { photoIndex, otherListing, isOtherPhotoOlder } = flag;
  return (
    <Notice
      tone="error"
      icon={ImagesIcon}
      title={`Photo ${photoIndex + 1} appears in another listing`}
      message={`Posted ${isOtherPhotoOlder ? 'earlier' : 'later'} by a different account in ${otherListing.areaName}.`}
    >
      <TextLink label="Compare" variant="caption" color="error" onPress={() => setIsComparing(true)} />
      {isComparing && (
        <Sheet title="Compare photos" onClose={() => setIsComparing(false)}>
          <Field label="This listing">
            <ListingPhoto photos={listing} index={photoIndex} style={CARD_PHOTO_STYLE} />
          </Field>
          <Field label={otherListing.title} hint={joinParts([otherListing.areaName, formatKes(otherListing.rentKes)])}>
            <ListingPhoto photos={otherListing} style={CARD_PHOTO_STYLE} />
          </Field>
        </Sheet>
      )}
    </Notice>
  );
}

export function ReviewFlagNotice({ flag, listing }: { flag: ReviewFlag; listing: Listing }): ReactElement {
  switch (flag.kind) {
    case 'duplicate_photo':
      return <DuplicatePhotoNotice flag={flag} listing={listing} />;
    case 'contact_history':
      return (
        <Notice
          tone="error"
          icon={PhoneOffIcon}
          title={`Contact ${flag.contactIndex + 1} has a record`}
          message={`This number is tied to ${formatCount(flag.upheldDisputeCount, 'upheld dispute')} and ${formatCount(flag.takedownCount, 'takedown')}.`}
        />
      );
    case 'suspicious_text':
      return <TextFlagNotice flag={flag} />;
    case 'low_rent':
      return (
        <Notice
          tone="warning"
          icon={TrendingDownIcon}
          title="Rent is unusually low"
          message={`The median of ${flag.comparableCount} homes of this size nearby is ${formatKes(flag.medianRentKes)}.`}
        />
      );
    case 'distant_pin':
      return (
        <Notice
          tone="warning"
          icon={MapPinOffIcon}
          title={`The pin is far from ${listing.areaName}`}
          message={`It is ${formatDistance(flag.distanceKm)} away, near ${flag.nearestAreaName}.`}
        />
      );
    default:
      // Only a newer server can send another kind.
      flag satisfies never;
      return <Notice tone="warning" icon={FlagIcon} title="Another warning" message="Update the app to read it." />;
  }
}
