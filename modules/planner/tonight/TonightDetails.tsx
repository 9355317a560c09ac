import { View } from 'react-native';

import { ChipRow } from '@/components/ui/ChipRow';
import { StepList } from '@/components/ui/StepList';
import { Text } from '@/components/ui/Text';
import { RADII } from '@/constants/radii';
import { SPACE } from '@/constants/spacing';
import type { DayPlan } from '@/domain/records';
import { createThemedStyles } from '@/hooks/useTheme';

import { PropChip } from './PropChip';

type TonightDetailsProps = { plan: DayPlan };

/** The steps and props until the elf is hidden, and the note throughout. */
export function TonightDetails({
  plan: { id, status, steps, props, elfNote },
}: TonightDetailsProps) {
  const styles = useStyles();
  const needsSetup = status === 'planned';

  return (
    <>
      {needsSetup && steps.length > 0 && <StepList steps={steps} />}
      {needsSetup && props.length > 0 && (
        <ChipRow role="group" aria-label="Props" style={styles.props}>
          {props.map((prop) => (
            <PropChip key={prop.name} planId={id} {...prop} />
          ))}
        </ChipRow>
      )}
      {elfNote ? (
        <View style={styles.note}>
          <Text variant="eyebrow" tone="gold">
            Elf note
          </Text>
          <Text variant="small">{elfNote}</Text>
        </View>
      ) : null}
    </>
  );
}

const useStyles = createThemedStyles(({ tones }) => ({
  props: { rowGap: 0 },
  note: {
    gap: 2,
    padding: SPACE.md,
    borderRadius: RADII.control,
    backgroundColor: tones.gold.tint,
  },
}));
