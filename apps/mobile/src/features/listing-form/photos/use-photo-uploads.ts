import type { UploadedPhoto } from '@house-hunting/domain/photos/photo-schemas';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { createStore, type StoreApi } from 'zustand';
import { useApiClient, useIsOffline } from '../../../api/api-context';
import { hasErrorCode } from '../../../api/api-error';
import { ignoreError } from '../../../api/ignore-error';
import type { DraftPhoto } from '../../../api/storage/listing-drafts';
import { useDevice } from '../../../device/device-context';
import type { DraftPhotos } from './use-draft-photos';

const RETRY_DELAY_MS = 8000;

export interface PhotoUploads extends DraftPhotos {
  /** From 0 to 1, by photo id. It is a store, so that progress re-renders one tile and not the form. */
  progressStore: StoreApi<Record<string, number>>;
  errorsById: Record<string, unknown>;
  retryUpload(photoId: string): void;
  /** Returns the server's id of every photo, after uploading each local photo that `needsUpload` selects. */
  getUploadedIds(needsUpload: (photo: DraftPhoto) => boolean): Promise<string[]>;
}

export function isTransientError(error: unknown): boolean {
  return hasErrorCode(error, 'offline', 'timeout', 'internal_error', 'server_busy', 'request_rate_limited');
}

/** Uploads one photo at a time in the background. A failure affects only its own photo, which is retried later. */
export function usePhotoUploads({ photos, getPhotos, setPhotos }: DraftPhotos): PhotoUploads {
  const apiClient = useApiClient();
  const device = useDevice();
  const isOffline = useIsOffline();
  const [progressStore] = useState(() => createStore<Record<string, number>>(() => ({})));
  const [errorsById, setErrorsById] = useState<Record<string, unknown>>({});
  const runningUploadsRef = useRef(new Map<string, Promise<UploadedPhoto>>());

  async function sendPhoto(photoId: string, photoKey: string): Promise<UploadedPhoto> {
    try {
      const bytes = await device.photos.readPhoto(photoKey);
      const upload = await apiClient.uploadPhoto(bytes, (fraction) => progressStore.setState({ [photoId]: fraction }));
      setPhotos((current) => current.map((photo) => (photo.id === photoId ? { ...photo, upload } : photo)));
      return upload;
    } catch (error) {
      setErrorsById((current) => ({ ...current, [photoId]: error }));
      throw error;
    } finally {
      runningUploadsRef.current.delete(photoId);
    }
  }

  function uploadPhoto(photoId: string, photoKey: string): Promise<UploadedPhoto> {
    const runningUpload = runningUploadsRef.current.get(photoId) ?? sendPhoto(photoId, photoKey);
    runningUploadsRef.current.set(photoId, runningUpload);
    return runningUpload;
  }

  const nextPhoto = isOffline ? undefined : photos.find((photo) => !photo.upload && !errorsById[photo.id]);
  const uploadInBackground = useEffectEvent(
    ({ id, photoKey }: DraftPhoto) => photoKey && uploadPhoto(id, photoKey).catch(ignoreError),
  );
  useEffect(() => {
    if (nextPhoto) uploadInBackground(nextPhoto);
  }, [nextPhoto]);

  useEffect(() => {
    if (!Object.values(errorsById).some(isTransientError)) return undefined;
    const permanentErrors = Object.entries(errorsById).filter(([, error]) => !isTransientError(error));
    const timer = setTimeout(() => setErrorsById(Object.fromEntries(permanentErrors)), RETRY_DELAY_MS);
    return () => clearTimeout(timer);
  }, [errorsById]);

  return {
    photos,
    getPhotos,
    setPhotos,
    progressStore,
    errorsById,
    retryUpload: (photoId) => setErrorsById((current) => ({ ...current, [photoId]: undefined })),
    async getUploadedIds(needsUpload) {
      const uploadedIds = [];
      for (const photo of getPhotos()) {
        const upload =
          photo.photoKey && needsUpload(photo) ? await uploadPhoto(photo.id, photo.photoKey) : photo.upload;
        if (upload) uploadedIds.push(upload.id);
      }
      return uploadedIds;
    },
  };
}
