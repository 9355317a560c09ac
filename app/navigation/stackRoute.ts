import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';

import type { RouteParams, ScreenProps } from '@/constants/routes';

export type StackRoute = {
  [Name in keyof RouteParams]: {
    name: Name;
    /** With Metro's inline requires, a screen's modules are not evaluated until this is called. */
    getComponent: () => ComponentType<ScreenProps<Name>>;
    options?: NativeStackNavigationOptions;
  };
}[keyof RouteParams];
