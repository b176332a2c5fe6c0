import { formatSize } from '@house-hunting/domain/listings/listing-texts';
import { parseKes } from '@house-hunting/domain/money/kes';
import { useFormikContext } from 'formik';
import TriangleAlertIcon from 'lucide-react-native/icons/triangle-alert';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import type { DraftPhoto, ListingDraft } from '../../../api/storage/listing-drafts';
import { joinParts } from '../../../components/join-parts';
import { DraftPhotoImage } from '../../../components/listing/draft-photo-image';
import { findSize, STEP_INDEXES } from '../../../components/listing/listing-form-values';
import { RentText } from '../../../components/listing/rent-text';
import { IconText } from '../../../ui/icon-text';
import { Section } from '../../../ui/layout';
import { Caption, Text } from '../../../ui/text';
import { CARD_PHOTO_STYLE, SPACING } from '../../../ui/tokens';
import { willRequireReview, type FieldValues } from '../form-validation';

interface PreviewCardProps {
  coverPhoto: DraftPhoto | undefined;
  rentKes: number;
  title: string;
  subtitle: string;
}

const PreviewCard = memo(function PreviewCard({
  coverPhoto,
  rentKes,
  title,
  subtitle,
}: PreviewCardProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Section title={t('listingForm.contacts.preview')}>
      <View>
        <DraftPhotoImage photo={coverPhoto} style={styles.photo} />
        <RentText rentKes={rentKes} />
        <Text weight="semibold">{title}</Text>
        <Caption>{subtitle}</Caption>
      </View>
    </Section>
  );
});

export function SubmissionPreview({ photos }: { photos: DraftPhoto[] }): ReactElement {
  const { values } = useFormikContext<FieldValues>();
  const size = findSize(values);
  return (
    <PreviewCard
      coverPhoto={photos[0]}
      rentKes={parseKes(values.rentKes) ?? 0}
      title={values.title}
      subtitle={joinParts([values.areaName, size && formatSize(size)])}
    />
  );
}

export function ReviewWarning({ draft, photos }: { draft: ListingDraft; photos: DraftPhoto[] }): ReactElement | null {
  const { t } = useTranslation();
  const { values } = useFormikContext<FieldValues>();
  const isKeyboardVisible = useKeyboardState(({ isVisible }) => isVisible);
  // Above the keyboard of a small phone it would leave no room for the field. It always precedes Submit.
  if (isKeyboardVisible && draft.stepIndex !== STEP_INDEXES.contacts) return null;
  if (!willRequireReview(draft, { ...values, photos })) return null;
  const bookingCount = draft.original?.activeBookingCount ?? 0;
  return (
    <IconText icon={TriangleAlertIcon} color="warning">
      {t('listingForm.needsReview')}
      {bookingCount > 0 && ` ${t('listingForm.oldTermsApply', { count: bookingCount })}`}
    </IconText>
  );
}

const styles = StyleSheet.create({ photo: { ...CARD_PHOTO_STYLE, marginBottom: SPACING.sm } });
