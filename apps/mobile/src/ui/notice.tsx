import type { LucideIcon } from 'lucide-react-native';
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Column, Row } from './layout';
import { LineIcon } from './line-icon';
import { Caption } from './text';
import { useColors } from './theme';
import { RADIUS, TONES, type Tone } from './tokens';

export interface NoticeProps {
  tone: Tone;
  icon: LucideIcon;
  title: string;
  message?: string;
}

export function Notice({ tone, icon, title, message, children }: PropsWithChildren<NoticeProps>): ReactElement {
  const colors = useColors();
  const { container, content } = TONES[tone];
  return (
    <Row gap="md" align="flex-start" style={[styles.notice, { backgroundColor: colors[container] }]}>
      <LineIcon icon={icon} size={20} color={colors[content]} />
      <Column fill gap="xs" align="flex-start">
        <Caption weight="bold" color={tone === 'neutral' ? 'text' : content}>
          {title}
        </Caption>
        {Boolean(message) && <Caption color={content}>{message}</Caption>}
        {children}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({ notice: { padding: 14, borderRadius: RADIUS.control } });
