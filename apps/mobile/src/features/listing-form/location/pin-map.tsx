import type { Coordinates } from '@house-hunting/domain/geography/coordinates';
import MapPinIcon from 'lucide-react-native/icons/map-pin';
import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import type { MapEvent, MapViewport } from '../../../components/map/map-messages';
import { MapView } from '../../../components/map/map-view';
import { Badge } from '../../../ui/badge';
import { RADIUS, SPACING } from '../../../ui/tokens';

interface PinMapProps {
  viewport: MapViewport;
  /** Null until the user has set the pin. */
  lat: number | null;
  lng: number | null;
  onMovePin(coordinates: Coordinates): void;
}

export const PinMap = memo(function PinMap({ viewport, lat, lng, onMovePin }: PinMapProps): ReactElement {
  const { t } = useTranslation();
  const { height: windowHeight } = useSafeAreaFrame();
  const [hasMapFailed, setHasMapFailed] = useState(false);
  const hasPin = lat !== null && lng !== null;

  function handleMapEvent(event: MapEvent): void {
    if (event.type === 'failed') setHasMapFailed(true);
    if (event.type === 'pinMoved' || event.type === 'backgroundPressed') onMovePin(event.coordinates);
  }

  return (
    <View style={[styles.frame, { height: Math.max(200, windowHeight * 0.34) }]}>
      <MapView
        label={hasPin ? t('listingForm.location.mapWithPin') : t('listingForm.location.mapWithoutPin')}
        viewport={viewport}
        pin={hasPin ? { lat, lng, isDraggable: true } : undefined}
        onEvent={handleMapEvent}
      />
      {!hasPin && !hasMapFailed && (
        <View style={styles.hint}>
          <Badge label={t('listingForm.location.setPin')} tone="neutral" icon={MapPinIcon} isOnPhoto />
        </View>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  frame: { borderRadius: RADIUS.card, overflow: 'hidden' },
  hint: { position: 'absolute', top: SPACING.md, alignSelf: 'center', pointerEvents: 'none' },
});
