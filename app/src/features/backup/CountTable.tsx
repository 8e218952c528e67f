import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles, formatNumber, radii, spacing, Text } from '../../ui';

interface CountColumn {
  label: string;
  count: number;
  isDestructive?: boolean;
}

/** A row of labelled numbers inside a `SummaryCard`. */
export function CountTable({ columns }: { columns: CountColumn[] }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.table}>
      {columns.map(({ label, count, isDestructive }) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${formatNumber(count)}`}
          // Equal minimum widths make the columns equal unless a number needs more room.
          style={[styles.column, { minWidth: `${98 / columns.length}%` }]}
        >
          <Text variant="bodySmall" color="onSurfaceVariant">
            {label}
          </Text>
          <Text variant="numberMedium" color={isDestructive ? 'error' : 'onSurface'}>
            {formatNumber(count)}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  table: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 1,
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.outlineVariant,
    borderRadius: radii.control,
    // Shows through the gaps as hairlines, also when large text wraps the columns.
    backgroundColor: colors.outlineVariant,
  },
  column: {
    flexGrow: 1,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    backgroundColor: colors.surface,
  },
}));
