import { parseKes } from '@house-hunting/domain/money/kes';
import { useFormikContext } from 'formik';
import TriangleAlertIcon from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { DraftPhoto, ListingDraft } from '../../../api/storage/listing-drafts';
import { DraftPhotoImage } from '../../../components/listing/draft-photo-image';
import { formatSize, joinParts } from '../../../components/listing/listing-labels';
import { RentText } from '../../../components/listing/rent-text';
import { IconText } from '../../../ui/icon-text';
import { Section } from '../../../ui/layout';
import { Caption, Text } from '../../../ui/text';
import { RADIUS, SPACING } from '../../../ui/tokens';
import { willRequireReview, type FieldValues } from '../form-validation';

export function SubmissionPreview({ photos }: { photos: DraftPhoto[] }): ReactElement {
  const { values } = useFormikContext<FieldValues>();
  return (
    <Section title="How it will look">
      <View>
        <DraftPhotoImage photo={photos[0]} style={styles.photo} />
        <RentText rentKes={parseKes(values.rentKes) ?? 0} />
        <Text weight="semibold">{values.title}</Text>
        <Caption>{joinParts([values.areaName, formatSize(values)])}</Caption>
      </View>
    </Section>
  );
}

export function ReviewWarning({ draft, photos }: { draft: ListingDraft; photos: DraftPhoto[] }): ReactElement | null {
  const { values } = useFormikContext<FieldValues>();
  if (!willRequireReview(draft, { ...values, photos })) return null;
  return (
    <IconText icon={TriangleAlertIcon} color="warning">
      This change needs a review. The listing leaves Browse until it is approved.
    </IconText>
  );
}

const styles = StyleSheet.create({ photo: { aspectRatio: 1.58, marginBottom: SPACING.sm, borderRadius: RADIUS.card } });
