import type { Failure } from '@/services/result';

import { showToast } from './ui/showToast';

/** For a failure outside a form. A form uses setFormFailure. */
export function showFailureToast({ message }: Failure): void {
  showToast({ message, tone: 'error' });
}
