import { useDeferredValue } from 'react';
import { View } from 'react-native';

import { Drawing } from '@/components/ui/Drawing';
import { drawMascot, type MascotScene } from '@/printables/mascot';

type MascotProps = { scene: MascotScene; size: number };

/** Drawn after the first paint, which keeps the drawing kit out of the cold start. */
export function Mascot({ scene, size }: MascotProps) {
  const deferredScene = useDeferredValue<MascotScene | null>(scene, null);

  return (
    <View style={{ width: size, height: size }}>
      {deferredScene && <Drawing svg={drawMascot(deferredScene)} />}
    </View>
  );
}
