import { getAreaLabel } from '@house-hunting/domain/gazetteer/areas';
import { findNearestArea } from '@house-hunting/domain/gazetteer/nearby-areas';
import { NAIROBI_CENTER, type Coordinates } from '@house-hunting/domain/geography/coordinates';
import MapPinIcon from 'lucide-react-native/icons/map-pin';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { MapEvent } from '../../../components/map/map-messages';
import { MapView } from '../../../components/map/map-view';
import type { ScreenProps } from '../../../components/routes';
import { Screen, ScreenFooter, ScreenHeader } from '../../../components/screen/screen';
import { Badge } from '../../../ui/badge';
import { Button } from '../../../ui/button';
import { Column } from '../../../ui/layout';
import { SPACING } from '../../../ui/tokens';
import { useUserLocation } from '../use-user-location';
import { useWorkplaceSearch } from './use-workplace-search';

const INITIAL_ZOOM = 13;

export function WorkplacePinScreen({ route }: ScreenProps<'WorkplacePin'>): ReactElement {
  const { t } = useTranslation();
  const { filters } = route.params;
  const { searchFromWorkplace } = useWorkplaceSearch(filters);
  const { coordinates } = useUserLocation();
  const [viewport] = useState({ center: filters.workplace ?? coordinates ?? NAIROBI_CENTER, zoom: INITIAL_ZOOM });
  const [pin, setPin] = useState<Coordinates & { name: string }>();
  const [hasMapFailed, setHasMapFailed] = useState(false);

  function handleMapEvent(event: MapEvent): void {
    if (event.type === 'failed') setHasMapFailed(true);
    if (event.type !== 'pinMoved' && event.type !== 'backgroundPressed') return;
    setPin({ ...event.coordinates, name: getAreaLabel(findNearestArea(event.coordinates)) });
  }

  return (
    <Screen>
      <ScreenHeader title={t('commute.pin.title')} />
      <Column fill>
        <MapView
          label={t('commute.pin.mapLabel')}
          viewport={viewport}
          pin={pin && { lat: pin.lat, lng: pin.lng, isDraggable: true }}
          onEvent={handleMapEvent}
        />
        {!hasMapFailed && (
          <View style={styles.hint}>
            <Badge
              label={pin ? t('commute.pin.near', { name: pin.name }) : t('commute.pin.hint')}
              tone="neutral"
              icon={MapPinIcon}
              isOnPhoto
            />
          </View>
        )}
      </Column>
      <ScreenFooter>
        <Button label={t('commute.pin.confirm')} isDisabled={!pin} onPress={() => pin && searchFromWorkplace(pin)} />
      </ScreenFooter>
    </Screen>
  );
}

const styles = StyleSheet.create({
  hint: { position: 'absolute', top: SPACING.md, alignSelf: 'center', pointerEvents: 'none' },
});
