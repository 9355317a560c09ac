import { StyleSheet, View } from 'react-native';

import { SPACE } from '@/constants/spacing';

import { Button, type ButtonAction } from './Button';
import { Text } from './Text';

type SectionHeadingProps = {
  title: string;
  /** A short text on the right, such as a count. */
  detail?: string;
  action?: ButtonAction;
};

export function SectionHeading({ title, detail, action }: SectionHeadingProps) {
  return (
    <View style={styles.row}>
      <Text variant="eyebrow" tone="muted" headingLevel={2} style={styles.title}>
        {title}
      </Text>
      {detail ? (
        <Text variant="caption" tone="muted">
          {detail}
        </Text>
      ) : null}
      {action && <Button variant="text" isCompact {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACE.sm },
  title: { flexGrow: 1, flexShrink: 1, minWidth: 0 },
  // Offsets the button's padding, so that its label ends at the row's edge.
  action: { marginRight: -SPACE.sm },
});
