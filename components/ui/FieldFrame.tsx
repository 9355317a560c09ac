import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '@/constants/spacing';

import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

export type FieldTexts = {
  label: string;
  /** Leaves `label` as the control's accessible name only. */
  isLabelHidden?: boolean;
  hint?: string;
  error?: string;
};

type FieldFrameProps = FieldTexts & {
  counter?: string;
  isOverLimit?: boolean;
  children: ReactNode;
};

/** A label above a control, and its error or hint below. */
export function FieldFrame({
  label,
  isLabelHidden = false,
  hint,
  error,
  counter,
  isOverLimit = false,
  children,
}: FieldFrameProps) {
  useAnnouncement(error);
  return (
    <View style={styles.field}>
      {!isLabelHidden && (
        <View style={styles.labelRow}>
          <Text variant="label" style={styles.label}>
            {label}
          </Text>
          {counter ? (
            <Text variant="caption" tone={isOverLimit ? 'cranberry' : 'muted'}>
              {counter}
            </Text>
          ) : null}
        </View>
      )}
      {children}
      {error ? (
        <Text role="alert" variant="small" tone="cranberry">
          {error}
        </Text>
      ) : null}
      {hint && !error ? (
        <Text variant="small" tone="muted">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACE.sm },
  labelRow: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  label: { flex: 1, minWidth: 0 },
});
