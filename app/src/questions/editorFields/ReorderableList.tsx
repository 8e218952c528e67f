import { useRef, useState, type ReactNode, type RefObject } from 'react';
import { StyleSheet } from 'react-native';
import DraggableFlatList, { type DraggableFlatListProps } from 'react-native-draggable-flatlist';
import type { FlatList } from 'react-native-gesture-handler';
import { useFocusedInputScroll } from '../../ui';

/** Above the scroll view's own threshold, so that a swipe scrolls unless a row is lifted. */
const IDLE_ACTIVATION_DISTANCE = 20;

/** Settles in about 100 ms. The list reports a move only after this animation. */
const DROP_SPRING = { mass: 0.4, stiffness: 1_000, damping: 40, energyThreshold: 0.001 };

export type ReorderableListHandle<TItem> = FlatList<TItem>;

interface ReorderableListProps<TItem> extends DraggableFlatListProps<TItem> {
  listRef?: RefObject<ReorderableListHandle<TItem> | null>;
  onMove(item: TItem, toIndex: number): void;
}

/** A list whose rows can be dragged, and which keeps the focused input above the keyboard. */
export function ReorderableList<TItem>(props: ReorderableListProps<TItem>): ReactNode {
  const ownRef = useRef<ReorderableListHandle<TItem>>(null);
  const { listRef = ownRef, onMove, ...listProps } = props;
  const [isDragging, setIsDragging] = useState(false);
  const scrollToFocusedInput = useFocusedInputScroll(() => listRef.current?.getNativeScrollRef());

  return (
    <DraggableFlatList
      ref={listRef}
      activationDistance={isDragging ? 1 : IDLE_ACTIVATION_DISTANCE}
      animationConfig={DROP_SPRING}
      initialNumToRender={16}
      windowSize={7}
      keyboardShouldPersistTaps="handled"
      containerStyle={styles.fill}
      style={styles.fill}
      onContentSizeChange={scrollToFocusedInput}
      onDragBegin={() => setIsDragging(true)}
      onDragEnd={({ from, to }) => {
        setIsDragging(false);
        const item = props.data[from];
        if (item !== undefined && from !== to) {
          onMove(item, to);
        }
      }}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
