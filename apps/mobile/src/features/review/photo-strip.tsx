import type { PhotoSet } from '@house-hunting/domain/photos/photo-schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { ListingPhoto } from '../../components/listing/listing-photo';
import { useAppNavigation } from '../../components/routes';
import { createThemedStyles } from '../../ui/theme';
import { RADIUS, SPACING } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';

/** Shows each photo whole, because a crop could hide a watermark or a phone number. */
export function PhotoStrip({ photos }: { photos: PhotoSet }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const styles = useStyles();
  return (
    <View style={styles.strip}>
      <ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerStyle={styles.content}>
        {photos.photoUrls.map((url, index) => (
          <Touchable
            key={url}
            aria-label={t('review.openPhoto', { number: index + 1 })}
            onPress={() => navigation.navigate('PhotoViewer', { photos, initialIndex: index })}
          >
            <ListingPhoto photos={photos} index={index} size="large" isUncropped style={styles.photo} />
          </Touchable>
        ))}
      </ScrollView>
    </View>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    strip: { marginHorizontal: -SPACING.screen },
    content: { gap: SPACING.sm, paddingHorizontal: SPACING.screen },
    photo: { width: 225, height: 150, borderRadius: RADIUS.card, backgroundColor: colors.surface },
  }),
);
