import { toast } from 'sonner-native';

import { runAfterPaint } from '@/services/scheduling';

import { ToastCard } from './overlay/ToastCard';
import { activateToastHost } from './overlay/ToastHost';
import type { Severity } from './severity';

type ToastOptions = {
  message: string;
  tone?: Severity;
  action?: { label: string; onPress: () => void };
};

const DURATION_MS = 4000;
const DURATION_WITH_ACTION_MS = 8000;

/** A repeated `message` replaces its toast instead of stacking another. */
export function showToast({ message, tone, action }: ToastOptions): void {
  const dismissingAction = action && {
    label: action.label,
    onPress() {
      toast.dismiss(message);
      action.onPress();
    },
  };

  function presentToast() {
    activateToastHost();
    toast.custom(<ToastCard message={message} tone={tone} action={dismissingAction} />, {
      id: message,
      duration: action ? DURATION_WITH_ACTION_MS : DURATION_MS,
    });
  }

  runAfterPaint(presentToast);
}
