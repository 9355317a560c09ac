import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import type { Result } from '../result';

const POLL_INTERVAL_MS = 5_000;

/** Low enough that a queued photo uploads within 30 s even if no reconnection is reported. */
const MAX_BACKOFF_MS = 20_000;

/**
 * Calls `synchronize` every 5 s while the app is in the foreground, with exponential back-off
 * after failures, and at once on a return to the foreground or a reconnection. Returns the
 * function that stops it.
 */
export function startPolling(synchronize: () => Promise<Result>): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let delayMs = POLL_INTERVAL_MS;
  let wasConnected = true;
  let isStopped = false;

  async function runPoll(): Promise<void> {
    clearTimeout(timer);
    if (isStopped || AppState.currentState === 'background') return;
    try {
      const { ok } = await synchronize();
      delayMs = ok ? POLL_INTERVAL_MS : Math.min(delayMs * 2, MAX_BACKOFF_MS);
    } finally {
      clearTimeout(timer);
      if (!isStopped) timer = setTimeout(runPoll, delayMs);
    }
  }

  // By default netinfo probes a Google address on iOS. `isConnected` needs no probe.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const removeNetworkListener = NetInfo.addEventListener(({ isConnected }) => {
    if (isConnected && !wasConnected) void runPoll();
    wasConnected = isConnected !== false;
  });
  const appStateSubscription = AppState.addEventListener('change', (state) => {
    if (state === 'active') void runPoll();
  });
  void runPoll();

  return () => {
    isStopped = true;
    clearTimeout(timer);
    removeNetworkListener();
    appStateSubscription.remove();
  };
}
