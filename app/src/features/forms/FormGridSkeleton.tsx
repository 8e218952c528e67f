import { range } from 'es-toolkit';
import type { ReactNode } from 'react';
import { radii, ScreenContent, sizes, Skeleton, SkeletonBlock, spacing, useLayout } from '../../ui';
import { CardGrid } from './CardGrid';

export function FormGridSkeleton(): ReactNode {
  const { isCompact } = useLayout();
  return (
    <ScreenContent>
      <Skeleton style={{ gap: spacing.md }}>
        <SkeletonBlock width={isCompact ? '100%' : 320} height={sizes.touchTarget} />
        <CardGrid>
          {range(isCompact ? 3 : 6).map((index) => (
            <SkeletonBlock key={index} height={isCompact ? 156 : 238} borderRadius={radii.card} />
          ))}
        </CardGrid>
      </Skeleton>
    </ScreenContent>
  );
}
