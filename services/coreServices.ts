import type { CatalogService } from './catalog';
import type { DevicePlatform } from './device/platform';
import type { PreferencesService } from './preferences';
import type { Session } from './session/createSession';
import type { KeyValueStorage } from './storage/keyValueStorage';

/** The services on which the photo and notification services are built. */
export type CoreServices = {
  platform: DevicePlatform;
  storage: KeyValueStorage;
  session: Session;
  preferences: PreferencesService;
  catalog: CatalogService;
};
