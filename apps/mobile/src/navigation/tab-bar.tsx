import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import BuildingComplexIcon from 'lucide-react-native/icons/building-complex';
import CircleUserRoundIcon from 'lucide-react-native/icons/circle-user-round';
import ClipboardCheckIcon from 'lucide-react-native/icons/clipboard-check';
import KeyRoundIcon from 'lucide-react-native/icons/key-round';
import SearchIcon from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { TabRoutes } from '../components/routes';
import { Text } from '../ui/text';
import { createThemedStyles, useColors } from '../ui/theme';
import { SPACING } from '../ui/tokens';
import { Touchable } from '../ui/touchable';

const TAB_ICONS: Record<keyof TabRoutes, LucideIcon> = {
  Browse: SearchIcon,
  MyBookings: KeyRoundIcon,
  MyListings: BuildingComplexIcon,
  Review: ClipboardCheckIcon,
  Account: CircleUserRoundIcon,
};

/** Each tab is as wide as its label needs. The default bar's equal widths cut off "My Bookings" on a small phone. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const styles = useStyles();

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
          <Touchable key={route.key} role="tab" aria-selected={isSelected} onPress={selectTab} style={styles.tab}>
            <Icon size={24} color={colors[color]} />
            <Text
              variant="badge"
              weight={isSelected ? 'bold' : 'semibold'}
              color={color}
              numberOfLines={1}
              maxFontSizeMultiplier={1.1}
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
      paddingHorizontal: SPACING.xs,
      borderTopWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.background,
    },
    tab: { flexGrow: 1, alignItems: 'center', gap: 3, paddingTop: 10, paddingBottom: 6 },
  }),
);
