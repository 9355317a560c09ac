import { type DimensionValue, View } from 'react-native';

import { Drawing } from '@/components/ui/Drawing';
import { RADII } from '@/constants/radii';
import { SPACE } from '@/constants/spacing';
import { createThemedStyles } from '@/hooks/useTheme';

type PaperSheetProps = { svg: string; label: string; width?: DimensionValue };

/** Shows line art on white paper, in both color schemes. */
export function PaperSheet({ svg, label, width = '100%' }: PaperSheetProps) {
  const styles = useStyles();
  return (
    <View style={[styles.paper, { width }]}>
      <Drawing svg={svg} label={label} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  paper: {
    padding: SPACE.md,
    borderRadius: RADII.md,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.paper,
    boxShadow: shadows.card,
  },
}));
