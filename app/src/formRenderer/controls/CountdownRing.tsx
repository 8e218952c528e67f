import { useEffect, type ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedProps,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle, G } from 'react-native-svg';
import { fontFamilies } from '../../ui';
import { useRenderer } from '../RendererContext';
import type { KioskColor } from './KioskText';

const RING = { cx: 50, cy: 50, r: 46, strokeWidth: 7.5, fill: 'none' };
const CIRCUMFERENCE = 2 * Math.PI * RING.r;
const TICK_TIMING = { duration: 1_000, easing: Easing.linear };
const FONT_SIZE_RATIO = 0.37;
const LETTER_SPACING_RATIO = -0.04;

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

interface CountdownRingProps {
  remainingSeconds: number;
  totalSeconds: number;
  size: number;
  color?: KioskColor;
}

export function CountdownRing(props: CountdownRingProps): ReactNode {
  const { remainingSeconds, totalSeconds, size, color = 'accent' } = props;
  const { theme } = useRenderer();
  const fontSize = size * FONT_SIZE_RATIO;
  const letterSpacing = fontSize * LETTER_SPACING_RATIO;
  const fraction = useSharedValue(remainingSeconds / totalSeconds);
  const arcProps = useAnimatedProps(() => ({
    strokeDashoffset: CIRCUMFERENCE * (1 - fraction.get()),
  }));

  useEffect(() => {
    fraction.set(withTiming(Math.max(0, remainingSeconds - 1) / totalSeconds, TICK_TIMING));
  }, [fraction, remainingSeconds, totalSeconds]);

  return (
    <View style={[styles.ring, { width: size, height: size }]}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg width={size} height={size} viewBox="0 0 100 100">
          <Circle {...RING} stroke={theme.track} />
          <G transform="rotate(-90 50 50)">
            <AnimatedCircle
              {...RING}
              stroke={theme[color]}
              strokeLinecap="round"
              strokeDasharray={[CIRCUMFERENCE, CIRCUMFERENCE]}
              animatedProps={arcProps}
            />
          </G>
        </Svg>
      </View>
      <Text
        allowFontScaling={false}
        style={[styles.number, { color: theme.text, fontSize, letterSpacing }]}
      >
        {remainingSeconds}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
  number: { fontFamily: fontFamilies.semiBold, fontVariant: ['tabular-nums'] },
});
