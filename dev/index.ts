import { registerRootComponent } from 'expo';

import { createApp } from '@/app/createApp';

import { createBrowserPlatform } from './browser/createBrowserPlatform';
import { loadStoredPhotos } from './browser/fileStore';
import { withShell } from './shell/withShell';

const App = withShell(createApp(createBrowserPlatform()));

// FileStore.getPhotoUri is synchronous, so IndexedDB must be read before the first render.
void loadStoredPhotos().finally(() => registerRootComponent(App));
