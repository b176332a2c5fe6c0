import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/tokens';
import type { ChangedField } from './term-changes';

export function ChangedFieldRow({ change }: { change: ChangedField }): ReactElement {
  const { t } = useTranslation();
  const { label, previousText, currentText } = change;
  return (
    <Row wrap justify="flex-end" style={styles.row}>
      <Text color="textSecondary" style={styles.label}>
        {label}
      </Text>
      {previousText !== '' && (
        <Text
          color="textSecondary"
          accessibilityLabel={t('listingParts.changes.previous', { text: previousText })}
          style={[styles.value, styles.replaced]}
        >
          {previousText}
        </Text>
      )}
      <Text weight="bold" style={styles.value}>
        {currentText || t('listingParts.changes.removed')}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { columnGap: SPACING.sm },
  label: { flexGrow: 1 },
  value: { flexShrink: 1 },
  replaced: { textDecorationLine: 'line-through' },
});
