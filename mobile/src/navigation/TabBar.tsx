import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { Route } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from '../components/Icon';
import { TabList } from '../components/TabList';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { RADIUS, SPACING, TAB_BAR_HEIGHT } from '../theme/metrics';
import { createStylesHook } from '../theme/themeHooks';

const TAB_ICONS: Record<string, { selected: IconName; unselected: IconName }> = {
  IPOs: { selected: 'layers', unselected: 'layers-outline' },
  Calendar: { selected: 'calendar-clear', unselected: 'calendar-clear-outline' },
  Watchlist: { selected: 'star', unselected: 'star-outline' },
  Journal: { selected: 'stats-chart', unselected: 'stats-chart-outline' },
  More: { selected: 'ellipsis-horizontal', unselected: 'ellipsis-horizontal-outline' },
};

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const styles = useStyles();

  function selectTab(route: Route<string>): void {
    // A screen that is already focused handles `tabPress` by scrolling to the top.
    navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    navigation.navigate(route.name);
  }

  return (
    <TabList aria-label="Main" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, index) => {
        const isSelected = index === state.index;
        const icons = TAB_ICONS[route.name];
        const color = isSelected ? 'primary' : 'textMuted';
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-selected={isSelected}
            onPress={() => selectTab(route)}
            style={styles.tab}
          >
            <View style={[styles.pill, isSelected && styles.selectedPill]}>
              {icons && (
                <Icon name={isSelected ? icons.selected : icons.unselected} color={color} />
              )}
            </View>
            <Text variant="micro" color={color} isCompact>
              {route.name}
            </Text>
          </Touchable>
        );
      })}
    </TabList>
  );
}

const useStyles = createStylesHook((colors) => ({
  bar: {
    flexDirection: 'row',
    paddingHorizontal: SPACING.xs,
    backgroundColor: colors.surfaceBase,
    borderTopWidth: 1,
    borderColor: colors.borderSubtle,
  },
  tab: {
    flex: 1,
    height: TAB_BAR_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
  },
  pill: {
    width: 56,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.surfaceBase,
    borderRadius: RADIUS.pill,
  },
  selectedPill: { backgroundColor: colors.primaryTint },
}));
