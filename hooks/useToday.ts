import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import {
  getLastMorningDate,
  getMorningDate,
  toCalendarDate,
  type CalendarDate,
} from '@/domain/dates';

const CLOCK_CHECK_INTERVAL_MS = 30_000;

function subscribeToClock(onChange: () => void): () => void {
  const timer = setInterval(onChange, CLOCK_CHECK_INTERVAL_MS);
  // Timers are suspended in the background.
  const subscription = AppState.addEventListener('change', onChange);
  return () => {
    clearInterval(timer);
    subscription.remove();
  };
}

/** The device's date. Changes at midnight. */
export function useToday(): CalendarDate {
  return useSyncExternalStore(subscribeToClock, () => toCalendarDate(new Date()));
}

/** The date of the current plan: today before noon, and tomorrow from noon. */
export function useMorningDate(): CalendarDate {
  return useSyncExternalStore(subscribeToClock, () => getMorningDate(new Date()));
}

/** Today, except in the small hours, when it is still yesterday. */
export function useLastMorningDate(): CalendarDate {
  return useSyncExternalStore(subscribeToClock, () => getLastMorningDate(new Date()));
}
