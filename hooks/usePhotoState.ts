import { useStore } from 'zustand';

import type { PhotoState } from '@/services/photos/photoStore';

import { useServices } from './useServices';

/** `selector` must return a primitive or a value held by the state, never a new object. */
export function usePhotoState<Selection>(selector: (state: PhotoState) => Selection): Selection {
  return useStore(useServices().photos.store, selector);
}
