import type { StackRoute } from '../navigation/stackRoute';
import { DayEditorScreen } from './DayEditorScreen';

export const PLANNER_ROUTES: StackRoute[] = [
  { name: 'DayEditor', getComponent: () => DayEditorScreen },
];
