import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { GUTTER } from '@/constants/layout';
import { SPACE } from '@/constants/spacing';
import { FIXED_LAYOUT_MAX_FONT_SCALE } from '@/constants/typeScale';

import { ScreenFrame, type ScreenBodyProps } from './ScreenFrame';
import { Text } from './Text';
import { useDockInset } from './useDockInset';

type TabScreenProps = ScreenBodyProps & {
  eyebrow: string;
  title: string;
  subtitle?: string;
  /** IconButtons on the right of the title. */
  actions?: ReactNode;
};

const HEADER_TEXT_PROPS = { numberOfLines: 1, maxFontSizeMultiplier: FIXED_LAYOUT_MAX_FONT_SCALE };

export function TabScreen({ eyebrow, title, subtitle, actions, ...bodyProps }: TabScreenProps) {
  const dockInset = useDockInset();

  const header = (
    <View style={styles.header}>
      <View style={styles.titleRow}>
        <View style={styles.titles}>
          <Text variant="eyebrow" tone="pine" {...HEADER_TEXT_PROPS}>
            {eyebrow}
          </Text>
          <Text variant="display" headingLevel={1} adjustsFontSizeToFit {...HEADER_TEXT_PROPS}>
            {title}
          </Text>
        </View>
        {actions}
      </View>
      {subtitle ? (
        <Text variant="small" tone="muted" {...HEADER_TEXT_PROPS} numberOfLines={2}>
          {subtitle}
        </Text>
      ) : null}
    </View>
  );

  return <ScreenFrame header={header} bottomPadding={dockInset} {...bodyProps} />;
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: GUTTER, paddingTop: SPACE.lg, paddingBottom: SPACE.md },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  titles: { flex: 1 },
});
