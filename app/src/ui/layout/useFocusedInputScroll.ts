import { useEffect, useEffectEvent, type ComponentRef } from 'react';
import { TextInput, type ScrollView } from 'react-native';
import { KeyboardController, KeyboardEvents } from 'react-native-keyboard-controller';
import { spacing } from '../theme/tokens';

/** Leaves room for the error message below a focused field. */
const FIELD_BOTTOM_MARGIN = spacing.section;

type OptionalScrollView = ComponentRef<typeof ScrollView> | null | undefined;

/**
 * Scrolls the focused input above the keyboard when the keyboard opens. The returned function does
 * the same for a change of the content while the keyboard is open.
 */
export function useFocusedInputScroll(getScrollView: () => OptionalScrollView): () => void {
  const handleKeyboardShow = useEffectEvent(() => scrollToFocusedInput(getScrollView()));

  useEffect(() => {
    const subscription = KeyboardEvents.addListener('keyboardDidShow', () => handleKeyboardShow());
    return () => subscription.remove();
  }, []);

  return () => {
    if (KeyboardController.isVisible()) {
      scrollToFocusedInput(getScrollView());
    }
  };
}

/** `Screen` and `Overlay` have already shrunk the scroll view to the space above the keyboard. */
function scrollToFocusedInput(scrollView: OptionalScrollView): void {
  const input = TextInput.State.currentlyFocusedInput();
  const viewport = scrollView?.getNativeScrollRef();
  if (!input || !viewport?.contains(input)) {
    return;
  }
  const inputFrame = input.getBoundingClientRect();
  const viewportFrame = viewport.getBoundingClientRect();
  const distance = Math.min(
    inputFrame.bottom + FIELD_BOTTOM_MARGIN - viewportFrame.bottom,
    inputFrame.top - viewportFrame.top,
  );
  if (distance > 0) {
    scrollView?.scrollTo({ y: viewport.scrollTop + distance });
  }
}
