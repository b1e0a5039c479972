import { useRef, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from '../../components/ui';
import { ScreenBackground } from '../../components/ui/ScreenBackground';
import { SPACING } from '../../constants/theme';

/** How far the inline hero scrolls under the top edge before its figure would be cut off. */
const PIN_OFFSET = 24;

/** Tracks whether the inline hero has scrolled away, by the user or to clear the keyboard. */
export function usePinnedHero() {
  const heroTop = useRef(Infinity);
  const [isPinned, setIsPinned] = useState(false);
  return {
    isPinned,
    handleHeroLayout({ nativeEvent }) {
      heroTop.current = nativeEvent.layout.y;
    },
    handleScroll({ nativeEvent }) {
      setIsPinned(nativeEvent.contentOffset.y > heroTop.current + PIN_OFFSET);
    },
  };
}

/** Keeps its height while hidden, so that pinning never moves the content. */
export function InlineHero({ isHidden, onLayout, children }) {
  const styles = useStyles();
  return (
    <View aria-hidden={isHidden} onLayout={onLayout} style={isHidden && styles.hidden}>
      {children}
    </View>
  );
}

export function PinnedHero({ children }) {
  const insetStyle = { paddingTop: useSafeAreaInsets().top + SPACING.sm };
  return (
    <View testID="pinned-hero" style={[useStyles().pinned, insetStyle]}>
      <ScreenBackground />
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  hidden: { opacity: 0 },
  pinned: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    zIndex: 1,
    overflow: 'hidden',
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.sm,
    backgroundColor: colors.background,
  },
}));
