import type { StackRoute } from '../navigation/stackRoute';
import { ChildrenScreen } from './ChildrenScreen';
import { FamilySetupScreen } from './FamilySetupScreen';

export const FAMILY_SETUP_ROUTES: StackRoute[] = [
  { name: 'FamilySetup', getComponent: () => FamilySetupScreen },
];

export const FAMILY_ROUTES: StackRoute[] = [
  { name: 'Children', getComponent: () => ChildrenScreen },
];
