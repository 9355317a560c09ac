import { StyleSheet, View } from 'react-native';

import type { Tone } from '@/constants/palette';
import { RADII } from '@/constants/radii';
import { useTheme } from '@/hooks/useTheme';

import { Text } from './ui/Text';
import { useIsLargeText } from './ui/useIsLargeText';

type AvatarProps = {
  name: string;
  /** The person's index in their list, which selects the color. */
  index: number;
  size?: number;
};

const TONES: Tone[] = ['pine', 'frost', 'gold', 'cranberry'];

/** A decorative initial. The adjacent text carries the name, and takes its space when large. */
export function Avatar({ name, index, size = 36 }: AvatarProps) {
  const { fill } = useTheme().tones[TONES[index % TONES.length] ?? 'pine'];
  const [initial = ''] = name;
  const isLargeText = useIsLargeText();
  if (isLargeText) return null;
  return (
    <View aria-hidden style={[styles.circle, { width: size, height: size, backgroundColor: fill }]}>
      <Text variant="subheading" tone="onFill" allowFontScaling={false}>
        {initial.toUpperCase()}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.full },
});
