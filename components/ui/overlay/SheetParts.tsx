import {
  BottomSheetFooter,
  type BottomSheetBackgroundProps,
  type BottomSheetFooterProps,
} from '@gorhom/bottom-sheet';
import { createContext, use } from 'react';
import { View } from 'react-native';

import { GUTTER } from '@/constants/layout';
import { RADII } from '@/constants/radii';
import { SPACE } from '@/constants/spacing';
import { FIXED_LAYOUT_MAX_FONT_SCALE } from '@/constants/typeScale';
import { createThemedStyles } from '@/hooks/useTheme';

import { Button } from '../Button';
import { ButtonRow } from '../ButtonRow';
import { PinnedFooter } from '../PinnedFooter';
import { Text } from '../Text';
import type { SheetContent } from './sheetStore';

type SheetContextValue = SheetContent & { onFooterHeightChange: (height: number) => void };

/** BottomSheet takes these parts as component types, so their data cannot be passed as props. */
export const SheetContentContext = createContext<SheetContextValue | null>(null);

function useSheetContent(): SheetContextValue {
  const content = use(SheetContentContext);
  if (!content) throw new Error('Sheet parts must be rendered inside SheetPanel.');
  return content;
}

export function SheetBackground({ style }: BottomSheetBackgroundProps) {
  const styles = useStyles();
  return <View style={[style, styles.background]} />;
}

export function SheetHeader() {
  const styles = useStyles();
  const { title, subtitle } = useSheetContent();
  return (
    <View style={styles.header}>
      <View style={styles.handle} />
      <Text variant="heading" headingLevel={1} maxFontSizeMultiplier={FIXED_LAYOUT_MAX_FONT_SCALE}>
        {title}
      </Text>
      {subtitle ? (
        <Text variant="small" tone="muted" maxFontSizeMultiplier={FIXED_LAYOUT_MAX_FONT_SCALE}>
          {subtitle}
        </Text>
      ) : null}
    </View>
  );
}

export function SheetFooter({ animatedFooterPosition }: BottomSheetFooterProps) {
  const { action, cancelLabel = 'Cancel', onClose, onFooterHeightChange } = useSheetContent();
  return (
    <BottomSheetFooter animatedFooterPosition={animatedFooterPosition}>
      <View onLayout={(event) => onFooterHeightChange(event.nativeEvent.layout.height)}>
        <PinnedFooter>
          <ButtonRow>
            <Button label={cancelLabel} variant="secondary" onPress={onClose} />
            {action && <Button {...action} />}
          </ButtonRow>
        </PinnedFooter>
      </View>
    </BottomSheetFooter>
  );
}

const useStyles = createThemedStyles(({ colors, tones }) => ({
  background: {
    pointerEvents: 'none',
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: colors.card,
  },
  header: { paddingHorizontal: GUTTER, paddingTop: SPACE.sm, paddingBottom: SPACE.md },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginBottom: SPACE.md,
    borderRadius: RADII.full,
    backgroundColor: tones.neutral.border,
  },
}));
