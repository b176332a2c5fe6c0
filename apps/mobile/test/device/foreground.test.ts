import { AppState } from 'react-native';
import { subscribeToForeground } from '../../src/device/native/foreground';

it.each([
  { appState: 'active', expectedValue: true },
  { appState: 'inactive', expectedValue: false },
  { appState: 'background', expectedValue: false },
] as const)('reports $expectedValue when the app state becomes $appState', ({ appState, expectedValue }) => {
  const listener = jest.fn();
  subscribeToForeground(listener);
  const emitChange = jest.mocked(AppState.addEventListener).mock.lastCall?.[1];

  emitChange?.(appState);

  expect(listener).toHaveBeenCalledWith(expectedValue);
});
