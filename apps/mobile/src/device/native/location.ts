import type { Coordinates } from '@house-hunting/domain/geography/coordinates';
import AsyncStorage from '@react-native-async-storage/async-storage';
import * as Location from 'expo-location';
import type { PermissionStatus } from '../device';

const APPROXIMATE_TIMEOUT_MS = 5_000;
const PRECISE_TIMEOUT_MS = 20_000;
const PRECISE_MAX_AGE_MS = 60_000;
const PRECISE_MAX_UNCERTAINTY_METERS = 100;
const LAST_REQUEST_STATUS_KEY = 'location-request-status.v1';

/** Android reports an expired "Only this time" grant as denied, although the user never refused. */
export async function getPermission(): Promise<PermissionStatus> {
  const { status, canAskAgain } = await Location.getForegroundPermissionsAsync();
  if (status !== 'denied' || !canAskAgain) return status;
  return (await AsyncStorage.getItem(LAST_REQUEST_STATUS_KEY)) === 'granted' ? 'undetermined' : 'denied';
}

export async function requestPermission(): Promise<PermissionStatus> {
  const { status } = await Location.requestForegroundPermissionsAsync();
  await storeRequestStatus(status);
  return status;
}

export function storeRequestStatus(status: PermissionStatus): Promise<void> {
  return AsyncStorage.setItem(LAST_REQUEST_STATUS_KEY, status);
}

export async function getCoordinates(accuracy: 'approximate' | 'precise'): Promise<Coordinates | null> {
  const position = accuracy === 'precise' ? await getPrecisePosition() : await getApproximatePosition();
  return position && { lat: position.coords.latitude, lng: position.coords.longitude };
}

async function getApproximatePosition(): Promise<Location.LocationObject | null> {
  // Browse requests this position on launch, where Android's "turn on location" dialog would be unprompted.
  const options = { accuracy: Location.Accuracy.Balanced, mayShowUserSettingsDialog: false };
  return (await getCurrentPosition(options, APPROXIMATE_TIMEOUT_MS)) ?? getLastKnownPosition({});
}

async function getPrecisePosition(): Promise<Location.LocationObject | null> {
  const position = await getCurrentPosition({ accuracy: Location.Accuracy.High }, PRECISE_TIMEOUT_MS);

  // Accuracy.High is only a hint: with the "approximate location" permission the uncertainty is kilometers.
  const uncertaintyMeters = position?.coords.accuracy ?? Infinity;
  if (uncertaintyMeters <= PRECISE_MAX_UNCERTAINTY_METERS) {
    return position;
  }
  return getLastKnownPosition({ maxAge: PRECISE_MAX_AGE_MS, requiredAccuracy: PRECISE_MAX_UNCERTAINTY_METERS });
}

/** getCurrentPositionAsync has no timeout, and rejects when location services are off. Both cases give null. */
function getCurrentPosition(
  options: Location.LocationOptions,
  timeoutMs: number,
): Promise<Location.LocationObject | null> {
  return new Promise((resolve) => {
    const timeoutId = setTimeout(() => resolve(null), timeoutMs);
    Location.getCurrentPositionAsync(options)
      .then(resolve, () => resolve(null))
      .finally(() => clearTimeout(timeoutId));
  });
}

/** getLastKnownPositionAsync rejects without the location permission, which gives null. */
function getLastKnownPosition(options: Location.LocationLastKnownOptions): Promise<Location.LocationObject | null> {
  return Location.getLastKnownPositionAsync(options).catch(() => null);
}
