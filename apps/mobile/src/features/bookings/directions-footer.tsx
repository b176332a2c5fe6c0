import type { Coordinates } from '@house-hunting/domain/geography/coordinates';
import type { LucideIcon } from 'lucide-react-native';
import BusFrontIcon from 'lucide-react-native/icons/bus-front';
import CarIcon from 'lucide-react-native/icons/car';
import FootprintsIcon from 'lucide-react-native/icons/footprints';
import NavigationIcon from 'lucide-react-native/icons/navigation';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { useOpenUrl } from '../../components/actions/use-open-url';
import { listDirectionsUrls, type TravelMode } from '../../components/booking/directions';
import { ScreenFooter } from '../../components/screen/screen';
import { Button } from '../../ui/button';
import { Row } from '../../ui/layout';
import { createThemedStyles, useColors } from '../../ui/theme';
import { RADIUS, SPACING } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';

/** On a narrower screen the button's label needs the space. */
const MIN_WIDTH_FOR_ICON = 375;

const TRAVEL_MODES: { mode: TravelMode; icon: LucideIcon }[] = [
  { mode: 'driving', icon: CarIcon },
  { mode: 'transit', icon: BusFrontIcon },
  { mode: 'walking', icon: FootprintsIcon },
];

export function DirectionsFooter({ pin }: { pin: Coordinates }): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const styles = useStyles();
  const { width } = useSafeAreaFrame();
  const openUrl = useOpenUrl();
  const [travelMode, setTravelMode] = useState<TravelMode>('driving');

  return (
    <ScreenFooter>
      <Row gap="sm">
        <Row role="radiogroup" style={styles.modes}>
          {TRAVEL_MODES.map(({ mode, icon: Icon }) => (
            <Touchable
              key={mode}
              role="radio"
              aria-label={t(`bookings.directions.${mode}`)}
              aria-checked={mode === travelMode}
              hitSlop={2}
              onPress={() => setTravelMode(mode)}
              style={[styles.mode, mode === travelMode && styles.selectedMode]}
            >
              <Icon size={22} color={mode === travelMode ? colors.text : colors.textSecondary} />
            </Touchable>
          ))}
        </Row>
        <Button
          label={t('bookings.directions.open')}
          icon={width >= MIN_WIDTH_FOR_ICON ? NavigationIcon : undefined}
          fill
          onPress={() => openUrl(...listDirectionsUrls(pin, travelMode))}
          style={styles.button}
        />
      </Row>
    </ScreenFooter>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    modes: { padding: SPACING.xs, borderRadius: RADIUS.control, backgroundColor: colors.surface },
    mode: { width: 44, height: 44, alignItems: 'center', justifyContent: 'center', borderRadius: 10 },
    button: { paddingHorizontal: SPACING.sm },
    selectedMode: { borderWidth: 1, borderColor: colors.border, backgroundColor: colors.background },
  }),
);
