import type { Coordinates } from '@house-hunting/domain/geography/coordinates';
import MapIcon from 'lucide-react-native/icons/map';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { usePreference } from '../../api/use-preferences';
import { Button } from '../../ui/button';
import { createThemedStyles } from '../../ui/theme';
import { RADIUS } from '../../ui/tokens';
import { MapView } from './map-view';

const APPROXIMATE_RADIUS_METERS = 300;

/** A still map with the exact pin or the approximate circle. With Data saver it loads on tap. */
export function ListingMap({
  center: { lat, lng },
  isExact,
}: {
  center: Coordinates;
  isExact?: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isDataSaverOn = usePreference('isDataSaverOn');
  const [isRequested, setIsRequested] = useState(false);
  const center = { lat, lng };

  if (isDataSaverOn && !isRequested)
    return (
      <Button label={t('common.map.show')} icon={MapIcon} variant="secondary" onPress={() => setIsRequested(true)} />
    );
  return (
    <View style={[styles.frame, isExact && styles.exactFrame]}>
      {isExact ? (
        <MapView
          label={t('common.map.exact')}
          viewport={{ center, zoom: 16 }}
          pin={{ ...center, isDraggable: false }}
        />
      ) : (
        <MapView
          label={t('common.map.approximate')}
          viewport={{ center, zoom: 15 }}
          circle={{ ...center, radiusMeters: APPROXIMATE_RADIUS_METERS }}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    frame: { height: 170, borderRadius: RADIUS.card, overflow: 'hidden', backgroundColor: colors.surface },
    // A pin needs less room than a circle, and the arrival note follows it.
    exactFrame: { height: 120 },
  }),
);
