import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Card } from '../../ui/card';
import { Row } from '../../ui/layout';
import { Caption } from '../../ui/text';
import { useColors } from '../../ui/theme';
import { SPACING } from '../../ui/tokens';

const MIN_FACT_WIDTH = 100;

export interface Fact {
  icon: LucideIcon;
  title: string;
  detail: string;
  isWarning?: boolean;
}

export function FactTiles({ facts }: { facts: Fact[] }): ReactElement {
  const colors = useColors();
  const { fontScale } = useWindowDimensions();
  return (
    <Row gap="sm" align="stretch" wrap>
      {facts.map(({ icon: Icon, title, detail, isWarning }, index) => (
        <Card
          key={index}
          isFilled
          gap="xs"
          style={[
            styles.fact,
            { minWidth: MIN_FACT_WIDTH * fontScale },
            facts.length === 1 && styles.onlyFact,
            isWarning && { backgroundColor: colors.warningContainer },
          ]}
        >
          <Icon size={22} color={isWarning ? colors.warning : colors.primary} />
          <View style={styles.texts}>
            <Caption weight="bold" color="text">
              {title}
            </Caption>
            <Caption>{detail}</Caption>
          </View>
        </Card>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  fact: { flexGrow: 1, flexBasis: '30%', padding: SPACING.md, paddingRight: SPACING.xs },
  onlyFact: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingLeft: SPACING.lg },
  texts: { flexShrink: 1 },
});
