import { FadeIn, FadeOut } from 'react-native-reanimated';
import { Toaster } from 'sonner-native';
import { create } from 'zustand';

import { DURATIONS_MS } from '@/constants/motion';
import { SPACE } from '@/constants/spacing';

import { useDockInset } from '../useDockInset';
import { selectActiveKey } from './sheetStore';
import { useSheetStore } from './SheetStoreProvider';

const ANIMATION = {
  enter: FadeIn.duration(DURATIONS_MS.quick),
  exit: FadeOut.duration(DURATIONS_MS.quick),
};

const useIsActivated = create(() => false);

/** The host renders nothing before the first toast, which keeps the library out of start-up. */
export function activateToastHost(): void {
  useIsActivated.setState(true);
}

export function ToastHost() {
  const isActivated = useIsActivated();
  const dockInset = useDockInset();
  const isSheetOpen = useSheetStore(selectActiveKey) !== undefined;
  if (!isActivated) return null;

  return (
    <Toaster
      // At the bottom a toast would cover an open sheet's controls.
      position={isSheetOpen ? 'top-center' : 'bottom-center'}
      offset={isSheetOpen ? undefined : dockInset}
      animation={ANIMATION}
      gap={SPACE.sm}
      visibleToasts={2}
      swipeToDismissDirection="left"
    />
  );
}
