import { useEffect, useState } from 'react';

import type { Letter } from '@/content/letters';
import { useFamilyData } from '@/hooks/useFamilyData';
import { useServices } from '@/hooks/useServices';
import { useUser } from '@/hooks/useUser';
import {
  getLetterDraftKey,
  readLetterDraft,
  writeLetterDraft,
  type LetterDraft,
} from '@/services/letterDrafts';
import type { Failure } from '@/services/result';

import { getDefaultLetterId } from './letterTemplates';

/** The letter for `occasion`, which is stored on this device with each change. */
export function useLetterDraft(occasion: Letter['occasion']) {
  const { storage } = useServices();
  const userId = useUser().id;
  const key = useFamilyData((data) => getLetterDraftKey(userId, data.family, occasion));
  const defaultLetterId = useFamilyData((data) => getDefaultLetterId(occasion, data.family));
  const [storedDraft, setStoredDraft] = useState<LetterDraft | null>();
  const [failure, setFailure] = useState<Failure | null>(null);

  useEffect(() => {
    void readLetterDraft(storage, key).then(setStoredDraft);
  }, [storage, key]);

  async function saveDraft(draft: LetterDraft): Promise<void> {
    setStoredDraft(draft);
    const result = await writeLetterDraft(storage, key, draft);
    setFailure(result.ok ? null : result.failure);
  }

  return {
    draft: storedDraft ?? { letterId: defaultLetterId, editedText: null },
    isLoaded: storedDraft !== undefined,
    failure,
    saveDraft,
  };
}
