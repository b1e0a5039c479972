import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { createContext, useContext, useState } from 'react';
import { View } from 'react-native';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '../../constants/theme';
import { ScreenBackground } from './ScreenBackground';
import { createThemedStyles } from './ThemeContext';

// Leaves room above the keyboard for the focused field's error message.
const KEYBOARD_CLEARANCE = 56;

const ListBottomInsetContext = createContext(0);

/** The tab bar already covers the bottom safe area, so a tab's own inset is 0. */
function useBottomMetrics() {
  const tabBarHeight = useContext(BottomTabBarHeightContext) ?? 0;
  const { bottom } = useSafeAreaInsets();
  return { tabBarHeight, bottomInset: tabBarHeight > 0 ? 0 : bottom };
}

function ScreenFrame({ header, isEdgeToEdge = false, children }) {
  const insetStyle = { paddingTop: useSafeAreaInsets().top };
  return (
    <View style={[useStyles().screen, !isEdgeToEdge && insetStyle]}>
      <ScreenBackground />
      {header}
      {children}
    </View>
  );
}

function Footer({ children, onLayout }) {
  const insetStyle = { paddingBottom: useBottomMetrics().bottomInset + SPACING.md };
  return (
    <View onLayout={onLayout} style={[useStyles().footer, insetStyle]}>
      {children}
    </View>
  );
}

/**
 * A scrolling screen. `header` and `footer` stay in view, the footer and the focused field stay
 * above the keyboard, and children are 12 px apart. Other props go to the scroll view.
 */
export function Screen({ header, footer, isEdgeToEdge, contentStyle, children, ...scrollProps }) {
  const styles = useStyles();
  const { tabBarHeight, bottomInset } = useBottomMetrics();
  const [footerHeight, setFooterHeight] = useState(0);
  const insetStyle = { paddingBottom: (footer ? 0 : bottomInset) + SPACING.xl };
  return (
    <ScreenFrame header={header} isEdgeToEdge={isEdgeToEdge}>
      <KeyboardAwareScrollView
        bottomOffset={(footer ? footerHeight : 0) + KEYBOARD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, insetStyle, contentStyle]}
        {...scrollProps}
      >
        {children}
      </KeyboardAwareScrollView>
      {footer && (
        <KeyboardStickyView offset={{ opened: tabBarHeight + bottomInset }}>
          <Footer onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}>
            {footer}
          </Footer>
        </KeyboardStickyView>
      )}
    </ScreenFrame>
  );
}

/** A screen whose children bring their own list. It shrinks to stay above the keyboard. */
export function ListScreen({ header, footer, children }) {
  const styles = useStyles();
  const { bottomInset } = useBottomMetrics();
  return (
    <ScreenFrame header={header}>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-bottomInset}
        style={styles.fill}
      >
        <ListBottomInsetContext value={footer ? 0 : bottomInset}>
          <View style={styles.fill}>{children}</View>
        </ListBottomInsetContext>
        {footer && <Footer>{footer}</Footer>}
      </KeyboardAvoidingView>
    </ScreenFrame>
  );
}

/** Returns the `contentContainerStyle` of a list in a `ListScreen`: margins and the safe area. */
export function useListContentStyle() {
  return [useStyles().content, { paddingBottom: useContext(ListBottomInsetContext) + SPACING.xl }];
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: colors.background },
  fill: { flex: 1 },
  content: {
    flexGrow: 1,
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.xl,
  },
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.surface,
  },
}));
