import { registerRootComponent } from 'expo';

import { createApp } from '@/app/createApp';

import { createBrowserPlatform } from './browser/createBrowserPlatform';
import { loadStoredPhotos } from './browser/fileStore';
import { withShell } from './shell/withShell';

// FileStore.getPhotoUri is synchronous, so IndexedDB must be read before the app starts.
void loadStoredPhotos().finally(() => {
  registerRootComponent(withShell(createApp(createBrowserPlatform())));
});
