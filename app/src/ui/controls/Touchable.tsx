import type { ComponentProps, ReactNode } from 'react';
import { Platform, Pressable, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

/** Extends a 44 pt control to Android's 48 dp minimum. */
const ANDROID_HIT_SLOP = 2;

interface TouchableProps extends Omit<ComponentProps<typeof Pressable>, 'style' | 'onPress'> {
  /** The accessible name. */
  label: string;
  style?: StyleProp<ViewStyle>;
  onPress?(): void;
}

/** The base of everything that can be tapped. Its role defaults to `button`. */
export function Touchable({ label, style, onPress, ...pressableProps }: TouchableProps): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={label}
      hitSlop={Platform.OS === 'android' ? ANDROID_HIT_SLOP : undefined}
      style={({ pressed }) => [style, pressed && styles.pressed]}
      onPress={() => onPress?.()}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.75, transform: [{ scale: 0.98 }] },
});
