import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from './Icon';
import { RowContent, rowStyles, type RowContentProps } from './RowContent';
import { SpringPressable } from './SpringPressable';

type SettingsRowProps = RowContentProps & {
  onPress?: () => void;
  isDisabled?: boolean;
  /** A chip or a control on the right, outside the pressable area. */
  trailing?: ReactNode;
};

export function SettingsRow({ onPress, isDisabled, trailing, ...content }: SettingsRowProps) {
  const style = [rowStyles.row, rowStyles.expanded];
  return (
    <View style={rowStyles.container}>
      {onPress ? (
        <SpringPressable
          aria-label={content.value ? `${content.label}, ${content.value}` : content.label}
          accessibilityHint={content.description}
          isDisabled={isDisabled}
          onPress={onPress}
          style={style}
        >
          <RowContent {...content} />
          {!trailing && <Icon name="chevron-right" size={18} tone="muted" />}
        </SpringPressable>
      ) : (
        <View style={style}>
          <RowContent {...content} />
        </View>
      )}
      {trailing && <View>{trailing}</View>}
    </View>
  );
}
