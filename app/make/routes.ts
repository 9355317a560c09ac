import type { StackRoute } from '../navigation/stackRoute';
import { GeneratedColoringPageScreen } from './GeneratedColoringPageScreen';
import { GeneratedCraftScreen } from './GeneratedCraftScreen';
import { SavedItemScreen } from './SavedItemScreen';
import { SavedItemsScreen } from './SavedItemsScreen';

export const MAKE_ROUTES: StackRoute[] = [
  { name: 'GeneratedCraft', getComponent: () => GeneratedCraftScreen },
  { name: 'GeneratedColoringPage', getComponent: () => GeneratedColoringPageScreen },
  { name: 'SavedItems', getComponent: () => SavedItemsScreen },
  { name: 'SavedItem', getComponent: () => SavedItemScreen },
];
