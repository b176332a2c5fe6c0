import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Row } from '../../ui/layout';
import { useColors } from '../../ui/theme';
import { RADIUS, SPACING } from '../../ui/tokens';

export function StepProgress({ stepIndex, stepCount }: { stepIndex: number; stepCount: number }): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <Row
      gap="xs"
      accessible
      role="progressbar"
      aria-label={t('listingForm.stepProgress', { stepNumber: stepIndex + 1, stepCount })}
      style={styles.bar}
    >
      {Array.from({ length: stepCount }, (_, index) => (
        <View
          key={index}
          style={[styles.segment, { backgroundColor: index <= stepIndex ? colors.primary : colors.border }]}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: SPACING.screen, paddingVertical: SPACING.sm },
  segment: { flex: 1, height: 4, borderRadius: RADIUS.pill },
});
