import { useEffect, useId, useLayoutEffect, useState } from 'react';
import { Keyboard, Modal, Platform, Pressable, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { useIsScreenCovered } from '../../hooks/useIsScreenCovered';
import { runAfterModalDismissal } from './runAfterModalDismissal';
import { createThemedStyles } from './ThemeContext';

// Holds an id from its overlay's layout cleanup to its passive cleanup. The layout effect of an
// overlay that mounts in the same commit runs between the two.
const unmountingOverlayIds = new Set();

/** Returns true from the mount, or, when this overlay replaces another, once that is dismissed. */
function useIsPresented() {
  const id = useId();
  const [isPresented, setIsPresented] = useState(false);

  useLayoutEffect(() => {
    const present = () => setIsPresented(true);
    // The modal's content mounts after this, so its `autoFocus` field still takes the focus.
    Keyboard.dismiss();
    if (unmountingOverlayIds.size > 0) runAfterModalDismissal(present);
    else present();
    return () => unmountingOverlayIds.add(id);
  }, [id]);

  useEffect(() => () => unmountingOverlayIds.delete(id), [id]);

  return isPresented;
}

/**
 * The modal window and scrim behind dialogs and sheets. Android gives a modal its own window, so it
 * needs its own gesture root and keyboard avoidance. On iOS, dismissing a modal that presents
 * another dismisses only the upper one: close the lower one with `runAfterModalDismissal`.
 */
export function Overlay({ label, onDismiss, style, children }) {
  const styles = useStyles();
  const isPresented = useIsPresented();
  // A tapped notification can push a screen. Android then drops the dialog without telling React,
  // so it is hidden and shown again. On iOS it stays above the new screen until it is closed.
  const isHidden = useIsScreenCovered() && Platform.OS !== 'ios';
  return (
    <Modal
      aria-label={label}
      visible={isPresented && !isHidden}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onDismiss}
    >
      <GestureHandlerRootView style={styles.scrim}>
        <Pressable
          aria-hidden
          accessible={false}
          tabIndex={-1}
          onPress={onDismiss}
          style={StyleSheet.absoluteFill}
        />
        <KeyboardAvoidingView
          behavior="padding"
          onAccessibilityEscape={onDismiss}
          style={[styles.content, style]}
        >
          {children}
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </Modal>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  content: { flex: 1, pointerEvents: 'box-none' },
}));
