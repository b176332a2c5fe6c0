import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Defs, LinearGradient, Rect, Stop, Svg } from 'react-native-svg';
import { useColors } from '../../ui/theme';

const GRADIENT_ID = 'scrim';
const GRADIENT_URL = `url(#${GRADIENT_ID})`;

/** Darkens the top of a photo, and makes the status bar light, so that it is readable over any photo. */
export function StatusBarScrim(): ReactElement {
  const { photoBackdrop } = useColors();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  return (
    <View style={styles.scrim}>
      {isFocused && <StatusBar style="light" />}
      <Svg aria-hidden width="100%" height={insets.top * 2}>
        <Defs>
          <LinearGradient id={GRADIENT_ID} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={photoBackdrop} stopOpacity={0.55} />
            <Stop offset="1" stopColor={photoBackdrop} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={GRADIENT_URL} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ scrim: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'none' } });
