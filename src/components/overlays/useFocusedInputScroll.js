import { useEffect, useRef } from 'react';
import { TextInput } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

// The panel has its new height by then. A sheet ignores scrolling while it animates.
const RESIZE_DURATION_MS = 500;
// Room for the input's underline and error message.
const INPUT_MARGIN = 32;

/**
 * A panel shrinks to fit above the keyboard, which can hide the focused input. This scrolls to it.
 * Spread `scrollProps` on the panel's scroll view, and give `contentRef` to its only child.
 */
export function useFocusedInputScroll() {
  const keyboardHeight = useKeyboardState((state) => state.height);
  const scrollRef = useRef(null);
  const contentRef = useRef(null);
  const viewportHeightRef = useRef(0);

  useEffect(() => {
    if (keyboardHeight === 0) return undefined;

    function scrollToInput(x, y, width, height) {
      const offset = y + height + INPUT_MARGIN - viewportHeightRef.current;
      if (offset > 0) scrollRef.current.scrollTo({ y: offset });
    }

    const timer = setTimeout(() => {
      TextInput.State.currentlyFocusedInput()?.measureLayout(contentRef.current, scrollToInput);
    }, RESIZE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [keyboardHeight]);

  function handleLayout({ nativeEvent }) {
    viewportHeightRef.current = nativeEvent.layout.height;
  }

  return { scrollProps: { ref: scrollRef, onLayout: handleLayout }, contentRef };
}
