import type { Coordinates } from '@house-hunting/domain/geography/coordinates';
import type { CommuteList, Workplace } from '@house-hunting/domain/search/commute-schemas';
import { useApiQuery, type ApiQuery } from './use-api-query';
import { usePreference } from './use-preferences';

/** The workplace is stored as part of Browse's search. */
export function useWorkplace(): Workplace | undefined {
  return usePreference('filters').workplace;
}

/** The commutes from up to 50 listings, in their order. Fetches nothing without a workplace or a listing. Works offline. */
export function useCommutes(listings: Coordinates[]): ApiQuery<CommuteList> {
  const workplace = useWorkplace();
  const origins = listings.map(({ lat, lng }) => ({ lat, lng }));
  return useApiQuery(
    workplace && origins.length > 0 ? ['commutes', workplace.lat, workplace.lng, origins] : null,
    async (apiClient) => {
      if (!workplace) throw new Error('useCommutes fetched without a workplace');
      return apiClient.listCommutes(workplace, origins);
    },
    // Routes change only with a release of the server.
    { revalidateOnFocus: false },
  );
}
