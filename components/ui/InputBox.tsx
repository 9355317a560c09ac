import { useState, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import { CONTROL_HEIGHT } from '@/constants/layout';
import { RADII } from '@/constants/radii';
import { SPACE } from '@/constants/spacing';
import { TYPE_SCALE } from '@/constants/typeScale';
import { createThemedStyles, useTheme } from '@/hooks/useTheme';

import { Icon, type IconName } from './Icon';

export type InputBoxProps = Omit<TextInputProps, 'style'> & {
  icon?: IconName;
  /** A control inside the box, on the right. */
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
};

/** The themed text input without a label. TextBox, SearchBar and TextListField build on it. */
export function InputBox({ icon, trailing, onFocus, onBlur, ...inputProps }: InputBoxProps) {
  const styles = useInputBoxStyles();
  const { colors, tones } = useTheme();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View
      style={[
        styles.box,
        isFocused && styles.focused,
        inputProps['aria-invalid'] && styles.invalid,
      ]}
    >
      {icon && (
        <View style={styles.icon}>
          <Icon name={icon} size={18} tone="muted" />
        </View>
      )}
      <TextInput
        placeholderTextColor={colors.muted}
        cursorColor={tones.pine.text}
        // A multiline input grows instead, so that the screen scrolls to follow the caret.
        scrollEnabled={!inputProps.multiline}
        {...inputProps}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, inputProps.multiline && styles.multiline]}
      />
      {trailing}
    </View>
  );
}

export const useInputBoxStyles = createThemedStyles(({ colors, tones }) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: CONTROL_HEIGHT,
    paddingHorizontal: 2,
    borderRadius: RADII.control,
    borderWidth: 1,
    borderColor: tones.neutral.border,
    backgroundColor: colors.card,
  },
  focused: { borderColor: tones.pine.text },
  invalid: { borderColor: tones.cranberry.text },
  icon: { paddingLeft: SPACE.md },
  // No lineHeight: it misaligns single-line text on iOS.
  input: {
    flex: 1,
    alignSelf: 'stretch',
    minWidth: 0,
    padding: SPACE.md,
    fontFamily: TYPE_SCALE.body.fontFamily,
    fontSize: TYPE_SCALE.body.fontSize,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 72, textAlignVertical: 'top', fieldSizing: 'content' },
}));
