import type { FamilyData } from '@/domain/familyData';
import type { SessionState } from '@/services/session/sessionStore';

import { useServices } from './useServices';
import { useSessionState } from './useSessionState';

function selectFamilyData({ data }: SessionState): FamilyData {
  if (!data) throw new Error('Family data was read outside the family navigator');
  return data;
}

/** `selector` must return a primitive or a value held by the data, never a new object. */
export function useFamilyData<Selection>(selector: (data: FamilyData) => Selection): Selection {
  return useSessionState((state) => selector(selectFamilyData(state)));
}

/** For event handlers: returns a function that reads the current data without subscribing. */
export function useFamilyDataReader(): () => FamilyData {
  const { store } = useServices().session;
  return () => selectFamilyData(store.getState());
}
