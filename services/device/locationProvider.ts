import {
  Accuracy,
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  getLastKnownPositionAsync,
  requestForegroundPermissionsAsync,
} from 'expo-location';

import { toPermission } from './permissions';
import type { Coordinates, LocationProvider } from './platform';

const MAX_POSITION_AGE_MS = 5 * 60_000;
const POSITION_TIMEOUT_MS = 5_000;

async function readCoordinates(): Promise<Coordinates | null> {
  const { granted } = await getForegroundPermissionsAsync();
  if (!granted) return null;

  const { coords } =
    (await getLastKnownPositionAsync({ maxAge: MAX_POSITION_AGE_MS })) ??
    (await getCurrentPositionAsync({
      accuracy: Accuracy.Balanced,
      mayShowUserSettingsDialog: false,
    }));
  return { lat: coords.latitude, lng: coords.longitude };
}

export function createLocationProvider(): LocationProvider {
  return {
    requestPermission: async () => toPermission(await requestForegroundPermissionsAsync()),

    // expo-location has no timeout, and rejects when location services are off. Neither may
    // keep a photo from being saved.
    getCoordinates: () =>
      new Promise((resolve) => {
        const timer = setTimeout(() => resolve(null), POSITION_TIMEOUT_MS);
        readCoordinates()
          .then(resolve, () => resolve(null))
          .finally(() => clearTimeout(timer));
      }),
  };
}
