import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { GUTTER, MIN_TOUCH_SIZE } from '@/constants/layout';
import { SPACE } from '@/constants/spacing';
import { FIXED_LAYOUT_MAX_FONT_SCALE } from '@/constants/typeScale';

import { Button, type ButtonAction } from './Button';
import { IconButton } from './IconButton';
import { PinnedFooter } from './PinnedFooter';
import { ScreenFrame, type ScreenBodyProps } from './ScreenFrame';
import { Text } from './Text';

type DetailScreenProps = ScreenBodyProps & {
  title: string;
  /** Replaces the default, which goes back, and hides the button on a stack's first screen. */
  onBack?: () => void;
  action?: ButtonAction;
  /** IconButtons on the right, before `action`. */
  iconActions?: ReactNode;
  /** Stays visible below the body, and above the keyboard. */
  footer?: ReactNode;
};

// Equal sides keep the title centered beside a short action.
const SIDE_MIN_WIDTH = 56;

export function DetailScreen({
  title,
  onBack,
  action,
  iconActions,
  footer,
  ...bodyProps
}: DetailScreenProps) {
  const navigation = useNavigation();

  const header = (
    <View style={styles.header}>
      <View style={styles.side}>
        {(onBack || navigation.canGoBack()) && (
          <IconButton icon="arrow-left" label="Back" onPress={onBack ?? navigation.goBack} />
        )}
      </View>
      <Text
        variant="subheading"
        headingLevel={1}
        isCentered
        numberOfLines={2}
        maxFontSizeMultiplier={FIXED_LAYOUT_MAX_FONT_SCALE}
        style={styles.title}
      >
        {title}
      </Text>
      <View style={[styles.side, styles.actions]}>
        {iconActions}
        {action && (
          <Button variant="text" maxFontSizeMultiplier={FIXED_LAYOUT_MAX_FONT_SCALE} {...action} />
        )}
      </View>
    </View>
  );

  return (
    <ScreenFrame
      header={header}
      footer={footer && <PinnedFooter>{footer}</PinnedFooter>}
      bottomPadding={footer ? SPACE.xxl : undefined}
      {...bodyProps}
    />
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    paddingHorizontal: GUTTER,
    paddingVertical: SPACE.md,
  },
  side: { flexDirection: 'row', minWidth: SIDE_MIN_WIDTH, minHeight: MIN_TOUCH_SIZE },
  actions: { justifyContent: 'flex-end', gap: SPACE.sm },
  title: { flex: 1, minWidth: 0 },
});
