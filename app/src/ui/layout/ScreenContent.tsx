import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { sizes, spacing } from '../theme/tokens';
import { ScrollArea } from './ScrollArea';
import { useLayout } from './useLayout';

interface ScreenContentProps extends PropsWithChildren {
  /** Centres the content in a column of `sizes.narrowContentWidth`. */
  isNarrow?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** The scrolling body of a screen, with gutters and a gap between its children. */
export function ScreenContent({ isNarrow, style, children }: ScreenContentProps): ReactNode {
  const { gutter } = useLayout();
  return (
    <ScrollArea contentContainerStyle={[styles.container, { paddingHorizontal: gutter }]}>
      <View style={[styles.column, isNarrow && styles.narrowColumn, style]}>{children}</View>
    </ScrollArea>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center' },
  column: {
    flexGrow: 1,
    width: '100%',
    gap: spacing.md,
    paddingTop: spacing.xxs,
    paddingBottom: spacing.xl,
  },
  narrowColumn: { maxWidth: sizes.narrowContentWidth },
});
