import { setStringAsync } from 'expo-clipboard';

import { showToast } from './ui/showToast';

/** Writes `text` to the clipboard, and reports the outcome in a toast. */
export async function copyText(text: string, successMessage: string): Promise<void> {
  if (await setStringAsync(text)) showToast({ message: successMessage, tone: 'success' });
  else showToast({ message: 'That couldn’t be copied. Please try again.', tone: 'error' });
}
