import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { sizes, Touchable } from '../../../ui';

interface BarButtonProps extends PropsWithChildren {
  label: string;
  /** The number of responses that `onPress` opens. The button is disabled if it is 0. */
  responseCount: number;
  onPress(): void;
  style?: StyleProp<ViewStyle>;
}

/** One row of a bar chart. */
export function BarButton({ responseCount, style, ...touchableProps }: BarButtonProps): ReactNode {
  return (
    <Touchable
      accessibilityHint={responseCount > 0 ? 'Shows these responses' : undefined}
      disabled={responseCount === 0}
      style={[styles.button, style]}
      {...touchableProps}
    />
  );
}

const styles = StyleSheet.create({
  button: { minHeight: sizes.touchTarget, justifyContent: 'center' },
});
