import {
  useRef,
  type ComponentProps,
  type ComponentRef,
  type ReactNode,
  type RefObject,
} from 'react';
import { ScrollView } from 'react-native';
import { useFocusedInputScroll } from './useFocusedInputScroll';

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
  useFocusedInputScroll(() => scrollRef.current);

  return (
    <ScrollView
      ref={scrollRef}
      keyboardShouldPersistTaps="handled"
      tabIndex={0}
      {...scrollViewProps}
    />
  );
}
