import { StyleSheet, View } from 'react-native';

import { RADII } from '@/constants/radii';
import { useTheme } from '@/hooks/useTheme';

import { MessageContent, type MessageContentProps } from './MessageContent';
import { SEVERITY_STYLES } from './severity';
import { useAnnouncement } from './useAnnouncement';

export function Banner({ tone = 'info', ...content }: MessageContentProps) {
  const { tint, border } = useTheme().tones[SEVERITY_STYLES[tone].tone];
  const isError = tone === 'error';
  useAnnouncement(isError ? content.message : undefined);

  return (
    <View
      role={isError ? 'alert' : undefined}
      style={[styles.banner, { backgroundColor: tint, borderColor: border }]}
    >
      <MessageContent tone={tone} {...content} />
    </View>
  );
}

const styles = StyleSheet.create({ banner: { borderRadius: RADII.control, borderWidth: 1 } });
