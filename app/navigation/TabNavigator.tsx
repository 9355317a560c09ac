import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';

import { TabDock } from '@/components/TabDock';
import type { IconName } from '@/components/ui/Icon';
import type { TabParams } from '@/constants/routes';

import { AlbumScreen } from '../album/AlbumScreen';
import { IdeasScreen } from '../ideas/IdeasScreen';
import { MakeScreen } from '../make/MakeScreen';
import { PlannerScreen } from '../planner/PlannerScreen';
import { useIdlePreload } from '../startup/useIdlePreload';

const Tab = createBottomTabNavigator<TabParams>();

const TAB_ICONS: Record<keyof TabParams, IconName> = {
  Planner: 'calendar',
  Ideas: 'compass',
  Album: 'image',
  Make: 'scissors',
};

function TabBar(props: BottomTabBarProps) {
  useIdlePreload(props.navigation);
  return <TabDock {...props} icons={TAB_ICONS} />;
}

export function TabNavigator() {
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tab.Screen name="Planner" getComponent={() => PlannerScreen} />
      <Tab.Screen name="Ideas" getComponent={() => IdeasScreen} />
      <Tab.Screen name="Album" getComponent={() => AlbumScreen} />
      <Tab.Screen name="Make" getComponent={() => MakeScreen} />
    </Tab.Navigator>
  );
}
