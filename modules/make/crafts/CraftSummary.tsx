import { View } from 'react-native';

import { MascotRow } from '@/components/MascotRow';
import { Text } from '@/components/ui/Text';
import { RADII } from '@/constants/radii';
import { SPACE } from '@/constants/spacing';
import type { Craft } from '@/domain/records';
import { formatList } from '@/domain/text';
import { createThemedStyles } from '@/hooks/useTheme';

type CraftSummaryProps = Pick<Craft, 'ageBand' | 'interests'> & {
  childName: string | undefined;
  /** Leaves room for Generate above the dock when the longer form opens by default. */
  isCompact: boolean;
};

const MASCOT_SIZE = 88;
const COMPACT_MASCOT_SIZE = 64;

export function CraftSummary({ childName, ageBand, interests, isCompact }: CraftSummaryProps) {
  const styles = useStyles();
  const subject = interests.length > 0 ? `loves ${formatList(interests)}` : 'surprise theme';

  return (
    <View style={styles.summary}>
      <MascotRow scene="make" size={isCompact ? COMPACT_MASCOT_SIZE : MASCOT_SIZE}>
        <Text variant="heading" headingLevel={2} numberOfLines={3}>
          {childName ? `A craft for ${childName}` : 'Craft time'}
        </Text>
        <Text variant="small" tone="muted">
          Ages {ageBand} · {subject}
        </Text>
      </MascotRow>
    </View>
  );
}

const useStyles = createThemedStyles(({ tones }) => ({
  summary: { padding: SPACE.md, borderRadius: RADII.card, backgroundColor: tones.pine.tint },
}));
