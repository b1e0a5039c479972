import { createContext, useContext, useEffect, useId, useMemo, useState } from 'react';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MIN_TOUCH_SIZE, RADII, SPACING } from '../../constants/theme';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { Text } from './Text';
import { createThemedStyles } from './ThemeContext';
import { Touchable } from './Touchable';

const DURATION_MS = 4000;
const ACTION_DURATION_MS = 8000;
const BOTTOM_CLEARANCE = 84;

const ShowToastContext = createContext(null);
const ToastStateContext = createContext(null);

export function ToastProvider({ children }) {
  const [toast, setToast] = useState(null);
  const [hostIds, setHostIds] = useState([]);
  const state = useMemo(() => ({ toast, hostIds, setHostIds }), [toast, hostIds]);
  useAnnouncement(toast?.message);

  useEffect(() => {
    if (!toast) return undefined;
    const durationMs = toast.onAction ? ACTION_DURATION_MS : DURATION_MS;
    const timeoutId = setTimeout(() => setToast(null), durationMs);
    return () => clearTimeout(timeoutId);
  }, [toast]);

  return (
    <ShowToastContext value={setToast}>
      <ToastStateContext value={state}>
        {children}
        <ToastHost />
      </ToastStateContext>
    </ShowToastContext>
  );
}

/** @returns {(toast: {message: string, actionLabel?: string, onAction?: () => void}) => void} */
export function useToast() {
  return useContext(ShowToastContext);
}

/** A modal covers the root host, so it mounts its own. The last host mounted shows the toast. */
export function ToastHost() {
  const styles = useStyles();
  const hostId = useId();
  const showToast = useToast();
  const { toast, hostIds, setHostIds } = useContext(ToastStateContext);
  const positionStyle = { bottom: useSafeAreaInsets().bottom + BOTTOM_CLEARANCE };

  useEffect(() => {
    setHostIds((ids) => [...ids, hostId]);
    return () => setHostIds((ids) => ids.filter((id) => id !== hostId));
  }, [hostId, setHostIds]);

  function handleAction() {
    showToast(null);
    toast.onAction();
  }

  if (!toast || hostIds.at(-1) !== hostId) return null;
  return (
    <KeyboardStickyView style={[styles.host, positionStyle]}>
      <View role="status" style={styles.toast}>
        <Text variant="control" color="inverseForeground" style={styles.message}>
          {toast.message}
        </Text>
        {toast.onAction && (
          <Touchable onPress={handleAction} style={styles.action}>
            <Text variant="control" weight="bold" color="inverseAccent">
              {toast.actionLabel}
            </Text>
          </Touchable>
        )}
      </View>
    </KeyboardStickyView>
  );
}

const useStyles = createThemedStyles(({ colors, elevation }) => ({
  host: { position: 'absolute', left: SPACING.lg, right: SPACING.lg, pointerEvents: 'box-none' },
  toast: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.button,
    backgroundColor: colors.inverseSurface,
    pointerEvents: 'box-none',
    ...elevation.hero,
  },
  message: { flex: 1, paddingVertical: SPACING.md, pointerEvents: 'none' },
  action: { minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
}));
