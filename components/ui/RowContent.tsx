import { StyleSheet, View } from 'react-native';

import type { Tone } from '@/constants/palette';
import { SPACE } from '@/constants/spacing';

import type { IconName } from './Icon';
import { IconBadge } from './IconBadge';
import { Text } from './Text';

export type RowContentProps = {
  label: string;
  description?: string;
  value?: string;
  icon?: IconName;
  /** Colors the icon. `cranberry` marks a destructive row and colors the label too. */
  tone?: Tone;
};

/** The icon and texts that SettingsRow, SwitchRow and CheckboxRow have in common. */
export function RowContent({ label, description, value, icon, tone }: RowContentProps) {
  return (
    <>
      {icon && <IconBadge icon={icon} tone={tone} />}
      <View style={styles.texts}>
        <View style={styles.firstLine}>
          <Text tone={tone === 'cranberry' ? tone : 'default'} style={styles.text}>
            {label}
          </Text>
          {value ? (
            <Text tone="muted" style={styles.text}>
              {value}
            </Text>
          ) : null}
        </View>
        {description ? (
          <Text variant="small" tone="muted">
            {description}
          </Text>
        ) : null}
      </View>
    </>
  );
}

export const rowStyles = StyleSheet.create({
  container: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    minHeight: 48,
    paddingVertical: SPACE.md,
  },
  expanded: { flex: 1 },
});

const styles = StyleSheet.create({
  texts: { flex: 1 },
  firstLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACE.md,
  },
  text: { maxWidth: '100%' },
});
