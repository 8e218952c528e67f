import type { ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { Icon, sizes } from '../../ui';

/** Hidden from screen readers and keyboards, whose users have Move up and Move down. */
export function DragHandle({ onDragStart }: { onDragStart(): void }): ReactNode {
  return (
    <Pressable
      aria-hidden
      tabIndex={-1}
      testID="drag-handle"
      onPressIn={onDragStart}
      style={styles.handle}
    >
      <Icon name="drag-vertical" size={sizes.appBarIcon} color="outline" />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  handle: {
    width: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
