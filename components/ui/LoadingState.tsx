import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { SPACE } from '@/constants/spacing';
import { useForegroundColor } from '@/hooks/useTheme';

import { Text } from './Text';

type LoadingStateProps = { label: string; picture?: ReactNode };

export function LoadingState({ label, picture }: LoadingStateProps) {
  const color = useForegroundColor('pine');
  return (
    <View accessible role="progressbar" aria-label={label} aria-busy style={styles.container}>
      {picture}
      <ActivityIndicator aria-hidden size={picture ? 'small' : 'large'} color={color} />
      <Text variant="small" tone="muted" isCentered>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.md,
    padding: SPACE.xxl,
  },
});
