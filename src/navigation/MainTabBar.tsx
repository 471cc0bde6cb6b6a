import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../components/AppText';
import { ScalePressable } from '../components/ScalePressable';
import { useBottomInset } from '../components/useBottomClearance';
import { colors, radii, sizes, spacing } from '../config/theme';
import { TabBarFade } from './TabBarFade';

interface MainTabBarProps extends BottomTabBarProps {
  /** Floats above the bar. */
  accessory?: ReactNode;
}

const MAX_TAB_WIDTH = 88;

export function MainTabBar({ state, descriptors, navigation, accessory }: MainTabBarProps) {
  const paddingBottom = useBottomInset();

  function selectTab({ key, name }: { key: string; name: string }) {
    const event = navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
    if (!event.defaultPrevented) navigation.navigate(name);
  }

  return (
    <View style={[styles.container, { paddingBottom }]}>
      <TabBarFade height={paddingBottom + sizes.tabBar + spacing.md} />
      {accessory}
      <View role="tablist" style={[styles.bar, { maxWidth: state.routes.length * MAX_TAB_WIDTH }]}>
        {state.routes.map((route, index) => {
          const isFocused = index === state.index;
          const color = isFocused ? 'accent' : 'textSecondary';
          return (
            <ScalePressable
              key={route.key}
              role="tab"
              accessibilityLabel={route.name}
              aria-selected={isFocused}
              hasHaptic
              onPress={() => selectTab(route)}
              style={[styles.tab, isFocused && styles.focusedTab]}
            >
              {descriptors[route.key]?.options.tabBarIcon?.({
                focused: isFocused,
                color: colors[color],
                size: sizes.icon,
              })}
              <AppText variant="micro" color={color} numberOfLines={1} maxFontSizeMultiplier={1.2}>
                {route.name}
              </AppText>
            </ScalePressable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    paddingHorizontal: sizes.screenMargin,
    alignItems: 'center',
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
  bar: {
    width: '100%',
    height: sizes.tabBar,
    flexDirection: 'row',
    padding: 5,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceRaised,
  },
  tab: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderRadius: radii.pill,
  },
  focusedTab: { backgroundColor: colors.accentMuted },
});
