import { useEffect, type PropsWithChildren, type ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { motion } from '../../ui';
import { useRenderer } from '../RendererContext';

const START_OFFSETS = { none: 0, forward: 32, backward: -32 };

interface PageTransitionProps extends PropsWithChildren {
  move: keyof typeof START_OFFSETS;
  style: StyleProp<ViewStyle>;
}

/** Fades its children in when it mounts, from the side that `move` leads to. */
export function PageTransition({ move, style, children }: PageTransitionProps): ReactNode {
  const { direction } = useRenderer();
  const isMotionReduced = useReducedMotion();
  const progress = useSharedValue(0);
  const sign = direction === 'rtl' ? -1 : 1;
  const startOffset = isMotionReduced ? 0 : sign * START_OFFSETS[move];

  useEffect(() => {
    const duration = isMotionReduced ? motion.reducedMilliseconds : motion.pageMilliseconds;
    progress.set(
      withTiming(1, { duration, easing: motion.easing, reduceMotion: ReduceMotion.Never }),
    );
  }, [isMotionReduced, progress]);

  const animatedStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateX: startOffset * (1 - progress.get()) }],
  }));
  return <Animated.View style={[style, animatedStyle]}>{children}</Animated.View>;
}
