import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { subscribeToConnectivity } from '../../src/device/native/connectivity';

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);

it.each([
  { isConnected: true, expectedValue: true },
  { isConnected: false, expectedValue: false },
  { isConnected: null, expectedValue: true },
])('reports $expectedValue when isConnected is $isConnected', ({ isConnected, expectedValue }) => {
  const listener = jest.fn();
  subscribeToConnectivity(listener);
  const emitState = jest.mocked(NetInfo.addEventListener).mock.lastCall?.[0];

  emitState?.({ isConnected } as NetInfoState);

  expect(listener).toHaveBeenCalledWith(expectedValue);
});
