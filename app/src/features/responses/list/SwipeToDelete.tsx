import { useEffect, useLayoutEffect, useRef, type PropsWithChildren, type ReactNode } from 'react';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { createThemedStyles, Icon, spacing, Text, Touchable } from '../../../ui';

/** Wider than any screen, so that a closed row leaves rightward swipes to the iOS back gesture. */
const DISABLED_DRAG_OFFSET = 10_000;

interface SwipeToDeleteProps extends PropsWithChildren {
  itemId: string;
  isOpen: boolean;
  onOpen(): void;
  onClose(): void;
  onDelete(): void;
}

/** Reveals a Delete button when `children` is swiped to the left. */
export function SwipeToDelete(props: SwipeToDeleteProps): ReactNode {
  const { itemId, isOpen, onOpen, onClose, onDelete, children } = props;
  const styles = useStyles();
  const swipeableRef = useRef<SwipeableMethods>(null);
  const openedItemId = useRef<string>(undefined);

  // The list recycles this component, and the next item must not inherit the open position.
  useLayoutEffect(() => {
    if (openedItemId.current !== undefined && openedItemId.current !== itemId) {
      swipeableRef.current?.reset();
    }
  }, [itemId]);

  useEffect(() => {
    if (!isOpen && openedItemId.current !== undefined) {
      openedItemId.current = undefined;
      swipeableRef.current?.close();
    }
  }, [isOpen]);

  return (
    <Swipeable
      ref={swipeableRef}
      overshootRight={false}
      dragOffsetFromLeft={isOpen ? undefined : DISABLED_DRAG_OFFSET}
      onSwipeableWillOpen={() => {
        openedItemId.current = itemId;
        onOpen();
      }}
      onSwipeableWillClose={onClose}
      childrenContainerStyle={styles.content}
      renderRightActions={() => (
        <Touchable
          label="Delete"
          aria-hidden={!isOpen}
          disabled={!isOpen}
          onPress={onDelete}
          style={styles.action}
        >
          <Icon name="trash-can-outline" color="onError" />
          <Text variant="labelMedium" color="onError">
            Delete
          </Text>
        </Touchable>
      )}
    >
      {children}
    </Swipeable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  content: { backgroundColor: colors.surface },
  action: {
    minWidth: 84,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingHorizontal: spacing.sm,
    backgroundColor: colors.error,
  },
}));
