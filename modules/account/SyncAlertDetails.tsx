import { View } from 'react-native';

import { copyText } from '@/components/copyText';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { RADII } from '@/constants/radii';
import { SPACE } from '@/constants/spacing';
import { createThemedStyles } from '@/hooks/useTheme';
import type { SyncAlert } from '@/services/sync/alerts';

type SyncAlertDetailsProps = { alert: SyncAlert; showsTitle?: boolean };

export function SyncAlertDetails({ alert, showsTitle = false }: SyncAlertDetailsProps) {
  const styles = useStyles();
  return (
    <View style={[styles.details, showsTitle && styles.divided]}>
      {showsTitle && (
        <Text variant="bodyStrong" headingLevel={2}>
          {alert.title}
        </Text>
      )}
      <Text tone="muted">{alert.message}</Text>
      {alert.text !== '' && (
        <View style={styles.quotation}>
          <Text selectable>{alert.text}</Text>
          <Button
            label="Copy text"
            icon="copy"
            variant="text"
            isCompact
            onPress={() => void copyText(alert.text, 'Text copied')}
            style={styles.copyButton}
          />
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  details: { gap: SPACE.sm },
  divided: { paddingTop: SPACE.lg, borderTopWidth: 1, borderTopColor: colors.border },
  quotation: {
    paddingHorizontal: SPACE.md,
    paddingTop: SPACE.md,
    borderRadius: RADII.control,
    backgroundColor: colors.inset,
  },
  copyButton: { alignSelf: 'flex-end' },
}));
