import { range } from 'es-toolkit';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ScreenContent, sizes, Skeleton, SkeletonBlock, spacing } from '../../ui';

const FIELD_COUNT = 4;

export function ExportSkeleton(): ReactNode {
  return (
    <ScreenContent isNarrow>
      <Skeleton style={styles.fields}>
        <SkeletonBlock width="70%" height={40} />
        {range(FIELD_COUNT).map((index) => (
          <View key={index} style={styles.field}>
            <SkeletonBlock width={64} height={12} />
            <SkeletonBlock height={sizes.touchTarget} />
          </View>
        ))}
      </Skeleton>
    </ScreenContent>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.lg },
  field: { gap: spacing.xs },
});
