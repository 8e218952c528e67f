import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { radii, ScreenContent, sizes, Skeleton, SkeletonBlock, spacing } from '../../ui';

/** A title, a sentence, a field and a card. */
export function TaskSkeleton(): ReactNode {
  return (
    <ScreenContent isNarrow>
      <Skeleton style={styles.blocks}>
        <SkeletonBlock width="55%" height={40} />
        <SkeletonBlock width="85%" height={14} />
        <SkeletonBlock height={sizes.touchTarget} />
        <SkeletonBlock height={180} borderRadius={radii.card} />
      </Skeleton>
    </ScreenContent>
  );
}

const styles = StyleSheet.create({ blocks: { gap: spacing.lg } });
