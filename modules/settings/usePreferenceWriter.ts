import { showFailureToast } from '@/components/showFailureToast';
import { useServices } from '@/hooks/useServices';
import type { Preferences } from '@/services/preferences';

/** Returns a function that saves preferences, and shows any failure as a toast. */
export function usePreferenceWriter() {
  const { preferences } = useServices();
  return async function savePreferences(changes: Partial<Preferences>): Promise<void> {
    const result = await preferences.updatePreferences(changes);
    if (!result.ok) showFailureToast(result.failure);
  };
}
