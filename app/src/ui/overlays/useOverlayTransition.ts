import { noop } from 'es-toolkit';
import { useEffect, useLayoutEffect, useState } from 'react';
import {
  ReduceMotion,
  useReducedMotion,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { motion } from '../theme/tokens';
import { useOverlayExit } from './OverlayExitContext';

interface OverlayTransition {
  /** Stays true until the exit animation ends. */
  isMounted: boolean;
  /** From 0 (hidden) to 1 (visible). */
  progress: SharedValue<number>;
}

export function useOverlayTransition(isVisible: boolean): OverlayTransition {
  const { trackExit, waitForOverlayExit } = useOverlayExit();
  const isMotionReduced = useReducedMotion();
  const [isMounted, setIsMounted] = useState(false);
  const progress = useSharedValue(0);

  // A layout effect records the exit before another overlay of the same commit starts to open.
  useLayoutEffect(() => {
    if (isVisible || !isMounted) {
      return undefined;
    }
    // A second timer would not do: on a busy thread both fire together, and share one commit.
    let finishExit = noop;
    trackExit(new Promise((resolve) => (finishExit = resolve)));
    const timeout = setTimeout(() => setIsMounted(false), motion.exitMilliseconds);
    return () => {
      clearTimeout(timeout);
      finishExit();
    };
  }, [isVisible, isMounted, trackExit]);

  useEffect(() => {
    if (isVisible) {
      void waitForOverlayExit().then(() => setIsMounted(true));
    }
  }, [isVisible, waitForOverlayExit]);

  useEffect(() => {
    if (!isMounted) {
      return;
    }
    const fullDuration = isVisible ? motion.enterMilliseconds : motion.exitMilliseconds;
    const duration = isMotionReduced ? motion.reducedMilliseconds : fullDuration;
    const timing = { duration, easing: motion.easing, reduceMotion: ReduceMotion.Never };
    progress.set(withTiming(isVisible ? 1 : 0, timing));
  }, [isVisible, isMounted, isMotionReduced, progress]);

  return { isMounted, progress };
}
