import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, View } from 'react-native';
import { TAB_BAR_HEIGHT } from '../common/Screen';
import { useSpringValue } from '../components/animation';
import { Badge } from '../components/Badge';
import { BellIcon, ClockIcon, HomeIcon, ProfileIcon } from '../components/icons';
import { ScalePressable } from '../components/ScalePressable';
import { Text } from '../components/Text';
import { useUnreadNotifications } from '../data/useUnreadNotifications';
import { useServices } from '../services/Services';
import { createStylesHook, FLOATING_SHADOW, GAP, RADIUS, useTheme } from '../theme/theme';

const EDGE_MARGIN = 16;
const BAR_PADDING = 4;

const TABS = [
  { name: 'Home', icon: HomeIcon, labelKey: 'home.title' },
  { name: 'Time', icon: ClockIcon, labelKey: 'modules.time' },
  { name: 'Alerts', icon: BellIcon, labelKey: 'alerts.title' },
] as const;

export function FloatingTabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { t } = useTranslation();
  const { device } = useServices();
  const { colors } = useTheme();
  const styles = useStyles();
  const unreadCount = useUnreadNotifications().data?.length ?? 0;
  const [barWidth, setBarWidth] = useState(2 * BAR_PADDING);

  const selectedName = state.routes[state.index]?.name;
  const isSettingsSelected = selectedName === 'Settings';
  const tabs = TABS.filter(({ name }) => state.routeNames.includes(name));
  const tabWidth = (barWidth - 2 * BAR_PADDING) / tabs.length;
  const translateX = useSpringValue(Math.min(state.index, tabs.length - 1) * tabWidth);

  function selectTab(name: string): void {
    device.playHaptic('selection');
    navigation.navigate(name);
  }

  return (
    <View role="tablist" style={[styles.container, { bottom: Math.max(insets.bottom, EDGE_MARGIN) }]}>
      <View style={[styles.floating, styles.bar]} onLayout={(event) => setBarWidth(event.nativeEvent.layout.width)}>
        {!isSettingsSelected && (
          <Animated.View style={[styles.indicator, { width: tabWidth, transform: [{ translateX }] }]} />
        )}
        {tabs.map(({ name, icon: TabIcon, labelKey }) => {
          const isSelected = name === selectedName;
          const color = isSelected ? colors.onTabBar : colors.onTabBarSecondary;
          const badgeCount = name === 'Alerts' ? unreadCount : 0;
          return (
            <ScalePressable
              key={name}
              role="tab"
              aria-label={t(labelKey)}
              accessibilityHint={badgeCount > 0 ? t('common.unreadCount', { count: badgeCount }) : undefined}
              aria-selected={isSelected}
              onPress={() => selectTab(name)}
              style={styles.tab}
            >
              <TabIcon size={22} color={color} variant={isSelected ? 'Bold' : 'Linear'} />
              <Text variant="chip" numberOfLines={1} allowFontScaling={false} style={[styles.label, { color }]}>
                {t(labelKey)}
              </Text>
              <Badge count={badgeCount} style={styles.badge} />
            </ScalePressable>
          );
        })}
      </View>
      <ScalePressable
        role="tab"
        aria-label={t('settings.title')}
        aria-selected={isSettingsSelected}
        onPress={() => selectTab('Settings')}
        style={[styles.floating, styles.profileButton]}
      >
        {isSettingsSelected && <View style={[styles.indicator, styles.profileIndicator]} />}
        <ProfileIcon size={24} color={colors.onTabBar} variant={isSettingsSelected ? 'Bold' : 'Linear'} />
      </ScalePressable>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  container: { position: 'absolute', left: EDGE_MARGIN, right: EDGE_MARGIN, flexDirection: 'row', gap: GAP },
  floating: {
    height: TAB_BAR_HEIGHT,
    borderRadius: RADIUS.full,
    backgroundColor: colors.tabBar,
    boxShadow: FLOATING_SHADOW,
  },
  bar: { flex: 1, flexDirection: 'row', padding: BAR_PADDING },
  indicator: {
    position: 'absolute',
    top: BAR_PADDING,
    bottom: BAR_PADDING,
    left: BAR_PADDING,
    borderRadius: RADIUS.full,
    backgroundColor: colors.tabBarIndicator,
  },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 1 },
  label: { fontSize: 11 },
  badge: { position: 'absolute', top: 0, left: '50%', marginLeft: 4 },
  profileButton: { width: TAB_BAR_HEIGHT, alignItems: 'center', justifyContent: 'center' },
  profileIndicator: { right: BAR_PADDING },
}));
