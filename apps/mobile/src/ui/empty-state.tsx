import type { LucideIcon } from 'lucide-react-native';
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Column } from './layout';
import { Heading, Text } from './text';
import { useColors } from './theme';
import { RADIUS, SPACING, TONES, type Tone } from './tokens';

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  message?: string;
  tone?: Tone;
}

/** `children` are the next steps. */
export function EmptyState({
  icon: Icon,
  title,
  message,
  tone = 'primary',
  children,
}: PropsWithChildren<EmptyStateProps>): ReactElement {
  const colors = useColors();
  const { container, content } = TONES[tone];
  return (
    <Column gap="screen" style={styles.container}>
      <Column gap="sm" align="center" style={styles.summary}>
        <View style={[styles.circle, { backgroundColor: colors[container] }]}>
          <Icon size={40} color={colors[content]} />
        </View>
        <Heading variant="title" align="center">
          {title}
        </Heading>
        {message !== undefined && (
          <Text color="textSecondary" align="center">
            {message}
          </Text>
        )}
      </Column>
      {children !== undefined && <Column gap="sm">{children}</Column>}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { paddingTop: SPACING.screen },
  summary: { paddingHorizontal: SPACING.md },
  circle: {
    width: 92,
    height: 92,
    marginBottom: SPACING.sm,
    borderRadius: RADIUS.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
