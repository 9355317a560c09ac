import { View } from 'react-native';

import { RADII } from '@/constants/radii';
import { SPACE } from '@/constants/spacing';
import { createThemedStyles } from '@/hooks/useTheme';

import { Text } from './Text';

type StepListProps = { steps: readonly string[]; label?: string };

export function StepList({ steps, label = 'Steps' }: StepListProps) {
  const styles = useStyles();
  return (
    <View role="list" aria-label={label} style={styles.list}>
      {steps.map((step, index) => (
        <View key={index} accessible role="listitem" style={styles.step}>
          <View style={styles.number}>
            <Text variant="label" tone="pine" isCentered>
              {index + 1}
            </Text>
          </View>
          <Text style={styles.text}>{step}</Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ tones }) => ({
  list: { gap: SPACE.md },
  step: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACE.md },
  number: {
    minWidth: 28,
    padding: SPACE.xs,
    borderRadius: RADII.full,
    backgroundColor: tones.pine.tint,
  },
  text: { flex: 1, minWidth: 0, paddingTop: 3 },
}));
