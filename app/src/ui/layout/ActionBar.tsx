import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../theme/createThemedStyles';
import { sizes, spacing } from '../theme/tokens';
import { useLayout } from './useLayout';

/** The fixed row of buttons at the bottom of a screen or sheet. Give each button `shouldGrow`. */
export function ActionBar({ children }: PropsWithChildren): ReactNode {
  const styles = useStyles();
  const { isShort } = useLayout();
  return (
    <View style={[styles.bar, isShort && styles.shortBar]}>
      <View style={styles.row}>{children}</View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    alignItems: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.outlineVariant,
  },
  shortBar: { paddingTop: spacing.xs, paddingBottom: spacing.xxs },
  row: {
    width: '100%',
    maxWidth: sizes.narrowContentWidth,
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.xs,
  },
}));
