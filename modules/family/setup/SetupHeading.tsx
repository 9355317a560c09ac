import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { SPACE } from '@/constants/spacing';
import { FIXED_LAYOUT_MAX_FONT_SCALE } from '@/constants/typeScale';

type SetupHeadingProps = { step: 1 | 2; title: string; subtitle: string };

export function SetupHeading({ step, title, subtitle }: SetupHeadingProps) {
  return (
    <View style={styles.heading}>
      <Text variant="eyebrow" tone="pine">
        Step {step} of 2
      </Text>
      <Text variant="display" headingLevel={1} maxFontSizeMultiplier={FIXED_LAYOUT_MAX_FONT_SCALE}>
        {title}
      </Text>
      <Text variant="small" tone="muted">
        {subtitle}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ heading: { paddingTop: SPACE.md } });
