import { createContext, use } from 'react';

export const LargeTextContext = createContext(false);

/** True when text is too large for the screen's width to share a row with a picture. */
export function useIsLargeText(): boolean {
  return use(LargeTextContext);
}
