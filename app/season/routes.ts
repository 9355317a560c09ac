import type { StackRoute } from '../navigation/stackRoute';

export const SEASON_ROUTES: StackRoute[] = [];
