import { useStore } from 'zustand';

import type { SessionState } from '@/services/session/sessionStore';

import { useServices } from './useServices';

/** `selector` must return a primitive or a value held by the state, never a new object. */
export function useSessionState<Selection>(
  selector: (state: SessionState) => Selection,
): Selection {
  return useStore(useServices().session.store, selector);
}
