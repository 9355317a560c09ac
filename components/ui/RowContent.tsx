import { StyleSheet, View } from 'react-native';

import type { Tone } from '@/constants/palette';
import { SPACE } from '@/constants/spacing';

import { Chip, type ChipProps } from './Chip';
import type { IconName } from './Icon';
import { IconBadge } from './IconBadge';
import { Text } from './Text';
import { useIsLargeText } from './useIsLargeText';

export type RowContentProps = {
  label: string;
  description?: string;
  value?: string;
  /** Shown after the label, or under it when they do not fit. */
  chips?: ChipProps[];
  icon?: IconName;
  /** Colors the icon. `cranberry` marks a destructive row and colors the label too. */
  tone?: Tone;
};

/** The icon and texts that SettingsRow, SwitchRow and CheckboxRow have in common. */
export function RowContent({ label, description, value, chips, icon, tone }: RowContentProps) {
  const isLargeText = useIsLargeText();

  return (
    <>
      {icon && !isLargeText && <IconBadge icon={icon} tone={tone} />}
      <View style={styles.texts}>
        <View style={styles.firstLine}>
          <Text tone={tone === 'cranberry' ? tone : 'default'} style={[styles.text, styles.label]}>
            {label}
          </Text>
          {value ? (
            <Text tone="muted" style={styles.text}>
              {value}
            </Text>
          ) : null}
          {chips?.map((chip) => (
            <Chip key={chip.label} {...chip} />
          ))}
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
    columnGap: SPACE.sm,
  },
  text: { maxWidth: '100%' },
  label: { flexGrow: 1 },
});
