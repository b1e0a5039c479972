import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';

/**
 * Holds back the back button and gesture while `hasUnsavedChanges`. Render a `DiscardDialog` with
 * `dialogProps` when they are not null, and call `allowExit` before navigating away after a save.
 */
export function useDiscardGuard(hasUnsavedChanges) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState(null);
  const isExitAllowed = useRef(false);

  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    if (isExitAllowed.current) navigation.dispatch(data.action);
    else setBlockedAction(data.action);
  });

  function discardChanges() {
    setBlockedAction(null);
    navigation.dispatch(blockedAction);
  }

  return {
    dialogProps: blockedAction && {
      onConfirm: discardChanges,
      onCancel: () => setBlockedAction(null),
    },
    allowExit() {
      isExitAllowed.current = true;
    },
  };
}
