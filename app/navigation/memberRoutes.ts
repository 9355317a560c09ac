import { ALBUM_ROUTES } from '../album/routes';
import { FAMILY_ROUTES } from '../family/routes';
import { IDEAS_ROUTES } from '../ideas/routes';
import { MAKE_ROUTES } from '../make/routes';
import { PLANNER_ROUTES } from '../planner/routes';
import { SEASON_ROUTES } from '../season/routes';
import { SETTINGS_ROUTES } from '../settings/routes';
import type { StackRoute } from './stackRoute';
import { TabNavigator } from './TabNavigator';

/** The screens of a signed-in member whose family's data is on the device. */
export const MEMBER_ROUTES: StackRoute[] = [
  { name: 'Tabs', getComponent: () => TabNavigator },
  ...PLANNER_ROUTES,
  ...IDEAS_ROUTES,
  ...ALBUM_ROUTES,
  ...MAKE_ROUTES,
  ...SEASON_ROUTES,
  ...FAMILY_ROUTES,
  ...SETTINGS_ROUTES,
];
