import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import Animated from 'react-native-reanimated';
import { createThemedStyles } from '../../../ui';
import { useGrowthStyle } from './useGrowthStyle';
import { useMarkStyles, type MarkTone } from './useMarkStyles';

export const MARK_RADIUS = 4;

export interface BarSegment {
  count: number;
  tone: MarkTone;
}

interface BarProps {
  segments: BarSegment[];
  /** The count that fills the track. */
  totalCount: number;
  style?: StyleProp<ViewStyle>;
}

/** A horizontal bar on a track. */
export function Bar({ segments, totalCount, style }: BarProps): ReactNode {
  const styles = useStyles();
  const markStyles = useMarkStyles();
  const growthStyle = useGrowthStyle('x');
  const visibleSegments = segments.filter(({ count }) => count > 0);
  return (
    <View style={[styles.track, style]}>
      <Animated.View style={[styles.segments, growthStyle]}>
        {visibleSegments.map(({ count, tone }, index) => (
          <View
            key={tone}
            style={[
              styles.segment,
              markStyles[tone],
              index === visibleSegments.length - 1 && styles.lastSegment,
              { width: `${(100 * count) / totalCount}%` },
            ]}
          />
        ))}
      </Animated.View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: {
    height: 10,
    overflow: 'hidden',
    borderRadius: MARK_RADIUS,
    backgroundColor: colors.surfaceVariant,
  },
  segments: { flex: 1, flexDirection: 'row', transformOrigin: 'left' },
  segment: { flexShrink: 1, minWidth: MARK_RADIUS },
  lastSegment: { borderTopRightRadius: MARK_RADIUS, borderBottomRightRadius: MARK_RADIUS },
}));
