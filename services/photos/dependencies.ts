import type { CoreServices } from '../coreServices';
import type { DevicePlatform } from '../device/platform';

export type PhotoDependencies = Pick<CoreServices, 'storage' | 'session' | 'preferences'> & {
  platform: Pick<
    DevicePlatform,
    'files' | 'photoPicker' | 'imageEncoder' | 'location' | 'sharing' | 'crashReporter'
  >;
};
