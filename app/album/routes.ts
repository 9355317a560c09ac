import type { StackRoute } from '../navigation/stackRoute';
import { PhotoPermissionScreen } from './PhotoPermissionScreen';

export const ALBUM_ROUTES: StackRoute[] = [
  { name: 'PhotoPermission', getComponent: () => PhotoPermissionScreen },
];
