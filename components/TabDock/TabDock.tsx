import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { BlurView } from 'expo-blur';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '@/components/ui/Icon';
import { useBottomInset } from '@/components/ui/useDockInset';
import { DOCK_HEIGHT, GUTTER } from '@/constants/layout';
import { RADII } from '@/constants/radii';
import { createThemedStyles, useTheme } from '@/hooks/useTheme';

import { DockTab } from './DockTab';

type TabDockProps = BottomTabBarProps & {
  /** Each tab's icon, by route name. */
  icons: Record<string, IconName>;
};

type TabRoute = BottomTabBarProps['state']['routes'][number];

const DOCK_MAX_WIDTH = 312;

export function TabDock({ state, descriptors, navigation, icons }: TabDockProps) {
  const styles = useStyles();
  const { scheme } = useTheme();
  const bottom = useBottomInset();

  function selectTab(route: TabRoute, isSelected: boolean) {
    const event = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (!isSelected && !event.defaultPrevented) navigation.navigate(route.name, route.params);
  }

  return (
    <View role="navigation" style={[styles.anchor, { bottom }]}>
      <View style={styles.dock}>
        <BlurView tint={scheme} intensity={60} style={[StyleSheet.absoluteFill, styles.blur]} />
        <View role="tablist" aria-label="Main" style={styles.tabs}>
          {state.routes.map((route, index) => (
            <DockTab
              key={route.key}
              label={descriptors[route.key]?.options.title ?? route.name}
              icon={icons[route.name] ?? 'circle'}
              isSelected={index === state.index}
              onPress={() => selectTab(route, index === state.index)}
            />
          ))}
        </View>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, tones, shadows }) => ({
  anchor: {
    position: 'absolute',
    left: GUTTER,
    right: GUTTER,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  dock: {
    width: '100%',
    maxWidth: DOCK_MAX_WIDTH,
    borderRadius: RADII.sheet,
    boxShadow: shadows.floating,
  },
  blur: { overflow: 'hidden', borderRadius: RADII.sheet },
  tabs: {
    flexDirection: 'row',
    alignItems: 'center',
    height: DOCK_HEIGHT,
    paddingHorizontal: 6,
    borderRadius: RADII.sheet,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: tones.neutral.border,
    backgroundColor: colors.dock,
  },
}));
