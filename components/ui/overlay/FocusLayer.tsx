import { useEffect, useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

type FocusLayerProps = { isActive: boolean; children: ReactNode };

/**
 * Blocks keyboard and screen reader access while inactive. On reactivation it returns a
 * keyboard user's focus to the control that they left.
 */
export function FocusLayer({ isActive, children }: FocusLayerProps) {
  const keyboardTargetRef = useRef<{ focus: () => void } | null>(null);

  useEffect(() => {
    if (isActive) keyboardTargetRef.current?.focus();
  }, [isActive]);

  return (
    <View
      // Toggling view flattening would reparent the native screens.
      collapsable={false}
      aria-hidden={!isActive}
      inert={!isActive}
      onKeyDownCapture={(event) => {
        keyboardTargetRef.current = event.target;
      }}
      onPointerDown={() => {
        keyboardTargetRef.current = null;
      }}
      style={[StyleSheet.absoluteFill, styles.layer]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ layer: { pointerEvents: 'box-none' } });
