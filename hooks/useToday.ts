import memoizeOne from 'memoize-one';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import {
  getLastMorningDate,
  getMorningDate,
  toCalendarDate,
  type CalendarDate,
} from '@/domain/dates';

const CLOCK_CHECK_INTERVAL_MS = 30_000;
const MINUTE_MS = 60_000;

// Every row of the Planner subscribes, so all listeners share one timer and one calculation.
const listeners = new Set<() => void>();
let stopClock: (() => void) | undefined;

function notifyListeners(): void {
  for (const listener of listeners) listener();
}

function startClock(): () => void {
  const timer = setInterval(notifyListeners, CLOCK_CHECK_INTERVAL_MS);
  // Timers are suspended in the background.
  const subscription = AppState.addEventListener('change', notifyListeners);
  return () => {
    clearInterval(timer);
    subscription.remove();
  };
}

function subscribeToClock(listener: () => void): () => void {
  if (listeners.size === 0) stopClock = startClock();
  listeners.add(listener);
  return () => {
    listeners.delete(listener);
    if (listeners.size === 0) stopClock?.();
  };
}

const getDatesAtMinute = memoizeOne((epochMinute: number) => {
  const instant = new Date(epochMinute * MINUTE_MS);
  return {
    today: toCalendarDate(instant),
    morningDate: getMorningDate(instant),
    lastMorningDate: getLastMorningDate(instant),
  };
});

function getCurrentDates() {
  return getDatesAtMinute(Math.floor(Date.now() / MINUTE_MS));
}

/** The device's date. Changes at midnight. */
export function useToday(): CalendarDate {
  return useSyncExternalStore(subscribeToClock, () => getCurrentDates().today);
}

/** The date of the current plan: today before noon, and tomorrow from noon. */
export function useMorningDate(): CalendarDate {
  return useSyncExternalStore(subscribeToClock, () => getCurrentDates().morningDate);
}

/** Today, except in the small hours, when it is still yesterday. */
export function useLastMorningDate(): CalendarDate {
  return useSyncExternalStore(subscribeToClock, () => getCurrentDates().lastMorningDate);
}
