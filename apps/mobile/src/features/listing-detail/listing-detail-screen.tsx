import type { ListingStatus } from '@house-hunting/domain/listings/listing-enums';
import type { Listing, ListingSummary } from '@house-hunting/domain/listings/listing-schemas';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { hasErrorCode } from '../../api/api-error';
import { useListing } from '../../api/shared-queries';
import { useReloadQueries, type ApiQuery } from '../../api/use-api-query';
import { usePolling } from '../../api/use-polling';
import { ListingPhoto } from '../../components/listing/listing-photo';
import { ReloadNotice, SectionFallback } from '../../components/queries/error-state';
import { QueryFallbackScreen } from '../../components/queries/query-fallback-screen';
import { useAppNavigation, type ScreenProps } from '../../components/routes';
import { PhotoPanel, usePhotoScroll } from '../../components/screen/photo-header';
import { usePullToRefresh } from '../../components/screen/use-pull-to-refresh';
import { Column } from '../../ui/layout';
import { RADIUS, SPACING } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';
import { DetailFooter } from './detail-footer';
import { DetailHeader } from './detail-header';
import { ListingBody } from './listing-body';
import { ListingHeading } from './listing-heading';
import { MissingListingScreen } from './missing-listing-screen';
import { PhotoPager } from './photo-pager';

const PHOTO_ASPECT_RATIO = 1.18;
const PENDING_BOOKING_POLL_INTERVAL_MS = 15_000;

export function ListingDetailScreen({ route }: ScreenProps<'ListingDetail'>): ReactElement {
  const { listingId, ownStatus } = route.params;
  const query = useListing(listingId);
  const summary = query.data ?? route.params.summary;
  usePolling(query, query.data?.hasPendingBooking ? PENDING_BOOKING_POLL_INTERVAL_MS : undefined);

  // The card that led here is out of date when the listing turns out not to be bookable.
  const reloadQueries = useReloadQueries();
  const isRemoved = hasErrorCode(query.error, 'listing_not_found');
  const isFromCard = route.params.summary !== undefined && ownStatus === undefined;
  const isCardStale = isFromCard && (isRemoved || (query.data?.availability ?? 'bookable') !== 'bookable');
  useEffect(() => {
    if (isCardStale) reloadQueries('search', 'mapMarkers', 'markerListings', 'savedListings');
  }, [isCardStale, reloadQueries]);

  if (isRemoved) return <MissingListingScreen listingId={listingId} />;
  return summary ? (
    <ListingDetail summary={summary} ownStatus={ownStatus} query={query} />
  ) : (
    <QueryFallbackScreen query={query} />
  );
}

interface ListingDetailProps {
  summary: ListingSummary;
  ownStatus: ListingStatus | undefined;
  query: ApiQuery<Listing>;
}

function ListingDetail({ summary, ownStatus, query }: ListingDetailProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const photoHeight = useSafeAreaFrame().width / PHOTO_ASPECT_RATIO;
  const refreshControl = usePullToRefresh(query.reloadData);
  const { isPhotoHidden, scrollProps } = usePhotoScroll(photoHeight);
  const { data: listing } = query;

  return (
    <Column fill>
      <DetailHeader
        summary={summary}
        shareUrl={listing?.status === 'approved' ? listing.shareUrl : undefined}
        isSolid={isPhotoHidden}
      />
      <ScrollView keyboardShouldPersistTaps="handled" refreshControl={refreshControl} {...scrollProps}>
        <View style={{ height: photoHeight }}>
          <PhotoPager
            photoCount={Math.max(1, summary.photoUrls.length)}
            counterBottom={RADIUS.sheet + SPACING.md}
            renderPhoto={(index) => (
              <Touchable
                aria-label={t('listingDetail.openPhoto', { photoNumber: index + 1 })}
                onPress={() => navigation.navigate('PhotoViewer', { photos: summary, initialIndex: index })}
              >
                <ListingPhoto photos={summary} index={index} style={{ height: photoHeight }} />
              </Touchable>
            )}
          />
        </View>
        <PhotoPanel>
          <ListingHeading summary={summary} listing={listing} status={listing?.status ?? ownStatus ?? 'approved'} />
          {listing && <ReloadNotice query={query} />}
          {listing ? <ListingBody listing={listing} /> : <SectionFallback query={query} />}
        </PhotoPanel>
      </ScrollView>
      <DetailFooter summary={summary} listing={listing} isOwner={listing?.isOwner ?? ownStatus !== undefined} />
    </Column>
  );
}
