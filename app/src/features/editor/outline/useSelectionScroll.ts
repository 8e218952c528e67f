import { getOutlineIndex, type OutlineItem } from '@form-kiosk/domain';
import { useEffect, useEffectEvent, useRef, type RefObject } from 'react';
import type { FlatListProps } from 'react-native';
import type { ReorderableListHandle } from '../../../questions/editorFields/ReorderableList';
import { motion } from '../../../ui';
import { useEditorSnapshot } from '../state/EditorStoreContext';

interface SelectionScrollProps extends Pick<
  FlatListProps<OutlineItem>,
  'onViewableItemsChanged' | 'onScrollToIndexFailed'
> {
  listRef: RefObject<ReorderableListHandle<OutlineItem> | null>;
}

/** Returns list props that scroll a newly selected, added or moved question into view. */
export function useSelectionScroll(outline: OutlineItem[]): SelectionScrollProps {
  const { selectedQuestionId } = useEditorSnapshot();
  const selectedIndex = getOutlineIndex(outline, selectedQuestionId);
  const listRef = useRef<ReorderableListHandle<OutlineItem>>(null);
  const viewableIndexes = useRef<(number | undefined)[]>([]);
  const scrollTimeout = useRef<ReturnType<typeof setTimeout>>(undefined);

  /** The delay lets the list render and measure new rows. */
  function scheduleScroll(index: number): void {
    clearTimeout(scrollTimeout.current);
    scrollTimeout.current = setTimeout(() => {
      // The first and the last viewable rows can be partly hidden.
      if (!viewableIndexes.current.slice(1, -1).includes(index)) {
        listRef.current?.scrollToIndex({ index, viewPosition: 0.5 });
      }
    }, motion.enterMilliseconds);
  }

  const handleSelectionChange = useEffectEvent(scheduleScroll);
  useEffect(() => {
    if (selectedIndex !== -1) {
      handleSelectionChange(selectedIndex);
    }
    return () => clearTimeout(scrollTimeout.current);
  }, [selectedIndex]);

  return {
    listRef,
    onViewableItemsChanged({ viewableItems }) {
      viewableIndexes.current = viewableItems.map(({ index }) => index);
    },
    // The list cannot scroll to a row that it has not rendered yet, so it first scrolls near it.
    onScrollToIndexFailed({ index, averageItemLength }) {
      listRef.current?.scrollToOffset({ offset: index * averageItemLength, animated: false });
      scheduleScroll(index);
    },
  };
}
