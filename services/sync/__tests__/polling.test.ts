import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import { startPolling } from '../polling';

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);

const synchronize = jest.fn();
let stopPolling;

beforeEach(async () => {
  jest.useFakeTimers();
  AppState.currentState = 'active';
  synchronize.mockResolvedValue({ ok: true });
  stopPolling = startPolling(synchronize);
  await jest.advanceTimersByTimeAsync(0);
  synchronize.mockClear();
});

afterEach(() => stopPolling());

it('polls every 5 seconds', async () => {
  await jest.advanceTimersByTimeAsync(60_000);
  expect(synchronize).toHaveBeenCalledTimes(12);
});

it('backs off while the server is down', async () => {
  synchronize.mockResolvedValue({ ok: false });
  await jest.advanceTimersByTimeAsync(60_000);
  expect(synchronize).toHaveBeenCalledTimes(4);
});

it('stops in the background', async () => {
  AppState.currentState = 'background';
  await jest.advanceTimersByTimeAsync(60_000);
  expect(synchronize).not.toHaveBeenCalled();
});

it('polls at once on a return to the foreground', () => {
  const [, onAppStateChange] = AppState.addEventListener.mock.lastCall;
  onAppStateChange('active');
  expect(synchronize).toHaveBeenCalledTimes(1);
});

it('polls at once on a reconnection', () => {
  const [onNetworkChange] = NetInfo.addEventListener.mock.lastCall;
  onNetworkChange({ isConnected: false });
  onNetworkChange({ isConnected: true });
  expect(synchronize).toHaveBeenCalledTimes(1);
});
