import { StyleSheet, View } from 'react-native';

import { SPACE } from '@/constants/spacing';
import { FIXED_LAYOUT_MAX_FONT_SCALE } from '@/constants/typeScale';

import { Button, type ButtonAction } from './Button';
import { Icon, type IconName } from './Icon';
import { SEVERITY_STYLES, type Severity } from './severity';
import { Text } from './Text';
import { useIsLargeText } from './useIsLargeText';

export type MessageContentProps = {
  message: string;
  title?: string;
  tone?: Severity;
  icon?: IconName;
  action?: ButtonAction;
  /** Limits the font scale of a message that covers the screen instead of scrolling with it. */
  isPinned?: boolean;
};

// The action wraps onto its own line when it would leave the message less than this.
const MIN_MESSAGE_WIDTH = '68%';

/** The inside of a banner or a toast. */
export function MessageContent({
  message,
  title,
  tone = 'info',
  icon,
  action,
  isPinned = false,
}: MessageContentProps) {
  const severityStyle = SEVERITY_STYLES[tone];
  const scaleProps = { maxFontSizeMultiplier: isPinned ? FIXED_LAYOUT_MAX_FONT_SCALE : undefined };
  const isStacked = useIsLargeText() && !isPinned;

  return (
    <View style={styles.row}>
      <View style={[styles.message, !isStacked && styles.iconBesideTexts]}>
        <Icon name={icon ?? severityStyle.icon} tone={severityStyle.tone} />
        <View style={!isStacked && styles.texts}>
          {title ? (
            <Text variant="label" {...scaleProps}>
              {title}
            </Text>
          ) : null}
          <Text variant="small" {...scaleProps}>
            {message}
          </Text>
        </View>
      </View>
      {action && <Button variant="text" isCompact {...scaleProps} {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.xs,
  },
  message: { flexGrow: 1, flexBasis: MIN_MESSAGE_WIDTH, gap: SPACE.sm, paddingVertical: SPACE.sm },
  iconBesideTexts: { flexDirection: 'row' },
  texts: { flex: 1 },
});
