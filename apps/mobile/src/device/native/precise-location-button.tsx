import {
  LocationAccuracy,
  LocationButton,
  LocationButtonAndroidText,
  LocationButtonIOSText,
  type LocationPermissionResponse,
} from 'expo-location/next';
import type { ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { useColors } from '../../ui/theme';
import { CONTROL_HEIGHT, MIN_TOUCH_SIZE, RADIUS } from '../../ui/tokens';
import type { PreciseLocationButtonProps } from '../device';
import { storeRequestStatus } from './location';

/** The system draws one of its own texts, in the phone's language. */
const BUTTON_TEXT = {
  android: LocationButtonAndroidText.USE_PRECISE_LOCATION,
  ios: LocationButtonIOSText.CURRENT_LOCATION,
};

const ANDROID_17_API_LEVEL = 37;

export function canButtonScroll(): boolean {
  return Platform.OS !== 'android' || Platform.Version < ANDROID_17_API_LEVEL;
}

export function PreciseLocationButton({
  label,
  isFloating,
  onResult,
  onError,
}: PreciseLocationButtonProps): ReactElement {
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
      backgroundColor={isFloating ? colors.background : colors.surface}
      tintColor={colors.text}
      cornerRadius={isFloating ? MIN_TOUCH_SIZE / 2 : RADIUS.control}
      style={isFloating ? styles.floating : styles.stretched}
      onPermissionResult={handlePermissionResult}
      onError={onError}
    />
  );
}

// Both systems ignore a tap on a button that is too small, so it grows with its text.
const styles = StyleSheet.create({
  floating: { minHeight: MIN_TOUCH_SIZE },
  stretched: { alignSelf: 'stretch', minHeight: CONTROL_HEIGHT },
});
