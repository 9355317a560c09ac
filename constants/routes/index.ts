import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { AccountRouteParams } from './account';
import type { AlbumRouteParams } from './album';
import type { FamilyRouteParams } from './family';
import type { IdeasRouteParams } from './ideas';
import type { MakeRouteParams } from './make';
import type { PlannerRouteParams } from './planner';
import type { SeasonRouteParams } from './season';
import type { SettingsRouteParams } from './settings';

export type TabParams = { Planner: undefined; Ideas: undefined; Album: undefined; Make: undefined };

export type RouteParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
} & AccountRouteParams &
  AlbumRouteParams &
  FamilyRouteParams &
  IdeasRouteParams &
  MakeRouteParams &
  PlannerRouteParams &
  SeasonRouteParams &
  SettingsRouteParams;

export type ScreenProps<Name extends keyof RouteParams> = NativeStackScreenProps<RouteParams, Name>;
