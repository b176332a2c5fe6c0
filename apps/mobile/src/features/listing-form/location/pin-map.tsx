import type { Coordinates } from '@house-hunting/domain/geography/coordinates';
import LocateFixedIcon from 'lucide-react-native/icons/locate-fixed';
import MapPinIcon from 'lucide-react-native/icons/map-pin';
import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { useToastAction } from '../../../components/actions/use-toast-action';
import type { MapViewport } from '../../../components/map/map-messages';
import { MapView } from '../../../components/map/map-view';
import { PermissionSheet } from '../../../components/permission-sheet';
import { useDevice } from '../../../device/device-context';
import { LocationUnavailableError } from '../../../device/location-unavailable-error';
import { Badge } from '../../../ui/badge';
import { Button } from '../../../ui/button';
import { RADIUS, SPACING } from '../../../ui/tokens';

export const PIN_ZOOM = 16;

interface PinMapProps {
  viewport: MapViewport;
  /** Null until the user has set the pin. */
  lat: number | null;
  lng: number | null;
  onMovePin(coordinates: Coordinates): void;
  onChangeViewport(viewport: MapViewport): void;
}

export const PinMap = memo(function PinMap({
  viewport,
  lat,
  lng,
  onMovePin,
  onChangeViewport,
}: PinMapProps): ReactElement {
  const { t } = useTranslation();
  const { location } = useDevice();
  const { height: windowHeight } = useSafeAreaFrame();
  const [isPermissionDenied, setIsPermissionDenied] = useState(false);
  const hasPin = lat !== null && lng !== null;

  const locateAction = useToastAction(async () => {
    if ((await location.requestPermission()) !== 'granted') return setIsPermissionDenied(true);
    const coordinates = await location.getCoordinates('precise');
    if (!coordinates) throw new LocationUnavailableError();
    onChangeViewport({ center: coordinates, zoom: PIN_ZOOM, requestCount: (viewport.requestCount ?? 0) + 1 });
    return onMovePin(coordinates);
  });

  return (
    <View style={[styles.frame, { height: Math.max(200, windowHeight * 0.34) }]}>
      <MapView
        label={hasPin ? t('listingForm.location.mapWithPin') : t('listingForm.location.mapWithoutPin')}
        viewport={viewport}
        pin={hasPin ? { lat, lng, isDraggable: true } : undefined}
        onEvent={(event) =>
          (event.type === 'pinMoved' || event.type === 'backgroundPressed') && onMovePin(event.coordinates)
        }
      />
      {!hasPin && (
        <View style={styles.hint}>
          <Badge label={t('listingForm.location.setPin')} tone="neutral" icon={MapPinIcon} isOnPhoto />
        </View>
      )}
      <Button
        label={t('listingForm.location.locate')}
        icon={LocateFixedIcon}
        variant="floating"
        isSmall
        isBusy={locateAction.isRunning}
        onPress={locateAction.runAction}
        style={styles.locateButton}
      />
      {isPermissionDenied && <PermissionSheet kind="location" onClose={() => setIsPermissionDenied(false)} />}
    </View>
  );
});

const styles = StyleSheet.create({
  frame: { borderRadius: RADIUS.card, overflow: 'hidden' },
  hint: { position: 'absolute', top: '45%', alignSelf: 'center', pointerEvents: 'none' },
  locateButton: { position: 'absolute', top: SPACING.md, right: SPACING.md },
});
