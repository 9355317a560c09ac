import { StyleSheet, View } from 'react-native';

import type { Tone } from '@/constants/palette';
import { RADII } from '@/constants/radii';
import { useTheme } from '@/hooks/useTheme';

import { Icon, type IconName } from './Icon';

type IconBadgeProps = { icon: IconName; tone?: Tone; size?: number };

export function IconBadge({ icon, tone = 'pine', size = 36 }: IconBadgeProps) {
  const { tones } = useTheme();
  return (
    <View style={[styles.badge, { width: size, height: size, backgroundColor: tones[tone].tint }]}>
      <Icon name={icon} size={size / 2} tone={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.md },
});
