import {
  useEffect,
  useRef,
  type ComponentProps,
  type ComponentRef,
  type ReactNode,
  type RefObject,
} from 'react';
import { ScrollView, TextInput } from 'react-native';
import { KeyboardEvents } from 'react-native-keyboard-controller';
import { spacing } from '../theme/tokens';

/** Leaves room for the error message below a focused field. */
const FIELD_BOTTOM_MARGIN = spacing.section;

export type ScrollAreaHandle = ComponentRef<typeof ScrollView>;

interface ScrollAreaProps extends Omit<ComponentProps<typeof ScrollView>, 'ref'> {
  ref?: RefObject<ScrollAreaHandle | null>;
}

/**
 * A scroll view that keeps the focused field above the keyboard, and whose controls respond to the
 * first tap while the keyboard is open. It is focusable so that a hardware keyboard can scroll it.
 */
export function ScrollArea({ ref, ...scrollViewProps }: ScrollAreaProps): ReactNode {
  const ownRef = useRef<ScrollAreaHandle>(null);
  const scrollRef = ref ?? ownRef;

  useEffect(() => {
    const subscription = KeyboardEvents.addListener('keyboardDidShow', () => {
      if (scrollRef.current !== null) {
        scrollToFocusedInput(scrollRef.current);
      }
    });
    return () => subscription.remove();
  }, [scrollRef]);

  return (
    <ScrollView
      ref={scrollRef}
      keyboardShouldPersistTaps="handled"
      tabIndex={0}
      {...scrollViewProps}
    />
  );
}

/** `Screen` and `Overlay` have already shrunk the scroll view to the space above the keyboard. */
function scrollToFocusedInput(scrollView: ScrollAreaHandle): void {
  const input = TextInput.State.currentlyFocusedInput();
  const viewport = scrollView.getNativeScrollRef();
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
    scrollView.scrollTo({ y: viewport.scrollTop + distance });
  }
}
