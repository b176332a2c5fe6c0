import { z } from 'zod';

export const PHOTO_SIZES = ['thumbnail', 'small', 'medium', 'large'] as const;
export type PhotoSize = (typeof PHOTO_SIZES)[number];

export function getSizedPhotoUrl(photoUrl: string, size: PhotoSize): string {
  return `${photoUrl}?size=${size}`;
}

export const uploadedPhotoSchema = z.object({ id: z.string(), url: z.string() });
export type UploadedPhoto = z.infer<typeof uploadedPhotoSchema>;

/** Both arrays have the same order, cover first. List items carry the cover only. */
export const photoSetSchema = z.object({ photoUrls: z.array(z.string()), photoThumbhashes: z.array(z.string()) });
export type PhotoSet = z.infer<typeof photoSetSchema>;
