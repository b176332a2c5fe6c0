import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Row } from './layout';
import { Text } from './text';
import { useColors } from './theme';
import { COMPACT_MAX_FONT_SCALE, RADIUS, TONES, type Tone } from './tokens';

export interface BadgeProps {
  label: string;
  tone: Tone;
  icon?: LucideIcon;
  isOnPhoto?: boolean;
}

export function Badge({ label, tone, icon: Icon, isOnPhoto }: BadgeProps): ReactElement {
  const colors = useColors();
  const { container, content } = TONES[tone];
  return (
    <Row gap="xs" style={[styles.badge, { backgroundColor: isOnPhoto ? colors.background : colors[container] }]}>
      {Icon && <Icon size={14} color={colors[content]} />}
      <Text
        variant="badge"
        color={content}
        maxFontSizeMultiplier={isOnPhoto ? COMPACT_MAX_FONT_SCALE : undefined}
        style={styles.label}
      >
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: 5,
    borderRadius: RADIUS.card,
  },
  label: { flexShrink: 1 },
});
