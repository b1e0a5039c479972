import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADII, SPACING } from '../../constants/theme';
import { DiscardDialog } from './Dialog';
import { IconButton } from './IconButton';
import { Row } from './Layout';
import { Overlay } from './Overlay';
import { runAfterModalDismissal } from './runAfterModalDismissal';
import { SheetScrollView } from './SheetScrollView';
import { Text } from './Text';
import { createThemedStyles } from './ThemeContext';
import { ToastHost } from './Toast';

const ENTRY_OFFSET = 160;
const DISMISS_DISTANCE = 90;
const DRAG_THRESHOLD = 8;
const TIMING = { duration: 200 };

/** Slides the sheet in, and returns the gesture that drags it down to dismiss it. */
function useSheetMotion(onDismiss) {
  const offset = useSharedValue(ENTRY_OFFSET);
  const motionStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));

  useEffect(() => {
    offset.set(withTiming(0, TIMING));
  }, [offset]);

  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY(DRAG_THRESHOLD)
    .onUpdate(({ translationY }) => offset.set(Math.max(0, translationY)))
    .onEnd(({ translationY }) => {
      offset.set(withTiming(0, TIMING));
      if (translationY > DISMISS_DISTANCE) onDismiss();
    });

  return { motionStyle, dragGesture };
}

/**
 * A sheet that is open while it is mounted. Its content scrolls and `footer` stays in view. With
 * `hasUnsavedChanges`, dismissing it asks first.
 */
export function BottomSheet({ title, onClose, hasUnsavedChanges = false, footer, children }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [isDiscardDialogOpen, setIsDiscardDialogOpen] = useState(false);
  const dismiss = hasUnsavedChanges ? () => setIsDiscardDialogOpen(true) : onClose;
  const { motionStyle, dragGesture } = useSheetMotion(dismiss);
  const insetStyle = {
    marginTop: insets.top + SPACING.lg,
    paddingBottom: Math.max(insets.bottom, SPACING.lg),
  };

  function discardChanges() {
    setIsDiscardDialogOpen(false);
    runAfterModalDismissal(onClose);
  }

  return (
    <Overlay label={title} onDismiss={dismiss} style={styles.overlay}>
      <Animated.View style={[styles.sheet, insetStyle, motionStyle]}>
        <GestureDetector gesture={dragGesture}>
          <View collapsable={false}>
            <View style={styles.handle} />
            <Row style={styles.header}>
              <Text role="heading" variant="title2" numberOfLines={3} style={styles.title}>
                {title}
              </Text>
              <IconButton
                variant="plain"
                icon="close"
                label={t('actions.close')}
                onPress={dismiss}
              />
            </Row>
          </View>
        </GestureDetector>
        <SheetScrollView contentContainerStyle={styles.content}>{children}</SheetScrollView>
        {footer && <View style={styles.footer}>{footer}</View>}
      </Animated.View>
      <ToastHost />
      {isDiscardDialogOpen && (
        <DiscardDialog onConfirm={discardChanges} onCancel={() => setIsDiscardDialogOpen(false)} />
      )}
    </Overlay>
  );
}

const useStyles = createThemedStyles(({ colors, elevation }) => ({
  overlay: { justifyContent: 'flex-end' },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: colors.surface,
    ...elevation.card,
    borderBottomWidth: 0,
  },
  handle: {
    alignSelf: 'center',
    width: 38,
    height: 5,
    marginTop: SPACING.sm,
    borderRadius: RADII.pill,
    backgroundColor: colors.track,
  },
  header: { paddingLeft: SPACING.xl, paddingRight: SPACING.sm, paddingTop: SPACING.xs },
  title: { flex: 1 },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.xl, paddingVertical: SPACING.sm },
  footer: { gap: SPACING.xs, paddingHorizontal: SPACING.xl, paddingTop: SPACING.sm },
}));
