import { getSizedPhotoUrl, type PhotoSet, type PhotoSize } from '@house-hunting/domain/photos/photo-schemas';
import { Image } from 'expo-image';
import ImageOffIcon from 'lucide-react-native/icons/image-off';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useIsOffline } from '../../api/api-context';
import { usePreference } from '../../api/use-preferences';
import { useColors } from '../../ui/theme';
import { TRANSITION_MS } from '../../ui/tokens';

interface ListingPhotoProps {
  photos: PhotoSet | null;
  index?: number;
  /** By default `medium`, or `small` with Data saver. */
  size?: PhotoSize;
  /** Shows the whole photo and no background. */
  isUncropped?: boolean;
  style: StyleProp<ViewStyle>;
}

/** The sizes of cards and the carousel, which the image cache holds for a photo that the user has seen. */
const FALLBACK_SIZES: PhotoSize[] = ['medium', 'small'];

function listCandidateUris(photoUrl: string | undefined, size: PhotoSize): string[] {
  if (photoUrl === undefined) return [];
  const sizes = size === 'large' || size === 'medium' ? [size, ...FALLBACK_SIZES] : [size];
  return sizes.map((candidateSize) => getSizedPhotoUrl(photoUrl, candidateSize));
}

export function ListingPhoto({ photos, index = 0, size, isUncropped, style }: ListingPhotoProps): ReactElement {
  const colors = useColors();
  const defaultSize = usePreference('isDataSaverOn') ? 'small' : 'medium';
  const photoUrl = photos?.photoUrls[index];
  const thumbhash = photos?.photoThumbhashes[index];
  const contentFit = isUncropped ? 'contain' : 'cover';

  // A failure counts only in its connection state, so that a photo that failed offline loads after reconnecting.
  const isOffline = useIsOffline();
  const [failures, setFailures] = useState<{ isOffline: boolean; uris: string[] }>();
  const failedUris = failures?.isOffline === isOffline ? failures.uris : [];
  const uri = listCandidateUris(photoUrl, size ?? defaultSize).find((candidate) => !failedUris.includes(candidate));

  return (
    <View style={[styles.frame, !isUncropped && { backgroundColor: colors.surface }, style]}>
      {uri ? (
        <Image
          source={{ uri }}
          placeholder={thumbhash ? { thumbhash } : undefined}
          contentFit={contentFit}
          placeholderContentFit={contentFit}
          recyclingKey={uri}
          transition={TRANSITION_MS}
          accessibilityLabel=""
          onError={() => setFailures({ isOffline, uris: [...failedUris, uri] })}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <ImageOffIcon size={28} color={colors.inputBorder} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' } });
