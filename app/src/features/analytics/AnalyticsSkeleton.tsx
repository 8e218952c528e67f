import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Skeleton, SkeletonBlock, spacing, useLayout } from '../../ui';

const COLUMN_HEIGHTS = [56, 88, 72, 120, 96, 64, 140, 104];
const BAR_WIDTHS = ['86%', '58%', '34%'] as const;

export function AnalyticsSkeleton(): ReactNode {
  const { gutter } = useLayout();
  return (
    <Skeleton style={[styles.skeleton, { padding: gutter }]}>
      <SkeletonBlock width="100%" height={88} />
      <SkeletonBlock width={160} height={14} />
      <View style={styles.columns}>
        {COLUMN_HEIGHTS.map((height) => (
          <SkeletonBlock key={height} width="8%" height={height} />
        ))}
      </View>
      {BAR_WIDTHS.map((width) => (
        <SkeletonBlock key={width} width={width} height={12} />
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  skeleton: { flexShrink: 1, gap: spacing.xl, overflow: 'hidden' },
  columns: { flexDirection: 'row', alignItems: 'flex-end', justifyContent: 'space-between' },
});
