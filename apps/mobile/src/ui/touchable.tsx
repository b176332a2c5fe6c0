import type { ReactElement } from 'react';
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** A Pressable with the app's pressed feedback. Its role is `button` unless the caller gives another. */
export function Touchable({ style, ...pressableProps }: TouchableProps): ReactElement {
  return <Pressable role="button" {...pressableProps} style={({ pressed }) => [style, pressed && styles.pressed]} />;
}

const styles = StyleSheet.create({ pressed: { opacity: 0.65 } });
