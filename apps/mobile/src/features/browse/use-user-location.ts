import { calculateDistanceKm, roundCoordinates, type Coordinates } from '@house-hunting/domain/geography/coordinates';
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

interface UserLocationQuery extends UserLocation {
  /** True until the first reading ends. */
  isLocating: boolean;
  reloadLocation(): void;
}

const LOCATION_CACHE_KEY = toCacheKey(['location']);
/** A new position reorders Browse from its top, which the noise of an approximate reading must not do. */
const MIN_MOVE_KM = 0.3;

function isSameLocation(first: UserLocation | undefined, second: UserLocation | undefined): boolean {
  if (first?.permission !== second?.permission) return false;
  if (!first?.coordinates || !second?.coordinates) return first?.coordinates === second?.coordinates;
  return calculateDistanceKm(first.coordinates, second.coordinates) < MIN_MOVE_KM;
}

async function readLocation(location: DeviceLocation, permission: PermissionStatus): Promise<UserLocation> {
  const coordinates = permission === 'granted' ? await location.getCoordinates('approximate') : null;
  return { permission, coordinates: coordinates ? roundCoordinates(coordinates) : undefined };
}

/** Never asks for the permission. The position is read at launch and on each return to the app, and is not stored. */
export function useUserLocation(): UserLocationQuery {
  const { location } = useDevice();
  const { data, error, mutate } = useSWR(
    LOCATION_CACHE_KEY,
    async () => readLocation(location, await location.getPermission()),
    { revalidateIfStale: false, compare: isSameLocation, isOnline: () => true },
  );
  return { permission: 'undetermined', ...data, isLocating: !data && !error, reloadLocation: () => mutate() };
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

    setPreferences({ sort: 'nearest' });
    return onSorted();
  });
}
