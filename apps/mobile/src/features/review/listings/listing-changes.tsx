import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../../../ui/card';
import { DetailRow } from '../../../ui/detail-row';
import { Row } from '../../../ui/layout';
import { Caption, Text } from '../../../ui/text';
import { SPACING } from '../../../ui/tokens';
import { listChangedFields, type ListingVersion } from './changed-fields';

export function ListingChanges({
  approved,
  current,
}: {
  approved: ListingVersion;
  current: ListingVersion;
}): ReactElement {
  const changes = listChangedFields(approved, current);
  const newPhotoNumbers = current.terms.photoUrls.flatMap((url, index) =>
    approved.terms.photoUrls.includes(url) ? [] : index + 1,
  );
  const hasChanges = changes.length + newPhotoNumbers.length > 0;

  return (
    <Card gap="sm">
      <Caption weight="bold">
        {hasChanges ? 'Changed since approval' : 'No reviewed field has changed since approval'}
      </Caption>
      {newPhotoNumbers.length > 0 && <DetailRow label="New photos" value={`Photo ${newPhotoNumbers.join(', ')}`} />}
      {changes.map(({ label, approvedText, currentText }) => (
        <Row key={label} wrap style={styles.change}>
          <Text color="textSecondary" style={styles.label}>
            {label}
          </Text>
          <Text color="textSecondary" style={[styles.value, styles.replaced]}>
            {approvedText}
          </Text>
          <Text weight="bold" style={styles.value}>
            {currentText || 'Removed'}
          </Text>
        </Row>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  change: { columnGap: SPACING.sm },
  label: { flexGrow: 1 },
  value: { flexShrink: 1 },
  replaced: { textDecorationLine: 'line-through' },
});
