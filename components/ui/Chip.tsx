import { StyleSheet, View } from 'react-native';

import type { Tone } from '@/constants/palette';
import { RADII } from '@/constants/radii';
import { SPACE } from '@/constants/spacing';
import { useTheme } from '@/hooks/useTheme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export type ChipProps = { label: string; tone?: Tone; icon?: IconName };

export function Chip({ label, tone = 'neutral', icon }: ChipProps) {
  const { tint, border } = useTheme().tones[tone];
  return (
    <View style={[styles.chip, { backgroundColor: tint, borderColor: border }]}>
      {icon && <Icon name={icon} size={12} tone={tone} />}
      <Text variant="caption" tone={tone} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: SPACE.xs,
    maxWidth: '100%',
    paddingHorizontal: SPACE.sm,
    paddingVertical: 3,
    borderRadius: RADII.sm,
    borderWidth: 1,
  },
  label: { flexShrink: 1, minWidth: 0 },
});
