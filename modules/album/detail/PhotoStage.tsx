import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type LayoutRectangle } from 'react-native';

type PhotoStageProps = { children: (stageSize: LayoutRectangle) => ReactNode };

/** Takes the remaining space, and renders its children once its size is known. */
export function PhotoStage({ children }: PhotoStageProps) {
  const [size, setSize] = useState<LayoutRectangle>();
  return (
    <View onLayout={(event) => setSize(event.nativeEvent.layout)} style={styles.stage}>
      {size && children(size)}
    </View>
  );
}

const styles = StyleSheet.create({ stage: { flex: 1, overflow: 'hidden' } });
