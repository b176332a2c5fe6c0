import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChangedFieldRow } from '../../../components/listing/changed-field-row';
import { Card } from '../../../ui/card';
import { DetailRow } from '../../../ui/detail-row';
import { Caption } from '../../../ui/text';
import { listChangedFields, type ListingVersion } from './changed-fields';

export function ListingChanges({
  approved,
  current,
}: {
  approved: ListingVersion;
  current: ListingVersion;
}): ReactElement {
  const { t } = useTranslation();
  const changes = listChangedFields(approved, current);
  const newPhotoNumbers = current.terms.photoUrls.flatMap((url, index) =>
    approved.terms.photoUrls.includes(url) ? [] : index + 1,
  );
  const hasChanges = changes.length + newPhotoNumbers.length > 0;

  return (
    <Card gap="sm">
      <Caption weight="bold">{hasChanges ? t('review.changes.title') : t('review.changes.none')}</Caption>
      {newPhotoNumbers.length > 0 && (
        <DetailRow
          label={t('review.changes.newPhotos')}
          value={t('review.changes.photoNumbers', { numbers: newPhotoNumbers.join(', ') })}
        />
      )}
      {changes.map((change) => (
        <ChangedFieldRow key={change.label} change={change} />
      ))}
    </Card>
  );
}
