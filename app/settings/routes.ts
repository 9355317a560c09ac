import type { StackRoute } from '../navigation/stackRoute';
import { SettingsScreen } from './SettingsScreen';

export const SETTINGS_ROUTES: StackRoute[] = [
  { name: 'Settings', getComponent: () => SettingsScreen },
];
