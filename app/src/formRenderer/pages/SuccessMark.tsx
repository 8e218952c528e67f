import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedProps, useSharedValue, withTiming } from 'react-native-reanimated';
import Svg, { Circle, Path } from 'react-native-svg';
import { motion } from '../../ui';
import { useRenderer } from '../RendererContext';

const CHECK_PATH = 'M27 52L43 68L74 34';
const CHECK_PATH_LENGTH = 69;

const AnimatedPath = Animated.createAnimatedComponent(Path);

/** A disc with a check that draws itself once. */
export function SuccessMark({ size }: { size: number }): ReactNode {
  const { theme } = useRenderer();
  const undrawnLength = useSharedValue(CHECK_PATH_LENGTH);
  const checkProps = useAnimatedProps(() => ({ strokeDashoffset: undrawnLength.get() }));

  useEffect(() => {
    undrawnLength.set(withTiming(0, { duration: motion.chartMilliseconds, easing: motion.easing }));
  }, [undrawnLength]);

  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Circle cx={50} cy={50} r={50} fill={theme.tile3} />
        <AnimatedPath
          d={CHECK_PATH}
          fill="none"
          stroke={theme.tile0}
          strokeWidth={11}
          strokeLinecap="round"
          strokeLinejoin="round"
          strokeDasharray={[CHECK_PATH_LENGTH, CHECK_PATH_LENGTH]}
          animatedProps={checkProps}
        />
      </Svg>
    </View>
  );
}
