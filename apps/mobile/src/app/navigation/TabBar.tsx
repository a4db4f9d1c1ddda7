import {
  BottomTabBarHeightCallbackContext,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import CircleUserRound from 'lucide-react-native/icons/circle-user-round';
import Gamepad2 from 'lucide-react-native/icons/gamepad-2';
import House from 'lucide-react-native/icons/house';
import MapPin from 'lucide-react-native/icons/map-pin';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useContext } from 'react';
import { StyleSheet, View } from 'react-native';
import { PressableScale } from '../components/ui/buttons/PressableScale';
import { AppText } from '../components/ui/elements/AppText';
import type { Icon } from '../components/ui/elements/icon';
import { useCardTheme } from '../providers/contexts';
import { applyOpacity, colors, GRADIENT_ACCENT_OPACITY, radii, sizes, spacing } from '../theme';
import type { TabParams } from './route-params';

const TAB_ICONS: Record<keyof TabParams, Icon> = {
  Home: House,
  Connections: UsersRound,
  Places: MapPin,
  Arcade: Gamepad2,
  Profile: CircleUserRound,
};

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const theme = useCardTheme();
  const reportHeight = useContext(BottomTabBarHeightCallbackContext);
  const selectedColor = applyOpacity(theme.accent, GRADIENT_ACCENT_OPACITY);

  return (
    <View
      onLayout={(event) => reportHeight?.(event.nativeEvent.layout.height)}
      style={[styles.bar, { backgroundColor: theme.base, paddingBottom: insets.bottom }]}
    >
      <View role="tablist" style={styles.tabs}>
        {state.routes.map((route, index) => {
          const isSelected = index === state.index;
          const TabIcon = TAB_ICONS[route.name as keyof TabParams];
          return (
            <PressableScale
              key={route.key}
              role="tab"
              aria-label={route.name}
              aria-selected={isSelected}
              onPress={() => navigation.navigate(route.name)}
              style={styles.tab}
            >
              <View
                style={[styles.icon, { backgroundColor: isSelected ? selectedColor : theme.base }]}
              >
                <TabIcon size={22} color={isSelected ? colors.text : colors.textMuted} />
              </View>
              <AppText
                variant="caption"
                tone={isSelected ? 'default' : 'muted'}
                allowFontScaling={false}
                numberOfLines={1}
              >
                {route.name}
              </AppText>
            </PressableScale>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { alignItems: 'center', borderTopWidth: 1, borderTopColor: colors.border },
  tabs: {
    flexDirection: 'row',
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    paddingHorizontal: spacing.xs,
  },
  tab: {
    flexGrow: 1,
    alignItems: 'center',
    gap: 2,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
  },
  icon: {
    width: 52,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});
