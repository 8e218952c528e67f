import { useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withDelay,
  withRepeat,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import { useLayout } from '../layout/useLayout';
import { createThemedStyles } from '../theme/createThemedStyles';
import { motion, radii, spacing } from '../theme/tokens';

const APPEAR_DELAY_MILLISECONDS = 200;
const LINE_WIDTHS = ['66%', '80%', '56%', '72%', '60%'] as const;

interface SkeletonProps extends PropsWithChildren {
  style?: StyleProp<ViewStyle>;
}

/** Shows nothing for 200 ms, then pulses its `SkeletonBlock` children. */
export function Skeleton({ style, children }: SkeletonProps): ReactNode {
  const isMotionReduced = useReducedMotion();
  const opacity = useSharedValue(0);
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    const fadeIn = withTiming(1, { duration: motion.reducedMilliseconds });
    const pulse = withRepeat(
      withTiming(0.5, { duration: motion.skeletonMilliseconds / 2 }),
      -1,
      true,
    );
    const animation = isMotionReduced ? fadeIn : withSequence(fadeIn, pulse);
    opacity.set(withDelay(APPEAR_DELAY_MILLISECONDS, animation, ReduceMotion.Never));
  }, [isMotionReduced, opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label="Loading"
      style={[style, animatedStyle]}
    >
      {children}
    </Animated.View>
  );
}

export function SkeletonBlock(
  shape: Pick<ViewStyle, 'width' | 'height' | 'borderRadius'>,
): ReactNode {
  const styles = useStyles();
  return <View style={[styles.block, shape]} />;
}

/** The loading state of a list of rows. */
export function ListSkeleton({ style }: Pick<SkeletonProps, 'style'>): ReactNode {
  const styles = useStyles();
  const { gutter } = useLayout();
  return (
    <Skeleton style={[styles.list, { paddingHorizontal: gutter }, style]}>
      {LINE_WIDTHS.map((width) => (
        <View key={width} style={styles.row}>
          <SkeletonBlock width={36} height={36} />
          <View style={styles.lines}>
            <SkeletonBlock width={width} height={12} />
            <SkeletonBlock width="32%" height={10} />
          </View>
        </View>
      ))}
    </Skeleton>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  block: { borderRadius: radii.icon, backgroundColor: colors.surfaceVariant },
  list: { flexShrink: 1, overflow: 'hidden' },
  row: { height: 64, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  lines: { flex: 1, gap: spacing.xs },
}));
