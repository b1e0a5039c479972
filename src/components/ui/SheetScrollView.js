import { useEffect, useRef } from 'react';
import { Keyboard, ScrollView, TextInput } from 'react-native';

// Leaves room below the focused field for its error message.
const FIELD_CLEARANCE = 32;

/** The keyboard shrinks a sheet, and iOS does not then scroll to the focused field by itself. */
export function SheetScrollView(props) {
  const scrollRef = useRef(null);
  const contentRef = useRef(null);
  const viewportHeight = useRef(0);

  function scrollToFocusedInput() {
    const input = Keyboard.isVisible() && TextInput.State.currentlyFocusedInput();
    if (!input) return;
    // The callback is not called for an input that belongs to another modal.
    input.measureLayout(contentRef.current, (_x, y, _width, height) => {
      const overflow = y + height + FIELD_CLEARANCE - viewportHeight.current;
      if (overflow > 0) scrollRef.current.scrollTo({ y: Math.min(overflow, y) });
    });
  }

  function handleLayout({ nativeEvent }) {
    viewportHeight.current = nativeEvent.layout.height;
    scrollToFocusedInput();
  }

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', scrollToFocusedInput);
    return () => subscription.remove();
  }, []);

  return (
    <ScrollView
      ref={scrollRef}
      innerViewRef={contentRef}
      keyboardShouldPersistTaps="handled"
      onLayout={handleLayout}
      {...props}
    />
  );
}
