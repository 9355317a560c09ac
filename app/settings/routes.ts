import type { StackRoute } from '../navigation/stackRoute';

export const SETTINGS_ROUTES: StackRoute[] = [];
