import { useServices } from '@/hooks/useServices';

import { showToast } from './ui/showToast';

/** Returns a function that opens the system share sheet, and shows any failure as a toast. */
export function useShareText(): (text: string) => void {
  const { sharing } = useServices().platform;

  return function shareText(text) {
    sharing
      .shareText(text)
      .catch(() => showToast({ message: 'Sharing didn’t work. Try again.', tone: 'error' }));
  };
}
