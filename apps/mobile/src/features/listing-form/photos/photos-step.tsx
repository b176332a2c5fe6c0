import { MAX_PHOTO_COUNT } from '@house-hunting/domain/photos/photo-limits';
import { useField } from 'formik';
import CameraIcon from 'lucide-react-native/icons/camera';
import ImagePlusIcon from 'lucide-react-native/icons/image-plus';
import StarIcon from 'lucide-react-native/icons/star';
import TrashIcon from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { getErrorMessage } from '../../../api/error-messages';
import { ignoreError } from '../../../api/ignore-error';
import type { DraftPhoto } from '../../../api/storage/listing-drafts';
import { PermissionSheet } from '../../../components/permission-sheet';
import type { PhotoSource } from '../../../device/device';
import { useDevice } from '../../../device/device-context';
import { Button } from '../../../ui/button';
import { Field } from '../../../ui/field';
import { Row } from '../../../ui/layout';
import { MenuRow } from '../../../ui/menu-row';
import { Sheet } from '../../../ui/sheet';
import { Text } from '../../../ui/text';
import { createThemedStyles, useColors } from '../../../ui/theme';
import { COMPACT_MAX_FONT_SCALE, RADIUS, SPACING } from '../../../ui/tokens';
import { Touchable } from '../../../ui/touchable';
import { PhotoTile } from './photo-tile';
import type { PhotoPicker } from './use-photo-picker';
import { isTransientError, type PhotoUploads } from './use-photo-uploads';

function PhotoMenuSheet({
  photo,
  uploads: { photos, setPhotos },
  onClose,
}: {
  photo: DraftPhoto;
  uploads: PhotoUploads;
  onClose(): void;
}): ReactElement {
  const { t } = useTranslation();
  const device = useDevice();
  const isOther = ({ id }: DraftPhoto): boolean => id !== photo.id;

  function makeCover(): void {
    setPhotos((current) => [...current.filter(({ id }) => id === photo.id), ...current.filter(isOther)]);
    onClose();
  }

  function removePhoto(): void {
    setPhotos((current) => current.filter(isOther));
    if (photo.photoKey) device.photos.deletePhoto(photo.photoKey).catch(ignoreError);
    onClose();
  }

  return (
    <Sheet title={t('listingForm.photos.menuTitle')} onClose={onClose}>
      <View>
        {photos[0]?.id !== photo.id && (
          <MenuRow icon={StarIcon} label={t('listingForm.photos.makeCover')} onPress={makeCover} />
        )}
        <MenuRow icon={TrashIcon} label={t('listingForm.photos.remove')} isDestructive onPress={removePhoto} />
      </View>
    </Sheet>
  );
}

export function PhotosStep({ uploads, picker }: { uploads: PhotoUploads; picker: PhotoPicker }): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const styles = useStyles();
  const [, { error, touched }] = useField('photoIds');

  const [menuPhoto, setMenuPhoto] = useState<DraftPhoto>();
  const { photos, errorsById } = uploads;
  const permanentError = photos
    .map((photo) => errorsById[photo.id])
    .find((uploadError) => uploadError && !isTransientError(uploadError));
  const validationMessage = touched && photos.length === 0 ? error : undefined;

  const canAddPhoto = photos.length < MAX_PHOTO_COUNT;

  function pickPhotos(source: PhotoSource): void {
    picker.pickAction.runAction(source);
  }

  return (
    <Field error={permanentError ? getErrorMessage(permanentError) : validationMessage}>
      <Row wrap justify="space-between" style={styles.grid}>
        {photos.map((photo, index) => (
          <View key={photo.id} style={index === 0 ? styles.wideCell : styles.cell}>
            <PhotoTile photo={photo} index={index} uploads={uploads} onOpenMenu={() => setMenuPhoto(photo)} />
          </View>
        ))}
        {canAddPhoto && (
          <Touchable
            disabled={picker.pickAction.isRunning}
            onPress={() => pickPhotos('gallery')}
            style={[photos.length === 0 ? styles.wideCell : styles.cell, styles.addTile]}
          >
            {picker.pickAction.isRunning ? (
              <ActivityIndicator aria-hidden color={colors.primary} />
            ) : (
              <ImagePlusIcon size={26} color={colors.primary} />
            )}
            <Text weight="bold" color="primary" align="center" maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
              {t('listingForm.photos.add')}
            </Text>
          </Touchable>
        )}
      </Row>
      {canAddPhoto && (
        <Button
          label={t('listingForm.photos.take')}
          icon={CameraIcon}
          variant="secondary"
          onPress={() => pickPhotos('camera')}
          style={styles.cameraButton}
        />
      )}
      {menuPhoto && <PhotoMenuSheet photo={menuPhoto} uploads={uploads} onClose={() => setMenuPhoto(undefined)} />}
      {picker.deniedSource && <PermissionSheet kind={picker.deniedSource} onClose={picker.dismissDenial} />}
    </Field>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    grid: { rowGap: SPACING.md },
    wideCell: { width: '100%', aspectRatio: 1.75 },
    cell: { width: '48.3%', aspectRatio: 4 / 3 },
    cameraButton: { marginTop: SPACING.xs },
    addTile: {
      alignItems: 'center',
      justifyContent: 'center',
      gap: SPACING.xs,
      borderWidth: 1,
      borderStyle: 'dashed',
      borderColor: colors.inputBorder,
      borderRadius: RADIUS.card,
    },
  }),
);
