import {
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  requestForegroundPermissionsAsync,
} from 'expo-location';

import { createLocationProvider } from '../locationProvider';

jest.mock('expo-location');
jest.useFakeTimers();

const location = createLocationProvider();

beforeEach(() => jest.mocked(getForegroundPermissionsAsync).mockResolvedValue({ granted: true }));

test('the current position is returned as coordinates', async () => {
  jest.mocked(getCurrentPositionAsync).mockResolvedValue({ coords: { latitude: 1, longitude: 2 } });
  expect(await location.getCoordinates()).toEqual({ lat: 1, lng: 2 });
});

test('without permission there are no coordinates and no prompt', async () => {
  jest.mocked(getForegroundPermissionsAsync).mockResolvedValue({ granted: false });
  expect(await location.getCoordinates()).toBeNull();
  expect(requestForegroundPermissionsAsync).not.toHaveBeenCalled();
});

test('disabled location services give no coordinates', async () => {
  jest.mocked(getCurrentPositionAsync).mockRejectedValue(new Error('Services are disabled'));
  expect(await location.getCoordinates()).toBeNull();
});

test('a position that never arrives times out', async () => {
  jest.mocked(getCurrentPositionAsync).mockReturnValue(new Promise(jest.fn()));
  const coordinates = location.getCoordinates();
  await jest.runAllTimersAsync();
  expect(await coordinates).toBeNull();
});
