import type { StackRoute } from '../navigation/stackRoute';

export const ALBUM_ROUTES: StackRoute[] = [];
