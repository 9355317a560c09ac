import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';

import { CONTROL_HEIGHT, MIN_TOUCH_SIZE } from '@/constants/layout';
import { RADII } from '@/constants/radii';
import { SPACE } from '@/constants/spacing';
import { createThemedStyles, useForegroundColor, type ForegroundTone } from '@/hooks/useTheme';

import { Icon, type IconName } from './Icon';
import { SpringPressable } from './SpringPressable';
import { Text } from './Text';
import { useIsLargeText } from './useIsLargeText';

const LABEL_TONES = {
  primary: 'onFill',
  secondary: 'default',
  tinted: 'pine',
  danger: 'cranberry',
  text: 'pine',
} satisfies Record<string, ForegroundTone>;

/** Describes a button that another primitive renders, such as a sheet's main button. */
export type ButtonAction = {
  label: string;
  onPress: () => void;
  variant?: keyof typeof LABEL_TONES;
  icon?: IconName;
  isLoading?: boolean;
  isDisabled?: boolean;
  /** Distinguishes buttons that repeat a label. It should contain `label`. */
  'aria-label'?: string;
};

type ButtonProps = ButtonAction & {
  isCompact?: boolean;
  maxFontSizeMultiplier?: number;
  style?: StyleProp<ViewStyle>;
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isLoading = false,
  isDisabled = false,
  isCompact = false,
  'aria-label': accessibleName,
  maxFontSizeMultiplier,
  style,
}: ButtonProps) {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const tone = LABEL_TONES[variant];
  const color = useForegroundColor(tone);

  return (
    <SpringPressable
      aria-label={accessibleName ?? label}
      aria-busy={isLoading}
      isDisabled={isDisabled || isLoading}
      onPress={onPress}
      style={[styles.button, isCompact && styles.compact, styles[variant], style]}
    >
      {isLoading && <ActivityIndicator aria-hidden color={color} />}
      {icon && !isLoading && !isLargeText && (
        <Icon name={icon} size={isCompact ? 16 : 18} tone={tone} />
      )}
      <Text
        variant={isCompact ? 'label' : 'bodyStrong'}
        tone={tone}
        isCentered
        maxFontSizeMultiplier={maxFontSizeMultiplier}
        style={styles.label}
      >
        {label}
      </Text>
    </SpringPressable>
  );
}

const useStyles = createThemedStyles(({ tones }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    minHeight: CONTROL_HEIGHT,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
    borderRadius: RADII.control,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  compact: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: SPACE.md },
  label: { flexShrink: 1, minWidth: 0 },
  primary: { backgroundColor: tones.pine.fill },
  secondary: { backgroundColor: tones.neutral.tint, borderColor: tones.neutral.border },
  tinted: { backgroundColor: tones.pine.tint, borderColor: tones.pine.border },
  danger: { backgroundColor: tones.cranberry.tint, borderColor: tones.cranberry.border },
  text: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: SPACE.sm },
}));
