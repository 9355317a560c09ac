import type { Tone } from '@/constants/palette';

import type { IconName } from './Icon';

export type Severity = 'info' | 'success' | 'warning' | 'error';

export const SEVERITY_STYLES: Record<Severity, { tone: Tone; icon: IconName }> = {
  info: { tone: 'frost', icon: 'info' },
  success: { tone: 'pine', icon: 'check-circle' },
  warning: { tone: 'gold', icon: 'alert-triangle' },
  error: { tone: 'cranberry', icon: 'alert-circle' },
};
