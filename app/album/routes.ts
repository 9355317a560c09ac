import type { StackRoute } from '../navigation/stackRoute';
import { PhotoDetailScreen } from './PhotoDetailScreen';
import { PhotoEditorScreen } from './PhotoEditorScreen';
import { PhotoPermissionScreen } from './PhotoPermissionScreen';
import { PhotoZoomScreen } from './PhotoZoomScreen';

// From iOS 26, a swipe anywhere on a screen goes back, which would compete with panning a photo.
const EDGE_SWIPE_ONLY = { fullScreenGestureEnabled: false };

export const ALBUM_ROUTES: StackRoute[] = [
  { name: 'PhotoDetail', getComponent: () => PhotoDetailScreen, options: EDGE_SWIPE_ONLY },
  { name: 'PhotoZoom', getComponent: () => PhotoZoomScreen, options: EDGE_SWIPE_ONLY },
  { name: 'PhotoEditor', getComponent: () => PhotoEditorScreen },
  { name: 'PhotoPermission', getComponent: () => PhotoPermissionScreen },
];
