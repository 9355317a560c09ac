import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { SPACE } from '@/constants/spacing';
import { useForegroundColor } from '@/hooks/useTheme';

import { Text } from './Text';

type LoadingStateProps = { label: string };

export function LoadingState({ label }: LoadingStateProps) {
  const color = useForegroundColor('pine');
  return (
    <View accessible role="progressbar" aria-label={label} aria-busy style={styles.container}>
      <ActivityIndicator aria-hidden size="large" color={color} />
      <Text variant="small" tone="muted" isCentered>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'center', gap: SPACE.md, padding: SPACE.xxl },
});
