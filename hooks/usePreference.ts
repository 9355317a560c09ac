import { useStore } from 'zustand';

import type { Preferences } from '@/services/preferences';

import { useServices } from './useServices';

export function usePreference<Name extends keyof Preferences>(name: Name): Preferences[Name] {
  return useStore(useServices().preferences.store, (preferences) => preferences[name]);
}
