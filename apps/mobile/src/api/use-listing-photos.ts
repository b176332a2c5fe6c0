import type { PhotoSet } from '@house-hunting/domain/photos/photo-schemas';
import useSWR from 'swr';
import { useApiClient } from './api-context';
import { toCacheKey } from './query-key';

/**
 * All of a listing's photos, of which a search result has only the cover. It shares the cache entry of `useListing`,
 * so the listing then opens whole. An undefined `listingId` fetches nothing.
 */
export function useListingPhotos(listingId: string | undefined): { photos: PhotoSet | undefined; error: unknown } {
  const apiClient = useApiClient();
  const { data, error } = useSWR(
    listingId === undefined ? null : toCacheKey(['listing', listingId]),
    listingId === undefined ? null : () => apiClient.getListing(listingId),
    { revalidateOnFocus: false },
  );
  return { photos: data, error };
}
