import {
  LocationAccuracy,
  LocationButton,
  LocationButtonAndroidText,
  LocationButtonIOSText,
  type LocationPermissionResponse,
} from 'expo-location/next';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useColors } from '../../ui/theme';
import { CONTROL_HEIGHT, RADIUS } from '../../ui/tokens';
import type { PreciseLocationButtonProps } from '../device';
import { storeRequestStatus } from './location';

/** The system draws one of its own texts, in the phone's language. */
const BUTTON_TEXT = {
  android: LocationButtonAndroidText.USE_PRECISE_LOCATION,
  ios: LocationButtonIOSText.CURRENT_LOCATION,
};

export function PreciseLocationButton({ label, onResult, onError }: PreciseLocationButtonProps): ReactElement {
  const colors = useColors();

  function handlePermissionResult({ status, accuracy }: LocationPermissionResponse): void {
    storeRequestStatus(status).catch((error: unknown) => console.warn(`Failed to store status=${status}`, error));
    if (status !== 'granted') onResult('denied');
    else onResult(accuracy === LocationAccuracy.FULL ? 'precise' : 'approximate');
  }

  return (
    <LocationButton
      text={BUTTON_TEXT}
      accessibilityLabel={label}
      // iOS refuses the permission to a button with low contrast.
      backgroundColor={colors.surface}
      tintColor={colors.text}
      cornerRadius={RADIUS.control}
      style={styles.button}
      onPermissionResult={handlePermissionResult}
      onError={onError}
    />
  );
}

// Both systems ignore a tap on a button that is too small, so it grows with its text.
const styles = StyleSheet.create({ button: { alignSelf: 'stretch', minHeight: CONTROL_HEIGHT } });
