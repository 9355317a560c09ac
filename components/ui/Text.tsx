import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';

import { TYPE_SCALE, type TextVariant } from '@/constants/typeScale';
import { useForegroundColor, type ForegroundTone } from '@/hooks/useTheme';

type TextProps = NativeTextProps & {
  variant?: TextVariant;
  tone?: ForegroundTone;
  isCentered?: boolean;
  /** Exposes the text as a heading to screen readers. */
  headingLevel?: 1 | 2 | 3;
};

export function Text({
  variant = 'body',
  tone = 'default',
  isCentered = false,
  headingLevel,
  style,
  ...textProps
}: TextProps) {
  const color = useForegroundColor(tone);
  return (
    <NativeText
      role={headingLevel && 'heading'}
      aria-level={headingLevel}
      {...textProps}
      style={[styles[variant], isCentered && styles.centered, { color }, style]}
    />
  );
}

const styles = StyleSheet.create({ ...TYPE_SCALE, centered: { textAlign: 'center' } });
