import type { PhotoSet } from '@house-hunting/domain/photos/photo-schemas';
import type { StoredPhoto } from '../../database/stored-json.ts';

export function getPhotoUrl(photoId: string, publicUrl: string): string {
  return `${publicUrl}/photos/${photoId}`;
}

export function toPhotoSet(photos: StoredPhoto[], publicUrl: string): PhotoSet {
  return {
    photoUrls: photos.map((photo) => getPhotoUrl(photo.id, publicUrl)),
    photoThumbhashes: photos.map((photo) => photo.thumbhash),
  };
}
