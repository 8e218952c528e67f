import { unzip } from 'es-toolkit';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles, formatCount, radii, ScrollArea, spacing, Text } from '../../../ui';

const MAX_COLUMN_COUNT = 20;
const MAX_COLUMN_WIDTH = 140;
/** An empty `Text` has no height. */
const EMPTY_CELL_TEXT = '\u00A0';

/** The first element of `rows` holds the headers. The table scrolls sideways. */
export function PreviewTable({ rows }: { rows: string[][] }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.frame}>
      <ScrollArea
        horizontal
        role="group"
        aria-label="File preview"
        contentContainerStyle={styles.table}
      >
        {listColumns(rows).map((cells, columnIndex) => (
          <View key={columnIndex} accessible style={styles.column}>
            {cells.map((cell, rowIndex) => (
              <View key={rowIndex} style={[styles.cell, rowIndex > 0 && styles.dividedCell]}>
                <Text
                  variant="labelSmall"
                  color={rowIndex === 0 ? 'onSurfaceVariant' : 'onSurface'}
                  numberOfLines={1}
                >
                  {cell || EMPTY_CELL_TEXT}
                </Text>
              </View>
            ))}
          </View>
        ))}
      </ScrollArea>
    </View>
  );
}

function listColumns(rows: string[][]): string[][] {
  const columns = unzip(rows);
  const omittedCount = columns.length - MAX_COLUMN_COUNT;
  if (omittedCount <= 0) {
    return columns;
  }
  const summary = formatCount(omittedCount, 'more column');
  return [
    ...columns.slice(0, MAX_COLUMN_COUNT),
    rows.map((_row, index) => (index === 0 ? summary : '…')),
  ];
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: {
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.outlineVariant,
    borderRadius: radii.icon,
    backgroundColor: colors.surface,
  },
  table: { flexGrow: 1 },
  column: { flexGrow: 1, maxWidth: MAX_COLUMN_WIDTH },
  cell: { paddingHorizontal: spacing.sm, paddingVertical: spacing.xs },
  dividedCell: { borderTopWidth: 1, borderTopColor: colors.outlineVariant },
}));
