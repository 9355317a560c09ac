import type { IconName } from '@/components/ui/Icon';
import type { Tone } from '@/constants/palette';
import type { DayStatus } from '@/domain/enums';

/** Each value is also the props of that status's Chip. */
export const STATUS_APPEARANCE: Record<DayStatus, { label: string; tone: Tone; icon?: IconName }> =
  {
    empty: { label: 'Empty', tone: 'neutral' },
    planned: { label: 'Planned', tone: 'frost' },
    set: { label: 'Set', tone: 'gold', icon: 'moon' },
    done: { label: 'Done', tone: 'pine', icon: 'check' },
  };
