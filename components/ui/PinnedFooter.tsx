import type { ReactNode } from 'react';
import { View } from 'react-native';

import { GUTTER, READABLE_COLUMN } from '@/constants/layout';
import { SPACE } from '@/constants/spacing';
import { createThemedStyles } from '@/hooks/useTheme';

import { useBottomInset } from './useDockInset';

type PinnedFooterProps = { children: ReactNode };

export function PinnedFooter({ children }: PinnedFooterProps) {
  const styles = useStyles();
  const paddingBottom = useBottomInset();
  return (
    <View style={[styles.footer, { paddingBottom }]}>
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  footer: { borderTopWidth: 1, borderTopColor: colors.border, backgroundColor: colors.card },
  content: { ...READABLE_COLUMN, gap: SPACE.sm, paddingHorizontal: GUTTER, paddingTop: SPACE.md },
}));
