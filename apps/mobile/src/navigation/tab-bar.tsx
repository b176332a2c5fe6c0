import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import BuildingComplexIcon from 'lucide-react-native/icons/building-complex';
import CircleUserRoundIcon from 'lucide-react-native/icons/circle-user-round';
import ClipboardCheckIcon from 'lucide-react-native/icons/clipboard-check';
import KeyRoundIcon from 'lucide-react-native/icons/key-round';
import SearchIcon from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import type { TabRoutes } from '../components/routes';
import { Text } from '../ui/text';
import { createThemedStyles, useColors } from '../ui/theme';
import { Touchable } from '../ui/touchable';

const TAB_ICONS: Record<keyof TabRoutes, LucideIcon> = {
  Browse: SearchIcon,
  MyBookings: KeyRoundIcon,
  MyListings: BuildingComplexIcon,
  Review: ClipboardCheckIcon,
  Account: CircleUserRoundIcon,
};

/** The width of the longest label, "My Bookings", in bold. */
const MAX_LABEL_WIDTH = 71;
const MAX_FONT_SCALE = 1.1;

/** The tabs have equal widths, unless that would cut off a label, as the default bar does with five on a small phone. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const styles = useStyles();
  const { width } = useSafeAreaFrame();
  const { fontScale } = useWindowDimensions();
  const hasEqualWidths = width / state.routes.length >= MAX_LABEL_WIDTH * Math.min(fontScale, MAX_FONT_SCALE);

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, index) => {
        const tabName = route.name as keyof TabRoutes;
        const Icon = TAB_ICONS[tabName];
        const isSelected = index === state.index;
        const color = isSelected ? 'primary' : 'textSecondary';

        function selectTab(): void {
          navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
          navigation.navigate(route.name);
        }

        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-selected={isSelected}
            onPress={selectTab}
            style={[styles.tab, hasEqualWidths && styles.equalWidth]}
          >
            <Icon size={24} color={colors[color]} />
            <Text
              variant="badge"
              weight={isSelected ? 'bold' : 'semibold'}
              color={color}
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_FONT_SCALE}
            >
              {t(`common.tabs.${tabName}`)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    bar: {
      flexDirection: 'row',
      borderTopWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.background,
    },
    tab: { flexGrow: 1, alignItems: 'center', gap: 3, paddingTop: 10, paddingBottom: 6 },
    equalWidth: { flexBasis: 0 },
  }),
);
