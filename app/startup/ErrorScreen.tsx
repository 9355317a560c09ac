import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ButtonAction } from '@/components/ui/Button';
import { EmptyPanel } from '@/components/ui/EmptyPanel';
import { ScreenFrame } from '@/components/ui/ScreenFrame';

type ErrorScreenProps = {
  title: string;
  message: string;
  action: ButtonAction;
  children?: ReactNode;
};

export function ErrorScreen({ children, ...panelProps }: ErrorScreenProps) {
  return (
    <ScreenFrame>
      <View style={styles.content}>
        <EmptyPanel scene="puzzled" {...panelProps} />
      </View>
      {children}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, justifyContent: 'center' } });
