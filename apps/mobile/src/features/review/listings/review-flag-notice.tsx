import type { Listing } from '@house-hunting/domain/listings/listing-schemas';
import { formatKes } from '@house-hunting/domain/money/kes';
import type { ReviewFlag } from '@house-hunting/domain/reviews/review-schemas';
import FlagIcon from 'lucide-react-native/icons/flag';
import ImagesIcon from 'lucide-react-native/icons/images';
import MapPinOffIcon from 'lucide-react-native/icons/map-pin-off';
import PhoneOffIcon from 'lucide-react-native/icons/phone-off';
import TrendingDownIcon from 'lucide-react-native/icons/trending-down';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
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
  const { t } = useTranslation();
  const [isComparing, setIsComparing] = useState(false);
  const { photoIndex, otherListing, isOtherPhotoOlder } = flag;
  return (
    <Notice
      tone="error"
      icon={ImagesIcon}
      title={t('review.flags.duplicatePhoto', { number: photoIndex + 1 })}
      message={t(isOtherPhotoOlder ? 'review.flags.postedEarlier' : 'review.flags.postedLater', {
        area: otherListing.areaName,
      })}
    >
      <TextLink
        label={t('review.flags.compare')}
        variant="caption"
        color="error"
        onPress={() => setIsComparing(true)}
      />
      {isComparing && (
        <Sheet title={t('review.flags.compareTitle')} onClose={() => setIsComparing(false)}>
          <Field label={t('review.flags.thisListing')}>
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
  const { t } = useTranslation();
  switch (flag.kind) {
    case 'duplicate_photo':
      return <DuplicatePhotoNotice flag={flag} listing={listing} />;
    case 'contact_history':
      return (
        <Notice
          tone="error"
          icon={PhoneOffIcon}
          title={t('review.flags.contactRecord', { number: flag.contactIndex + 1 })}
          message={t('review.flags.contactRecordMessage', {
            disputes: t('review.flags.upheldDisputeCount', { count: flag.upheldDisputeCount }),
            takedowns: t('review.flags.takedownCount', { count: flag.takedownCount }),
          })}
        />
      );
    case 'suspicious_text':
      return <TextFlagNotice flag={flag} />;
    case 'low_rent':
      return (
        <Notice
          tone="warning"
          icon={TrendingDownIcon}
          title={t('review.flags.lowRent')}
          message={t('review.flags.lowRentMessage', {
            homeCount: flag.comparableCount,
            rent: formatKes(flag.medianRentKes),
          })}
        />
      );
    case 'distant_pin':
      return (
        <Notice
          tone="warning"
          icon={MapPinOffIcon}
          title={t('review.flags.distantPin', { area: listing.areaName })}
          message={t('review.flags.distantPinMessage', {
            distance: formatDistance(flag.distanceKm),
            area: flag.nearestAreaName,
          })}
        />
      );
    default:
      // Only a newer server can send another kind.
      flag satisfies never;
      return (
        <Notice
          tone="warning"
          icon={FlagIcon}
          title={t('review.flags.other')}
          message={t('review.flags.otherMessage')}
        />
      );
  }
}
