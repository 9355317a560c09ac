import { useState } from 'react';

import type { Result } from '@/services/result';

import { showFailureToast } from './showFailureToast';
import { showToast } from './ui/showToast';

/** For a request outside a form: tracks whether it is in flight, and toasts its outcome. */
export function useRequest() {
  const [isPending, setIsPending] = useState(false);

  async function runRequest(
    request: () => Promise<Result>,
    successMessage?: string,
  ): Promise<Result> {
    setIsPending(true);
    const result = await request().finally(() => setIsPending(false));
    if (!result.ok) showFailureToast(result.failure);
    else if (successMessage) showToast({ message: successMessage, tone: 'success' });
    return result;
  }

  return { runRequest, isPending };
}
