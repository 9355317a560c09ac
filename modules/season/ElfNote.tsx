import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { RADII } from '@/constants/radii';
import { SPACE } from '@/constants/spacing';
import { createThemedStyles } from '@/hooks/useTheme';

type ElfNoteProps = { text: string };

export function ElfNote({ text }: ElfNoteProps) {
  const styles = useStyles();
  return (
    <View style={styles.note}>
      <Text variant="small">{text}</Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ tones }) => ({
  note: { padding: SPACE.md, borderRadius: RADII.control, backgroundColor: tones.gold.tint },
}));
