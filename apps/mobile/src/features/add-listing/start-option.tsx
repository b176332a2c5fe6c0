import type { LucideIcon } from 'lucide-react-native';
import ChevronRightIcon from 'lucide-react-native/icons/chevron-right';
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../../ui/card';
import { Column, Row } from '../../ui/layout';
import { Caption, Text } from '../../ui/text';
import { createThemedStyles, useColors } from '../../ui/theme';
import { RADIUS } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';

interface StartOptionHeadingProps {
  icon: LucideIcon;
  title: string;
  detail: string;
  /** The enclosing button gives `detail` to screen readers as its hint. */
  isDetailHint?: boolean;
}

/** `children` go at its end. */
export function StartOptionHeading({
  icon: Icon,
  title,
  detail,
  isDetailHint,
  children,
}: PropsWithChildren<StartOptionHeadingProps>): ReactElement {
  const colors = useColors();
  const styles = useStyles();
  return (
    <Row gap="md">
      <Column align="center" justify="center" style={styles.iconCircle}>
        <Icon size={20} color={colors.primary} />
      </Column>
      <Column fill>
        <Text weight="bold">{title}</Text>
        <Caption aria-hidden={isDetailHint}>{detail}</Caption>
      </Column>
      {children}
    </Row>
  );
}

export function StartOption({ onPress, ...headingProps }: StartOptionHeadingProps & { onPress(): void }): ReactElement {
  const colors = useColors();
  return (
    <Touchable accessibilityHint={headingProps.detail} onPress={() => onPress()}>
      <Card>
        <StartOptionHeading {...headingProps} isDetailHint>
          <ChevronRightIcon size={20} color={colors.textSecondary} />
        </StartOptionHeading>
      </Card>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    iconCircle: { width: 44, height: 44, borderRadius: RADIUS.pill, backgroundColor: colors.primaryContainer },
  }),
);
