import { memo, useEffect, useRef } from 'react';
import {
  BackHandler,
  KeyboardAvoidingView,
  Platform,
  Pressable,
  StyleSheet,
  View,
} from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

import { READABLE_COLUMN } from '@/constants/layout';
import { DURATIONS_MS } from '@/constants/motion';
import { createThemedStyles } from '@/hooks/useTheme';

import { useAnnouncement } from '../useAnnouncement';
import { SheetPanel } from './SheetPanel';
import { useSheetStore, type SheetEntry } from './sheetStore';

type SheetDialogProps = { entry: SheetEntry; isActive: boolean };

/** The modal behavior around a sheet: backdrop, focus, keyboard avoidance and close requests. */
export const SheetDialog = memo(function SheetDialog({ entry, isActive }: SheetDialogProps) {
  const { key, isOpen, content } = entry;
  const { title, onClose } = content;
  const styles = useStyles();
  const removeEntry = useSheetStore((state) => state.removeEntry);
  const dialogRef = useRef<View>(null);
  const hasFocusRef = useRef(false);
  // Runs from -1 (closed) to 0 (open).
  const animatedIndex = useSharedValue(-1);
  const backdropStyle = useAnimatedStyle(() => ({ opacity: animatedIndex.get() + 1 }));
  useAnnouncement(title);

  useEffect(() => {
    if (isOpen) return;
    const timeout = setTimeout(() => removeEntry(key), DURATIONS_MS.sheet);
    return () => clearTimeout(timeout);
  }, [isOpen, key, removeEntry]);

  useEffect(() => {
    if (!isActive) hasFocusRef.current = false;
    // An input with autoFocus may have taken the focus already.
    else if (!hasFocusRef.current) dialogRef.current?.focus();
  }, [isActive]);

  useEffect(() => {
    if (!isActive || Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onClose();
      return true;
    });
    return () => subscription.remove();
  }, [isActive, onClose]);

  return (
    <View
      ref={dialogRef}
      // iOS skips a transparent backdrop in hit testing, so this view must exist to block touches.
      collapsable={false}
      role="dialog"
      aria-label={title}
      aria-modal={isActive}
      tabIndex={-1}
      onFocus={() => {
        hasFocusRef.current = true;
      }}
      onAccessibilityEscape={onClose}
      onKeyDownCapture={(event) => {
        if (event.nativeEvent.key === 'Escape') onClose();
      }}
      style={[styles.dialog, !isActive && styles.inactive]}
    >
      <Animated.View aria-hidden style={[StyleSheet.absoluteFill, backdropStyle]}>
        <Pressable tabIndex={-1} onPress={() => onClose()} style={styles.backdrop} />
      </Animated.View>
      <KeyboardAvoidingView behavior="padding" style={styles.passThrough}>
        <View style={[styles.passThrough, READABLE_COLUMN]}>
          <SheetPanel content={content} isOpen={isOpen} animatedIndex={animatedIndex} />
        </View>
      </KeyboardAvoidingView>
    </View>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  dialog: { flex: 1, outlineStyle: 'solid', outlineWidth: 0 },
  inactive: { pointerEvents: 'none' },
  backdrop: { flex: 1, backgroundColor: colors.scrim },
  passThrough: { flex: 1, pointerEvents: 'box-none' },
}));
