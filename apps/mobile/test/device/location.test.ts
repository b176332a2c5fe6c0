import * as Location from 'expo-location';
import { getCoordinates, getPermission, requestPermission } from '../../src/device/native/location';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('expo-location');

const {
  getCurrentPositionAsync,
  getLastKnownPositionAsync,
  getForegroundPermissionsAsync,
  requestForegroundPermissionsAsync,
} = jest.mocked(Location);
const CURRENT_COORDINATES = { lat: -1.2, lng: 36.8 };
const LAST_KNOWN_COORDINATES = { lat: -4.05, lng: 39.67 };

function createPosition({ lat, lng }: typeof CURRENT_COORDINATES, accuracy = 10) {
  const unusedFields = { altitude: null, altitudeAccuracy: null, heading: null, speed: null };
  return { coords: { latitude: lat, longitude: lng, accuracy, ...unusedFields }, timestamp: Date.now() };
}

beforeEach(() => {
  jest.useFakeTimers();
  getCurrentPositionAsync.mockResolvedValue(createPosition(CURRENT_COORDINATES));
  getLastKnownPositionAsync.mockResolvedValue(createPosition(LAST_KNOWN_COORDINATES));
});

describe.each(['approximate', 'precise'] as const)('getCoordinates(%s)', (accuracy) => {
  it('returns the current position', async () => {
    expect(await getCoordinates(accuracy)).toEqual(CURRENT_COORDINATES);
  });

  it('returns the last known position when getCurrentPositionAsync never resolves', async () => {
    getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));

    const coordinatesPromise = getCoordinates(accuracy);
    await jest.runOnlyPendingTimersAsync();

    expect(await coordinatesPromise).toEqual(LAST_KNOWN_COORDINATES);
  });

  it('returns the last known position when getCurrentPositionAsync rejects', async () => {
    getCurrentPositionAsync.mockRejectedValue(new Error('Current location is unavailable'));

    expect(await getCoordinates(accuracy)).toEqual(LAST_KNOWN_COORDINATES);
  });

  it('returns null without the location permission', async () => {
    getCurrentPositionAsync.mockRejectedValue(new Error('Not authorized'));
    getLastKnownPositionAsync.mockRejectedValue(new Error('Not authorized'));

    expect(await getCoordinates(accuracy)).toBeNull();
  });
});

describe('with a current position whose uncertainty is 2 km', () => {
  beforeEach(() => {
    getCurrentPositionAsync.mockResolvedValue(createPosition(CURRENT_COORDINATES, 2000));
    getLastKnownPositionAsync.mockResolvedValue(null);
  });

  it('returns it for an approximate request', async () => {
    expect(await getCoordinates('approximate')).toEqual(CURRENT_COORDINATES);
  });

  it('returns null for a precise request', async () => {
    expect(await getCoordinates('precise')).toBeNull();
  });

  it('limits the age and uncertainty of the last known position for a precise request', async () => {
    await getCoordinates('precise');

    expect(getLastKnownPositionAsync).toHaveBeenCalledWith({ maxAge: 60_000, requiredAccuracy: 100 });
  });
});

describe('getPermission, when the system reports denied', () => {
  function createResponse(status: string, canAskAgain = true) {
    return { status, canAskAgain } as Location.LocationPermissionResponse;
  }

  it.each([
    {
      cause: 'a one-time grant has expired',
      requestStatus: 'granted',
      canAskAgain: true,
      expectedStatus: 'undetermined',
    },
    { cause: 'the user refused the request', requestStatus: 'denied', canAskAgain: true, expectedStatus: 'denied' },
    {
      cause: 'the user blocked it in Settings',
      requestStatus: 'granted',
      canAskAgain: false,
      expectedStatus: 'denied',
    },
  ])('returns $expectedStatus if $cause', async ({ requestStatus, canAskAgain, expectedStatus }) => {
    requestForegroundPermissionsAsync.mockResolvedValue(createResponse(requestStatus));
    await requestPermission();
    getForegroundPermissionsAsync.mockResolvedValue(createResponse('denied', canAskAgain));

    expect(await getPermission()).toBe(expectedStatus);
  });
});
