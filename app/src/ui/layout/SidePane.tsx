import type { PropsWithChildren, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles } from '../theme/createThemedStyles';

interface SidePaneProps extends PropsWithChildren {
  contentStyle?: StyleProp<ViewStyle>;
}

/**
 * The tinted right pane of a two-pane `Screen`. Its background extends behind the home indicator,
 * and its children stay inside the safe area.
 */
export function SidePane({ contentStyle, children }: SidePaneProps): ReactNode {
  const styles = useStyles();
  const bottomInset = useSafeAreaInsets().bottom;
  return (
    <View style={[styles.pane, { marginBottom: -bottomInset, paddingBottom: bottomInset }]}>
      <View style={[styles.content, contentStyle]}>{children}</View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  pane: {
    flex: 1,
    borderLeftWidth: 1,
    borderLeftColor: colors.outlineVariant,
    backgroundColor: colors.background,
  },
  content: { flex: 1 },
}));
