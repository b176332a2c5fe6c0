import EllipsisIcon from 'lucide-react-native/icons/ellipsis';
import RotateCwIcon from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useIsOffline } from '../../../api/api-context';
import type { DraftPhoto } from '../../../api/storage/listing-drafts';
import { DraftPhotoImage } from '../../../components/listing/draft-photo-image';
import { Badge } from '../../../ui/badge';
import { IconButton } from '../../../ui/icon-button';
import { IconText } from '../../../ui/icon-text';
import { Caption } from '../../../ui/text';
import { createThemedStyles } from '../../../ui/theme';
import { COMPACT_MAX_FONT_SCALE, RADIUS, SPACING } from '../../../ui/tokens';
import { Touchable } from '../../../ui/touchable';
import type { PhotoUploads } from './use-photo-uploads';

function UploadOverlay({ photo, uploads }: { photo: DraftPhoto; uploads: PhotoUploads }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isOffline = useIsOffline();
  const progress = useStore(uploads.progressStore, (progressById) => progressById[photo.id] ?? 0);

  if (uploads.errorsById[photo.id] && !isOffline) {
    return (
      <Touchable onPress={() => uploads.retryUpload(photo.id)} style={[StyleSheet.absoluteFill, styles.overlay]}>
        <IconText maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE} icon={RotateCwIcon} color="onScrim">
          <Caption maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE} weight="bold" color="onScrim">
            {t('listingForm.photos.uploadFailed')}
          </Caption>
        </IconText>
      </Touchable>
    );
  }
  return (
    <View style={[StyleSheet.absoluteFill, styles.overlay]}>
      <Caption maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE} weight="bold" color="onScrim" align="center">
        {isOffline ? t('listingForm.photos.waitingForNetwork') : t('listingForm.photos.uploading')}
      </Caption>
      <View style={styles.track}>
        <View style={[styles.progress, { width: `${progress * 100}%` }]} />
      </View>
    </View>
  );
}

interface PhotoTileProps {
  photo: DraftPhoto;
  index: number;
  uploads: PhotoUploads;
  onOpenMenu(): void;
}

export function PhotoTile({ photo, index, uploads, onOpenMenu }: PhotoTileProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.tile}>
      <DraftPhotoImage photo={photo} style={StyleSheet.absoluteFill} />
      {!photo.upload && <UploadOverlay photo={photo} uploads={uploads} />}
      {index === 0 && (
        <View style={styles.coverBadge}>
          <Badge label={t('listingForm.photos.cover')} tone="neutral" isOnPhoto />
        </View>
      )}
      <View style={styles.menuButton}>
        <IconButton
          icon={EllipsisIcon}
          label={t('listingForm.photos.options', { photoNumber: index + 1 })}
          variant="floating"
          onPress={onOpenMenu}
        />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    tile: { flex: 1, borderRadius: RADIUS.card, overflow: 'hidden', backgroundColor: colors.surface },
    overlay: {
      alignItems: 'center',
      justifyContent: 'flex-end',
      gap: SPACING.xs,
      paddingHorizontal: SPACING.xs,
      paddingBottom: SPACING.lg,
      backgroundColor: colors.scrim,
    },
    track: {
      width: '60%',
      height: 4,
      borderRadius: RADIUS.pill,
      overflow: 'hidden',
      backgroundColor: colors.inputBorder,
    },
    progress: { height: '100%', backgroundColor: colors.onScrim },
    coverBadge: { position: 'absolute', top: SPACING.md, left: SPACING.md },
    menuButton: { position: 'absolute', top: SPACING.sm, right: SPACING.sm },
  }),
);
