import type { StackRoute } from '../navigation/stackRoute';

export const MAKE_ROUTES: StackRoute[] = [];
