import type { LucideIcon } from 'lucide-react-native';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { Card } from '../../ui/card';
import { Row, TextColumn } from '../../ui/layout';
import { Caption, Text } from '../../ui/text';
import { useColors } from '../../ui/theme';
import { TONES, type Tone } from '../../ui/tokens';

/** With less room for the texts, `link` moves below them. */
const MIN_TEXT_WIDTH = 150;

interface StatusCardProps {
  icon: LucideIcon;
  tone: Tone;
  title: string;
  detail: string;
  /** Goes after the texts, whereas `children` go below them. */
  link?: ReactNode;
}

/** A booking's status, with the next step. */
export function StatusCard({
  icon: Icon,
  tone,
  title,
  detail,
  link,
  children,
}: PropsWithChildren<StatusCardProps>): ReactElement {
  const colors = useColors();
  const { container, content } = TONES[tone];
  return (
    <Card isFilled style={{ backgroundColor: colors[container] }}>
      <Row gap="md">
        <Icon size={26} color={colors[content]} />
        <Row fill gap="sm" wrap>
          <TextColumn minWidth={MIN_TEXT_WIDTH}>
            <Text weight="bold">{title}</Text>
            <Caption weight="semibold" color={content}>
              {detail}
            </Caption>
          </TextColumn>
          {link}
        </Row>
      </Row>
      {children}
    </Card>
  );
}
