import type { StackRoute } from '../navigation/stackRoute';
import { IdeaDetailScreen } from './IdeaDetailScreen';
import { IdeaEditorScreen } from './IdeaEditorScreen';

export const IDEAS_ROUTES: StackRoute[] = [
  { name: 'IdeaDetail', getComponent: () => IdeaDetailScreen },
  { name: 'IdeaEditor', getComponent: () => IdeaEditorScreen },
];
