import { StyleSheet, View } from 'react-native';

import { SPACE } from '@/constants/spacing';

import { FieldFrame, type FieldTexts } from './FieldFrame';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { useInputBoxStyles } from './InputBox';
import { SpringPressable } from './SpringPressable';
import { Text } from './Text';
import { useIsLargeText } from './useIsLargeText';

type PickerBoxProps = FieldTexts & {
  icon: IconName;
  valueText: string | null;
  placeholder: string;
  onPress: () => void;
  onClear?: () => void;
  isDisabled?: boolean;
};

/** A field that opens a picker. Its accessible name is "label, value". */
export function PickerBox({
  icon,
  valueText,
  placeholder,
  onPress,
  onClear,
  isDisabled,
  ...texts
}: PickerBoxProps) {
  const boxStyles = useInputBoxStyles();
  const isLargeText = useIsLargeText();
  const canClear = onClear !== undefined && valueText !== null;

  return (
    <FieldFrame {...texts}>
      <View style={[boxStyles.box, Boolean(texts.error) && boxStyles.invalid]}>
        <SpringPressable
          aria-label={`${texts.label}, ${valueText ?? placeholder}`}
          isDisabled={isDisabled}
          onPress={onPress}
          style={styles.button}
        >
          {!isLargeText && <Icon name={icon} size={18} tone="pine" />}
          <Text tone={valueText === null ? 'muted' : 'default'} style={styles.value}>
            {valueText ?? placeholder}
          </Text>
          {!canClear && <Icon name="chevron-down" size={18} tone="muted" />}
        </SpringPressable>
        {canClear && (
          <IconButton
            icon="x"
            label={`Clear ${texts.label}`}
            variant="plain"
            tone="neutral"
            isDisabled={isDisabled}
            onPress={onClear}
          />
        )}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACE.md, padding: SPACE.md },
  value: { flex: 1, minWidth: 0 },
});
