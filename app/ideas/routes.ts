import type { StackRoute } from '../navigation/stackRoute';

export const IDEAS_ROUTES: StackRoute[] = [];
