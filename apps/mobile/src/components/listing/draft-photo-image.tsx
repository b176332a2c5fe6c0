import type { PhotoSize } from '@house-hunting/domain/photos/photo-schemas';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import type { DraftPhoto } from '../../api/storage/listing-drafts';
import { useDevice } from '../../device/device-context';
import { ListingPhoto } from './listing-photo';

/** Approximates the server's crop, which keeps the lower part of a portrait photo. */
const CONTENT_POSITION = { top: '70%', left: '50%' };

/** Prefers the copy on the phone, which costs no data. */
export function DraftPhotoImage({
  photo,
  size,
  style,
}: {
  photo: DraftPhoto | undefined;
  size?: PhotoSize;
  style: StyleProp<ViewStyle>;
}): ReactElement {
  const device = useDevice();
  if (photo?.photoKey === undefined)
    return (
      <ListingPhoto
        photos={{ photoUrls: photo?.upload ? [photo.upload.url] : [], photoThumbhashes: [] }}
        size={size}
        style={style}
      />
    );
  return (
    <View style={[styles.frame, style]}>
      <Image
        source={{ uri: device.photos.getPhotoUri(photo.photoKey) }}
        contentPosition={CONTENT_POSITION}
        accessibilityLabel=""
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

const styles = StyleSheet.create({ frame: { overflow: 'hidden' } });
