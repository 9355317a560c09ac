import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

export function playHaptic(): void {
  // The call rejects on devices without a haptic engine, where the visual feedback is enough.
  impactAsync(ImpactFeedbackStyle.Light).catch(() => undefined);
}
