import CircleIcon from 'lucide-react-native/icons/circle';
import CircleCheckIcon from 'lucide-react-native/icons/circle-check';
import CircleDotIcon from 'lucide-react-native/icons/circle-dot';
import CircleXIcon from 'lucide-react-native/icons/circle-x';
import type { PropsWithChildren, ReactElement } from 'react';
import { Card } from '../ui/card';
import { Column, Row } from '../ui/layout';
import { LineIcon } from '../ui/line-icon';
import { Caption, Text } from '../ui/text';
import { useColors } from '../ui/theme';

export interface TimelineStep {
  title: string;
  detail?: string;
  state: 'done' | 'current' | 'upcoming' | 'failed';
}

const STATE_APPEARANCE = {
  done: { icon: CircleCheckIcon, color: 'primary' },
  current: { icon: CircleDotIcon, color: 'primary' },
  upcoming: { icon: CircleIcon, color: 'textSecondary' },
  failed: { icon: CircleXIcon, color: 'error' },
} as const;

/** `children` go above the steps. */
export function Timeline({ steps, children }: PropsWithChildren<{ steps: TimelineStep[] }>): ReactElement {
  const colors = useColors();
  return (
    <Card isFilled>
      {children}
      {steps.map(({ title, detail, state }, index) => {
        const { icon, color } = STATE_APPEARANCE[state];
        return (
          <Row key={index} gap="md" align="flex-start">
            <LineIcon icon={icon} variant="body" size={22} color={colors[color]} />
            <Column fill>
              <Text
                weight={state === 'current' ? 'bold' : 'medium'}
                color={state === 'upcoming' ? 'textSecondary' : 'text'}
              >
                {title}
              </Text>
              {Boolean(detail) && <Caption selectable>{detail}</Caption>}
            </Column>
          </Row>
        );
      })}
    </Card>
  );
}
