import type { LucideIcon } from 'lucide-react-native';
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Row } from './layout';
import { LineIcon } from './line-icon';
import { Caption } from './text';
import { useColors } from './theme';
import type { ColorName } from './tokens';

interface IconTextProps {
  icon: LucideIcon;
  iconColor?: ColorName;
  color?: ColorName;
  maxFontSizeMultiplier?: number;
}

/** A line of small text after an icon. */
export function IconText({
  icon,
  color = 'text',
  iconColor = color,
  maxFontSizeMultiplier,
  children,
}: PropsWithChildren<IconTextProps>): ReactElement {
  const colors = useColors();
  return (
    <Row gap="sm" align="flex-start">
      <LineIcon icon={icon} size={18} color={colors[iconColor]} maxFontSizeMultiplier={maxFontSizeMultiplier} />
      <Caption color={color} maxFontSizeMultiplier={maxFontSizeMultiplier} style={styles.text}>
        {children}
      </Caption>
    </Row>
  );
}

const styles = StyleSheet.create({ text: { flexShrink: 1 } });
