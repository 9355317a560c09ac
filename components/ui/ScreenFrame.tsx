import type { ReactNode, Ref } from 'react';
import { KeyboardAvoidingView, ScrollView, View, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GUTTER, READABLE_COLUMN } from '@/constants/layout';
import { SPACE } from '@/constants/spacing';
import { createThemedStyles } from '@/hooks/useTheme';

export type ScreenBodyProps = {
  /** Pass false to host a list. The body then has no padding, so the list supplies its own. */
  isScrollable?: boolean;
  scrollRef?: Ref<ScrollView>;
  refreshControl?: ScrollViewProps['refreshControl'];
  children: ReactNode;
};

type ScreenFrameProps = ScreenBodyProps & {
  header?: ReactNode;
  footer?: ReactNode;
  /** Padding below scrollable content. The default clears the home indicator. */
  bottomPadding?: number;
};

/** Safe areas, keyboard avoidance and the readable width. Use it alone for a headerless screen. */
export function ScreenFrame({
  header,
  footer,
  bottomPadding,
  isScrollable = true,
  scrollRef,
  refreshControl,
  children,
}: ScreenFrameProps) {
  const styles = useStyles();
  const { top, right, bottom, left } = useSafeAreaInsets();
  const paddingBottom = bottomPadding ?? bottom + SPACE.xxl;

  return (
    // Android needs the padding too: an edge-to-edge window is not resized for the keyboard.
    <KeyboardAvoidingView
      role="main"
      behavior="padding"
      style={[styles.screen, { paddingTop: top, paddingRight: right, paddingLeft: left }]}
    >
      <View style={READABLE_COLUMN}>{header}</View>
      {isScrollable ? (
        <ScrollView
          ref={scrollRef}
          // Lets a keyboard scroll a body that holds no control.
          tabIndex={0}
          refreshControl={refreshControl}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.scrollContent, { paddingBottom }]}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={styles.fixedContent}>{children}</View>
      )}
      {footer}
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.canvas },
  scrollContent: {
    ...READABLE_COLUMN,
    flexGrow: 1,
    gap: SPACE.lg,
    paddingHorizontal: GUTTER,
    paddingTop: SPACE.xs,
  },
  fixedContent: { ...READABLE_COLUMN, flex: 1 },
}));
