import { useEffect, useLayoutEffect, useRef, type PropsWithChildren, type ReactNode } from 'react';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import Animated, {
  useAnimatedReaction,
  useAnimatedStyle,
  useSharedValue,
  type SharedValue,
} from 'react-native-reanimated';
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
  // Padding cancels the translation at the left edge, so the row's title stays readable.
  const revealedWidth = useSharedValue(0);
  const paddingStyle = useAnimatedStyle(() => ({ paddingLeft: revealedWidth.get() }));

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
      renderRightActions={(_progress, translation) => (
        <DeleteAction
          translation={translation}
          revealedWidth={revealedWidth}
          isOpen={isOpen}
          onDelete={onDelete}
        />
      )}
    >
      <Animated.View style={paddingStyle}>{children}</Animated.View>
    </Swipeable>
  );
}

interface DeleteActionProps extends Pick<SwipeToDeleteProps, 'isOpen' | 'onDelete'> {
  translation: SharedValue<number>;
  /** Follows `translation`, which `Swipeable` passes only to its actions. */
  revealedWidth: SharedValue<number>;
}

function DeleteAction({
  translation,
  revealedWidth,
  isOpen,
  onDelete,
}: DeleteActionProps): ReactNode {
  const styles = useStyles();
  useAnimatedReaction(
    () => Math.max(0, -translation.get()),
    (width) => revealedWidth.set(width),
  );
  return (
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
