import { FadeIn, FadeOut } from 'react-native-reanimated';
import { Toaster } from 'sonner-native';
import { create } from 'zustand';

import { DURATIONS_MS } from '@/constants/motion';
import { SPACE } from '@/constants/spacing';
import { useIsKeyboardVisible } from '@/hooks/useIsKeyboardVisible';

import { useDockInset } from '../useDockInset';

type ToastHostState = { isActivated: boolean; position: 'top-center' | 'bottom-center' };

const useToastHostState = create<ToastHostState>(() => ({
  isActivated: false,
  position: 'bottom-center',
}));

/** The host renders nothing before the first toast, which keeps the library out of start-up. */
export function activateToastHost(): void {
  useToastHostState.setState({ isActivated: true });
}

export function setToastPosition(position: ToastHostState['position']): void {
  useToastHostState.setState({ position });
}

export function ToastHost() {
  const { isActivated, position: preferredPosition } = useToastHostState();
  // The keyboard would cover a toast at the bottom.
  const position = useIsKeyboardVisible() ? 'top-center' : preferredPosition;
  const dockInset = useDockInset();
  if (!isActivated) return null;

  return (
    <Toaster
      position={position}
      offset={position === 'bottom-center' ? dockInset : undefined}
      animation={{
        enter: FadeIn.duration(DURATIONS_MS.quick),
        exit: FadeOut.duration(DURATIONS_MS.quick),
      }}
      gap={SPACE.sm}
      visibleToasts={2}
      // The iOS overlay is modal to VoiceOver, which could reach nothing else during a toast.
      fullWindowOverlay={false}
    />
  );
}
