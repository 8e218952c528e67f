import { useRef, type ReactNode, type RefObject } from 'react';
import { StyleSheet } from 'react-native';
import DraggableFlatList, { type DraggableFlatListProps } from 'react-native-draggable-flatlist';
import type { FlatList } from 'react-native-gesture-handler';
import { useFocusedInputScroll } from '../../ui';

/** Below the threshold of a native scroll view, which would otherwise cancel a drag. */
const DRAG_ACTIVATION_DISTANCE = 6;

/** Settles in about 100 ms. The list reports a move only after this animation. */
const DROP_SPRING = { mass: 0.4, stiffness: 1_000, damping: 40, energyThreshold: 0.001 };

export type ReorderableListHandle<TItem> = FlatList<TItem>;

interface ReorderableListProps<TItem> extends DraggableFlatListProps<TItem> {
  listRef?: RefObject<ReorderableListHandle<TItem> | null>;
  /** A touch that starts within this distance of the left edge drags. Any other one scrolls. */
  handleColumnWidth: number;
  onMove(item: TItem, toIndex: number): void;
}

/** A list whose rows can be dragged, and which keeps the focused input above the keyboard. */
export function ReorderableList<TItem>(props: ReorderableListProps<TItem>): ReactNode {
  const ownRef = useRef<ReorderableListHandle<TItem>>(null);
  const { listRef = ownRef, handleColumnWidth, onMove, ...listProps } = props;
  const scrollToFocusedInput = useFocusedInputScroll(() => listRef.current?.getNativeScrollRef());

  return (
    <DraggableFlatList
      ref={listRef}
      dragHitSlop={{ left: 0, width: props.data.length === 0 ? 0 : handleColumnWidth }}
      activationDistance={DRAG_ACTIVATION_DISTANCE}
      animationConfig={DROP_SPRING}
      initialNumToRender={16}
      windowSize={7}
      keyboardShouldPersistTaps="handled"
      containerStyle={styles.fill}
      style={styles.fill}
      onContentSizeChange={scrollToFocusedInput}
      onDragEnd={({ from, to }) => {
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
