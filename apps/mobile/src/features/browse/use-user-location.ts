import { roundCoordinates, type Coordinates } from '@house-hunting/domain/geography/coordinates';
import useSWR, { useSWRConfig } from 'swr';
import { toCacheKey } from '../../api/query-key';
import { useAction, type Action } from '../../api/use-action';
import { useSetPreferences } from '../../api/use-preferences';
import type { DeviceLocation, PermissionStatus } from '../../device/device';
import { useDevice } from '../../device/device-context';
import { LocationUnavailableError } from '../../device/location-unavailable-error';

interface UserLocation {
  permission: PermissionStatus;
  /** Rounded. Undefined until a position is known. */
  coordinates?: Coordinates;
}

const LOCATION_CACHE_KEY = toCacheKey(['location']);

async function readLocation(location: DeviceLocation, permission: PermissionStatus): Promise<UserLocation> {
  const coordinates = permission === 'granted' ? await location.getCoordinates('approximate') : null;
  return { permission, coordinates: coordinates ? roundCoordinates(coordinates) : undefined };
}

/** Never asks for the permission, and never delays the screen. */
export function useUserLocation(): UserLocation {
  const { location } = useDevice();
  const { data } = useSWR(LOCATION_CACHE_KEY, async () => readLocation(location, await location.getPermission()), {
    revalidateIfStale: false,
  });
  return data ?? { permission: 'undetermined' };
}

/** Asks for the permission if necessary, then sorts Browse by distance. */
export function useSortByDistance({ onSorted, onDenied }: { onSorted(): void; onDenied(): void }): Action {
  const { location } = useDevice();
  const { mutate } = useSWRConfig();
  const setPreferences = useSetPreferences();

  return useAction(async () => {
    const userLocation = await readLocation(location, await location.requestPermission());
    await mutate(LOCATION_CACHE_KEY, userLocation, { revalidate: false });
    if (userLocation.permission !== 'granted') return onDenied();
    if (!userLocation.coordinates) throw new LocationUnavailableError();

    setPreferences({ sort: 'nearest', near: userLocation.coordinates });
    return onSorted();
  });
}
