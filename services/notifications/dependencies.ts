import type { CoreServices } from '../coreServices';
import type { DevicePlatform } from '../device/platform';

export type NotificationDependencies = Pick<CoreServices, 'session' | 'preferences'> & {
  platform: Pick<
    DevicePlatform,
    'notifications' | 'backgroundRefresh' | 'crashReporter' | 'pushGateway'
  >;
};
