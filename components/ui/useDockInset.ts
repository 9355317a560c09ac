import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { DOCK_HEIGHT } from '@/constants/layout';
import { SPACE } from '@/constants/spacing';

/** The distance that anything pinned to the bottom keeps from the screen's edge. */
export function useBottomInset(): number {
  return Math.max(useSafeAreaInsets().bottom + SPACE.xs, SPACE.md);
}

/** The bottom padding that lets a tab's content scroll clear of the dock. */
export function useDockInset(): number {
  return useBottomInset() + DOCK_HEIGHT + SPACE.lg;
}
