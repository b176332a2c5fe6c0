import type { SearchResult } from '@house-hunting/domain/search/search-schemas';
import { useRecyclingState } from '@shopify/flash-list';
import { useLayoutEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ActivityIndicator,
  ScrollView,
  StyleSheet,
  View,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
  type ScrollViewInstance,
} from 'react-native';
import { useIsOffline } from '../../api/api-context';
import { getErrorMessage } from '../../api/error-messages';
import { useListingPhotos } from '../../api/use-listing-photos';
import { Caption } from '../../ui/text';
import { createThemedStyles, useColors } from '../../ui/theme';
import { RADIUS, SPACING } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';
import { ListingPhoto } from './listing-photo';
import { PageDots } from './page-dots';

/** A page's resting offset is rounded to pixels, which must not count as revealing the next page. */
const OFFSET_TOLERANCE = 2;

interface CardPhotosProps {
  listing: SearchResult;
  size: { width: number; height: number };
  onPress(): void;
}

/** The placeholder of a later photo while the listing loads, or when the listing has only its cover. */
function PagePlaceholder({ isOnlyPhoto, error }: { isOnlyPhoto: boolean; error: unknown }): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const isOffline = useIsOffline();

  if (isOnlyPhoto) return <Caption align="center">{t('listingParts.card.onlyPhoto')}</Caption>;
  if (isOffline) return <Caption align="center">{t('listingParts.card.photosOffline')}</Caption>;
  if (error) return <Caption align="center">{getErrorMessage(error)}</Caption>;
  return <ActivityIndicator color={colors.primary} />;
}

/**
 * The first swipe fetches the listing, and a photo downloads once a swipe reveals it. Screen readers skip the pager,
 * because the card's text is the same button.
 */
export function CardPhotos({ listing, size, onPress }: CardPhotosProps): ReactElement {
  const styles = useStyles();
  const scrollRef = useRef<ScrollViewInstance>(null);
  const [visibleIndex, setVisibleIndex] = useRecyclingState(0, [listing.id]);
  const [lastRevealedIndex, setLastRevealedIndex] = useRecyclingState(0, [listing.id]);
  const { photos, error } = useListingPhotos(lastRevealedIndex > 0 ? listing.id : undefined);
  const photoCount = photos?.photoUrls.length ?? listing.photoCount;
  // Without `listing.photoCount`, a second page is needed for the swipe that fetches the listing.
  const minPageCount = listing.photoCount === undefined ? 2 : 1;
  const pageCount = Math.max(minPageCount, photoCount ?? 0);

  // FlashList reuses the ScrollView, with its offset, for another listing.
  useLayoutEffect(() => {
    scrollRef.current?.scrollTo({ x: 0, animated: false });
  }, [listing.id]);

  function handleScroll(event: NativeSyntheticEvent<NativeScrollEvent>): void {
    const { x } = event.nativeEvent.contentOffset;
    setVisibleIndex(Math.round(x / size.width));
    setLastRevealedIndex((index) => Math.max(index, Math.ceil((x - OFFSET_TOLERANCE) / size.width)));
  }

  function renderPage(index: number): ReactElement | null {
    if (index > lastRevealedIndex) return null;
    if (index === 0) return <ListingPhoto photos={listing} style={StyleSheet.absoluteFill} />;
    if (photos && index < photos.photoUrls.length)
      return <ListingPhoto photos={photos} index={index} style={StyleSheet.absoluteFill} />;
    return <PagePlaceholder isOnlyPhoto={photos !== undefined} error={error} />;
  }

  return (
    <View aria-hidden style={[styles.frame, size]}>
      <ScrollView
        ref={scrollRef}
        testID="card-photos"
        horizontal
        pagingEnabled
        tabIndex={-1}
        scrollsToTop={false}
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={50}
        onScroll={handleScroll}
      >
        {Array.from({ length: pageCount }, (_, index) => (
          // On iOS a ScrollView inside a Pressable does not scroll, so each page is its own Pressable.
          <Touchable key={index} role="none" tabIndex={-1} onPress={onPress} style={[styles.page, size]}>
            {renderPage(index)}
          </Touchable>
        ))}
      </ScrollView>
      {(photoCount === undefined || photoCount > 1) && (
        <PageDots pageCount={photoCount ?? Infinity} visibleIndex={visibleIndex} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    frame: { borderRadius: RADIUS.card, overflow: 'hidden', backgroundColor: colors.surface },
    page: { justifyContent: 'center', paddingHorizontal: SPACING.xxl },
  }),
);
