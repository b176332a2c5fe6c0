import MinusIcon from 'lucide-react-native/icons/minus';
import PlusIcon from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from './icon-button';
import { Row, TextColumn } from './layout';
import { Text } from './text';
import { SPACING } from './tokens';
import { useAnnouncement } from './use-announcement';

const MIN_LABEL_WIDTH = 80;

interface StepperProps {
  label: string;
  value: number;
  min: number;
  max: number;
  onChange(value: number): void;
  valueText?: string;
}

export function Stepper({ label, value, min, max, onChange, valueText = String(value) }: StepperProps): ReactElement {
  const { t } = useTranslation();
  const [hasChanged, setHasChanged] = useState(false);
  useAnnouncement(hasChanged ? valueText : undefined);

  function changeValue(nextValue: number): void {
    setHasChanged(true);
    onChange(nextValue);
  }

  function renderStepButton(step: 1 | -1): ReactElement {
    const nextValue = Math.min(max, Math.max(min, value + step));
    return (
      <View style={nextValue === value && styles.atLimit}>
        <IconButton
          icon={step > 0 ? PlusIcon : MinusIcon}
          label={t(step > 0 ? 'common.increase' : 'common.decrease', { label: label.toLowerCase() })}
          onPress={() => changeValue(nextValue)}
        />
      </View>
    );
  }

  return (
    <Row gap="xs" wrap>
      <TextColumn minWidth={MIN_LABEL_WIDTH}>
        <Text variant="caption" weight="bold">
          {label}
        </Text>
      </TextColumn>
      <Row gap="xs">
        {renderStepButton(-1)}
        <Text weight="bold" align="center" style={styles.value}>
          {valueText}
        </Text>
        {renderStepButton(1)}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  value: { minWidth: 40, paddingHorizontal: SPACING.xs },
  atLimit: { opacity: 0.4 },
});
