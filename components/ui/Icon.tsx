import Feather from '@expo/vector-icons/Feather';

import { useForegroundColor, type ForegroundTone } from '@/hooks/useTheme';

export type IconName = keyof typeof Feather.glyphMap;

type IconProps = { name: IconName; size?: number; tone?: ForegroundTone };

/** Always decorative: the enclosing control or the adjacent text carries the accessible name. */
export function Icon({ name, size = 20, tone = 'default' }: IconProps) {
  const color = useForegroundColor(tone);
  return <Feather aria-hidden name={name} size={size} color={color} />;
}
