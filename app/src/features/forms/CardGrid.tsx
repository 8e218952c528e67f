import { Children, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View, type DimensionValue } from 'react-native';
import { spacing, useLayout, type Breakpoint } from '../../ui';

const CELL_WIDTHS: Record<Breakpoint, DimensionValue> = {
  compact: '100%',
  medium: '50%',
  expanded: '33.33%',
};

/** Lays out its children in one, two or three columns. Cells in a row have the same height. */
export function CardGrid({ children }: PropsWithChildren): ReactNode {
  const { breakpoint, isCompact } = useLayout();
  const cellPadding = (isCompact ? spacing.sm : spacing.lg) / 2;
  return (
    <View style={[styles.grid, { margin: -cellPadding }]}>
      {Children.map(children, (child) => (
        <View style={{ width: CELL_WIDTHS[breakpoint], padding: cellPadding }}>{child}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ grid: { flexDirection: 'row', flexWrap: 'wrap' } });
