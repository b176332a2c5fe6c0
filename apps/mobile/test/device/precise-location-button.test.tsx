import { fireEvent, render, screen } from '@testing-library/react-native';
import * as Location from 'expo-location';
import { Platform } from 'react-native';
import { getPermission } from '../../src/device/native/location';
import { canButtonScroll, PreciseLocationButton } from '../../src/device/native/precise-location-button';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('expo-location');
jest.mock('expo-location/next', () => ({ ...jest.requireActual('expo-location/next'), LocationButton: 'View' }));

async function answerPrompt(response: { status: string; accuracy: string }) {
  const onResult = jest.fn();
  await render(<PreciseLocationButton label="Use my location" isFloating onResult={onResult} onError={jest.fn()} />);
  await fireEvent(screen.getByLabelText('Use my location'), 'permissionResult', response);
  return onResult;
}

it.each([
  { status: 'granted', accuracy: 'full', expectedGrant: 'precise' },
  { status: 'granted', accuracy: 'reduced', expectedGrant: 'approximate' },
  { status: 'denied', accuracy: 'notGranted', expectedGrant: 'denied' },
])('reports $expectedGrant for $status with accuracy $accuracy', async ({ expectedGrant, ...response }) => {
  const onResult = await answerPrompt(response);

  expect(onResult).toHaveBeenCalledWith(expectedGrant);
});

it('lets getPermission tell its expired grant from a refusal', async () => {
  await answerPrompt({ status: 'granted', accuracy: 'full' });

  jest.mocked(Location.getForegroundPermissionsAsync).mockResolvedValue({ status: 'denied', canAskAgain: true });

  expect(await getPermission()).toBe('undetermined');
});

it.each([
  { apiLevel: 36, expectedResult: true },
  { apiLevel: 37, expectedResult: false },
])('returns $expectedResult from canButtonScroll on Android API $apiLevel', ({ apiLevel, expectedResult }) => {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);

  expect(canButtonScroll()).toBe(expectedResult);
});
