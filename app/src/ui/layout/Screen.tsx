import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAppTheme } from '../theme/theme';

interface ScreenProps extends PropsWithChildren {
  /** `background` is for screens of cards. */
  background?: 'surface' | 'background';
}

/** The root of every admin screen. Its children stay inside the safe area and above the keyboard. */
export function Screen({ background = 'surface', children }: ScreenProps): ReactNode {
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  const safeAreaStyle = {
    paddingTop: insets.top,
    paddingRight: insets.right,
    paddingBottom: insets.bottom,
    paddingLeft: insets.left,
  };
  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the bottom inset.
      keyboardVerticalOffset={-insets.bottom}
      style={[styles.fill, { backgroundColor: colors[background] }]}
    >
      <View role="main" style={[styles.fill, safeAreaStyle]}>
        {children}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
