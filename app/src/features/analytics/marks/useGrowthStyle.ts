import { useEffect } from 'react';
import type { ViewStyle } from 'react-native';
import {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type AnimatedStyle,
} from 'react-native-reanimated';
import { motion } from '../../../ui';

/** Scales a bar from 0 to its full length along `axis`, once. */
export function useGrowthStyle(axis: 'x' | 'y'): AnimatedStyle<ViewStyle> {
  const scale = useSharedValue(0);
  useEffect(() => {
    scale.set(withTiming(1, { duration: motion.chartMilliseconds, easing: motion.easing }));
  }, [scale]);
  return useAnimatedStyle(() => ({
    transform: [axis === 'x' ? { scaleX: scale.get() } : { scaleY: scale.get() }],
  }));
}
