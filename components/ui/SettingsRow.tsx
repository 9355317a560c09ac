import { View } from 'react-native';

import { Icon } from './Icon';
import { RowContent, rowStyles, type RowContentProps } from './RowContent';
import { SpringPressable } from './SpringPressable';

type SettingsRowProps = RowContentProps & {
  onPress?: () => void;
  isDisabled?: boolean;
};

export function SettingsRow({ onPress, isDisabled, ...content }: SettingsRowProps) {
  if (!onPress)
    return (
      <View style={rowStyles.row}>
        <RowContent {...content} />
      </View>
    );

  return (
    <SpringPressable
      aria-label={content.value ? `${content.label}, ${content.value}` : content.label}
      accessibilityHint={content.description}
      isDisabled={isDisabled}
      onPress={onPress}
      style={rowStyles.row}
    >
      <RowContent {...content} />
      <Icon name="chevron-right" size={18} tone="muted" />
    </SpringPressable>
  );
}
