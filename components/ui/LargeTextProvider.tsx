import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { LargeTextContext } from './useIsLargeText';

type LargeTextProviderProps = { children: ReactNode };

/** The window's width divided by the font scale: 125% at 320 points, and 150% at 390. */
const MAX_LARGE_TEXT_WIDTH = 260;

/** One subscription to the window, whose consumers render again only when the answer changes. */
export function LargeTextProvider({ children }: LargeTextProviderProps) {
  const { width, fontScale } = useWindowDimensions();

  return (
    <LargeTextContext value={width / fontScale <= MAX_LARGE_TEXT_WIDTH}>
      {children}
    </LargeTextContext>
  );
}
