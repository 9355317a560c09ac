import { View } from 'react-native';

import { GUTTER, READABLE_COLUMN } from '@/constants/layout';
import { RADII } from '@/constants/radii';
import { createThemedStyles } from '@/hooks/useTheme';

import { MessageContent, type MessageContentProps } from '../MessageContent';
import { useAnnouncement } from '../useAnnouncement';

export function ToastCard(content: MessageContentProps) {
  const styles = useStyles();
  useAnnouncement(content.message);
  return (
    <View style={styles.column}>
      <View role="status" style={styles.card}>
        <MessageContent isPinned {...content} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, tones, shadows }) => ({
  column: { ...READABLE_COLUMN, paddingHorizontal: GUTTER },
  card: {
    borderRadius: RADII.control,
    borderWidth: 1,
    borderColor: tones.neutral.border,
    backgroundColor: colors.inset,
    boxShadow: shadows.floating,
  },
}));
