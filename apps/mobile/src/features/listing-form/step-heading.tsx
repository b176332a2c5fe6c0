import { MAX_PHOTO_COUNT } from '@house-hunting/domain/photos/photo-limits';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Heading, Text } from '../../ui/text';

export function StepHeading({ stepIndex }: { stepIndex: number }): ReactElement {
  const { t } = useTranslation();
  const headings = [
    {
      title: t('listingForm.photos.heading'),
      subtitle: t('listingForm.photos.subtitle', { maxCount: MAX_PHOTO_COUNT }),
    },
    { title: t('listingForm.details.heading') },
    { title: t('listingForm.location.heading'), subtitle: t('listingForm.location.subtitle') },
    { title: t('listingForm.contacts.heading'), subtitle: t('listingForm.contacts.subtitle') },
  ];
  const heading = headings[stepIndex];
  return (
    <View>
      <Heading variant="title">{heading?.title}</Heading>
      {heading?.subtitle !== undefined && <Text color="textSecondary">{heading.subtitle}</Text>}
    </View>
  );
}
