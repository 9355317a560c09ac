import { StyleSheet, View } from 'react-native';

import { SPACE } from '@/constants/spacing';

import { Button, type ButtonAction } from './Button';
import { Icon, type IconName } from './Icon';
import { SEVERITY_STYLES, type Severity } from './severity';
import { Text } from './Text';

export type MessageContentProps = {
  message: string;
  title?: string;
  tone?: Severity;
  icon?: IconName;
  action?: ButtonAction;
};

// The action wraps onto its own line when it would leave the text less than this.
const MIN_TEXT_WIDTH = 150;

/** The inside of a banner or a toast. */
export function MessageContent({
  message,
  title,
  tone = 'info',
  icon,
  action,
}: MessageContentProps) {
  const severityStyle = SEVERITY_STYLES[tone];
  return (
    <View style={styles.row}>
      <Icon name={icon ?? severityStyle.icon} size={18} tone={severityStyle.tone} />
      <View style={styles.body}>
        <View style={styles.texts}>
          {title ? <Text variant="label">{title}</Text> : null}
          <Text variant="small">{message}</Text>
        </View>
        {action && <Button variant="text" isCompact {...action} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.xs,
  },
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
  texts: { flexGrow: 1, flexBasis: MIN_TEXT_WIDTH, paddingVertical: SPACE.sm },
});
