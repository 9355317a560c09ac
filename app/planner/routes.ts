import type { StackRoute } from '../navigation/stackRoute';

export const PLANNER_ROUTES: StackRoute[] = [];
