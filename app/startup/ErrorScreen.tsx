import { StyleSheet, View } from 'react-native';

import type { ButtonAction } from '@/components/ui/Button';
import { EmptyPanel } from '@/components/ui/EmptyPanel';
import { ScreenFrame } from '@/components/ui/ScreenFrame';
import { drawMascot } from '@/printables/mascot';

type ErrorScreenProps = { title: string; message: string; action: ButtonAction };

export function ErrorScreen(props: ErrorScreenProps) {
  return (
    <ScreenFrame>
      <View style={styles.content}>
        <EmptyPanel drawing={drawMascot('puzzled')} {...props} />
      </View>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, justifyContent: 'center' } });
