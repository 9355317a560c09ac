import { View } from 'react-native';

import { RADII } from '@/constants/radii';
import { SPACE } from '@/constants/spacing';
import { createThemedStyles } from '@/hooks/useTheme';

import { Text } from '../ui/Text';

type CountBadgeProps = { count: number };

const MAX_SHOWN_COUNT = 99;

/** Decorative: the label of the button under it carries the count. */
export function CountBadge({ count }: CountBadgeProps) {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.badge}>
      <Text variant="caption" tone="onFill" allowFontScaling={false}>
        {count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : count}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ tones }) => ({
  badge: {
    position: 'absolute',
    top: -SPACE.xs,
    right: -SPACE.xs,
    alignItems: 'center',
    minWidth: SPACE.xl,
    paddingHorizontal: SPACE.xs,
    paddingVertical: 2,
    borderRadius: RADII.full,
    backgroundColor: tones.gold.fill,
    pointerEvents: 'none',
  },
}));
