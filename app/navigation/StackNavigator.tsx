import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType, ReactNode } from 'react';

import { SheetHost } from '@/components/ui/SheetHost';
import type { RouteParams } from '@/constants/routes';
import { useTheme } from '@/hooks/useTheme';

import type { StackRoute } from './stackRoute';

type StackNavigatorProps = {
  routes: StackRoute[];
  /** Defaults to the first of `routes`. */
  initialRouteName?: keyof RouteParams;
  /** Mounted beside the screens, with access to navigation and sheets. */
  children?: ReactNode;
};

const Stack = createNativeStackNavigator<RouteParams>();

export function StackNavigator({ routes, initialRouteName, children }: StackNavigatorProps) {
  const { scheme, colors } = useTheme();
  const theme = {
    ...DefaultTheme,
    dark: scheme === 'dark',
    colors: { ...DefaultTheme.colors, background: colors.canvas },
  };

  return (
    <NavigationContainer theme={theme} documentTitle={{ enabled: false }}>
      <SheetHost>
        <Stack.Navigator initialRouteName={initialRouteName} screenOptions={{ headerShown: false }}>
          {routes.map(({ name, getComponent, options }) => (
            <Stack.Screen
              key={name}
              name={name}
              options={options}
              // StackRoute has already checked each component against its own route's props.
              getComponent={getComponent as () => ComponentType}
            />
          ))}
        </Stack.Navigator>
        {children}
      </SheetHost>
    </NavigationContainer>
  );
}
