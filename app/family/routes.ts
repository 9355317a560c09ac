import type { StackRoute } from '../navigation/stackRoute';
import { ChildEditorScreen } from './ChildEditorScreen';
import { ChildrenScreen } from './ChildrenScreen';
import { FamilyDetailsScreen } from './FamilyDetailsScreen';
import { FamilySetupScreen } from './FamilySetupScreen';

export const FAMILY_SETUP_ROUTES: StackRoute[] = [
  { name: 'FamilySetup', getComponent: () => FamilySetupScreen },
];

export const FAMILY_ROUTES: StackRoute[] = [
  { name: 'FamilyDetails', getComponent: () => FamilyDetailsScreen },
  { name: 'Children', getComponent: () => ChildrenScreen },
  { name: 'ChildEditor', getComponent: () => ChildEditorScreen },
];
