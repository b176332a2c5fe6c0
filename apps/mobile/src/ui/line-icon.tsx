import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './text';

interface LineIconProps {
  icon: LucideIcon;
  size: number;
  color: string;
  strokeWidth?: number;
  /** The variant and the limit of the text beside the icon. */
  variant?: 'body' | 'caption';
  maxFontSizeMultiplier?: number;
}

/** Centers an icon on the first line of the text beside it, at any font scale. */
export function LineIcon({
  icon: Icon,
  size,
  color,
  strokeWidth,
  variant = 'caption',
  maxFontSizeMultiplier,
}: LineIconProps): ReactElement {
  return (
    <View aria-hidden style={{ width: size, minHeight: size }}>
      {/* A blank line sets the height, which cannot be calculated: Android scales text nonlinearly. */}
      <Text variant={variant} maxFontSizeMultiplier={maxFontSizeMultiplier}>
        {' '}
      </Text>
      <View style={[StyleSheet.absoluteFill, styles.icon]}>
        <Icon size={size} color={color} strokeWidth={strokeWidth} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ icon: { justifyContent: 'center' } });
