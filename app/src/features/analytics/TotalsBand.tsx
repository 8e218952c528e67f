import { formatPercentage, getTotalCount, type StatusCounts } from '@form-kiosk/domain';
import { Fragment, type PropsWithChildren, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { createThemedStyles, formatNumber, spacing, Text, useLayout } from '../../ui';
import type { ColorRole, TextVariant } from '../../ui';

interface TotalsBandProps extends PropsWithChildren {
  totals: StatusCounts;
}

/** The headline figures. `children`, the filters, are beside them if they fit, otherwise above. */
export function TotalsBand({ totals, children }: TotalsBandProps): ReactNode {
  const styles = useStyles();
  const { gutter, isCompact, isExpanded, isShort } = useLayout();
  const totalCount = getTotalCount(totals);
  const counts = [
    { label: 'Total responses', value: formatNumber(totalCount), shortLabel: 'Total' },
    { label: 'Completed', value: formatNumber(totals.completeCount) },
    { label: 'Partial', value: formatNumber(totals.partialCount) },
  ];
  const rate = {
    label: 'Completion rate',
    value: formatPercentage(totals.completeCount, totalCount),
    color: 'primary',
  } as const;

  return (
    <>
      {!isExpanded && (
        <View
          style={[styles.filters, { marginHorizontal: gutter }, isShort && styles.shortFilters]}
        >
          {children}
        </View>
      )}
      {isCompact ? (
        <View style={[styles.band, styles.compactBand]}>
          <Total {...rate} style={styles.growing} />
          <View style={styles.divider} />
          <View style={[styles.growing, styles.compactCounts]}>
            {counts.map((count) => (
              <Total
                key={count.label}
                {...count}
                variant="titleMedium"
                style={styles.inlineTotal}
              />
            ))}
          </View>
        </View>
      ) : (
        <View
          style={[
            styles.band,
            isShort && styles.shortBand,
            { paddingHorizontal: gutter, columnGap: gutter },
          ]}
        >
          {counts.map(({ label, value }) => (
            <Fragment key={label}>
              <Total
                label={label}
                value={value}
                style={isExpanded ? styles.padded : styles.growing}
              />
              <View style={styles.divider} />
            </Fragment>
          ))}
          <Total {...rate} style={styles.growing} />
          {/* Without a column around them, Yoga would stretch the filters to a whole line. */}
          {isExpanded && <View>{children}</View>}
        </View>
      )}
    </>
  );
}

interface TotalProps {
  label: string;
  /** Shown instead of `label`, which stays the accessible name. */
  shortLabel?: string;
  value: string;
  variant?: TextVariant;
  color?: ColorRole;
  style: StyleProp<ViewStyle>;
}

function Total(props: TotalProps): ReactNode {
  const { label, shortLabel = label, value, variant = 'numberLarge', color, style } = props;
  return (
    <View accessible role="group" aria-label={`${label}: ${value}`} style={style}>
      <Text variant="labelMedium" color="onSurfaceVariant">
        {shortLabel}
      </Text>
      <Text testID="total-value" variant={variant} color={color}>
        {value}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  filters: { marginBottom: spacing.md },
  shortFilters: { marginTop: spacing.xs, marginBottom: spacing.xs },
  band: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    rowGap: spacing.md,
    paddingVertical: spacing.xl,
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderColor: colors.outlineVariant,
    backgroundColor: colors.background,
    // Directly below the app bar, the top border would double the app bar's hairline.
    marginTop: -1,
  },
  compactBand: { padding: spacing.lg, paddingVertical: spacing.lg, columnGap: spacing.md },
  shortBand: { paddingVertical: spacing.xs },
  compactCounts: { gap: 6 },
  divider: { width: 1, alignSelf: 'stretch', backgroundColor: colors.outlineVariant },
  growing: { flexGrow: 1 },
  padded: { paddingRight: spacing.md },
  inlineTotal: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
}));
