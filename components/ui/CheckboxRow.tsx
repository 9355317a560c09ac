import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RADII } from '@/constants/radii';
import { createThemedStyles } from '@/hooks/useTheme';

import { Icon } from './Icon';
import { RowContent, rowStyles, type RowContentProps } from './RowContent';
import { SpringPressable } from './SpringPressable';

type CheckboxRowProps = Pick<RowContentProps, 'label' | 'description' | 'chips'> & {
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
  isDisabled?: boolean;
  /** A picture or a control on the right, outside the pressable area. */
  trailing?: ReactNode;
};

const BOX_SIZE = 24;

export function CheckboxRow({
  label,
  description,
  chips,
  isChecked,
  onChange,
  isDisabled,
  trailing,
}: CheckboxRowProps) {
  const styles = useStyles();
  const hints = [...(chips ?? []).map((chip) => chip.label), description];
  return (
    <View style={rowStyles.container}>
      <SpringPressable
        role="checkbox"
        aria-label={label}
        aria-checked={isChecked}
        accessibilityHint={hints.filter(Boolean).join(', ')}
        isDisabled={isDisabled}
        onPress={() => onChange(!isChecked)}
        style={[rowStyles.row, rowStyles.expanded]}
      >
        <View style={[styles.box, isChecked && styles.checked]}>
          {isChecked && <Icon name="check" size={16} tone="onFill" />}
        </View>
        <RowContent label={label} description={description} chips={chips} />
      </SpringPressable>
      {trailing && <View>{trailing}</View>}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, tones }) => ({
  box: {
    alignItems: 'center',
    justifyContent: 'center',
    width: BOX_SIZE,
    height: BOX_SIZE,
    borderRadius: RADII.full,
    borderWidth: 2,
    borderColor: colors.controlBorder,
  },
  checked: { borderColor: tones.pine.fill, backgroundColor: tones.pine.fill },
}));
