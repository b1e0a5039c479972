import { Platform } from 'react-native';

// A dismissal without animation completes on a later run loop iteration, well within this time.
const IOS_DISMISSAL_DURATION_MS = 100;

/**
 * Calls `callback` once an overlay that is unmounting has left the screen. React Native sends each
 * presentation and dismissal to UIKit once, UIKit can ignore one that overlaps another, and an
 * unmounted `Modal` gets no `onDismiss`. Android's dialogs are independent of each other.
 */
export function runAfterModalDismissal(callback) {
  if (Platform.OS === 'ios') setTimeout(callback, IOS_DISMISSAL_DURATION_MS);
  else callback();
}
