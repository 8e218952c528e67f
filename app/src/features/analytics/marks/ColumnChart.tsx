import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles, formatNumber, spacing, Text } from '../../../ui';
import { COLUMN_LABEL_HEIGHT, Columns, MAX_AXIS_FONT_SCALE, type Column } from './Columns';

const MIN_PLOT_HEIGHT = 140;
const MAX_PLOT_HEIGHT = 360;
const TICK_LABEL_HEIGHT = 16;
const STEP_MULTIPLIERS = [1, 1.5, 2, 2.5, 3, 4, 5, 6, 8, 10];

interface ColumnChartProps {
  columns: Column[];
  /** The count of the tallest column. */
  maxCount: number;
  onChangePlotWidth(width: number): void;
}

/** Columns in front of a count axis with three grid lines. It grows to fill its parent's height. */
export function ColumnChart({ columns, maxCount, onChangePlotWidth }: ColumnChartProps): ReactNode {
  const styles = useStyles();
  const step = getAxisStep(maxCount);
  const ticks = [2 * step, step, 0];
  return (
    <View style={styles.chart}>
      <View aria-hidden style={styles.axis}>
        {ticks.map((tick) => (
          <Text
            key={tick}
            variant="labelSmall"
            color="onSurfaceVariant"
            maxFontSizeMultiplier={MAX_AXIS_FONT_SCALE}
          >
            {formatNumber(tick)}
          </Text>
        ))}
      </View>
      <View
        onLayout={({ nativeEvent }) => onChangePlotWidth(nativeEvent.layout.width)}
        style={styles.plot}
      >
        {ticks.map((tick) => (
          <View key={tick} style={styles.gridLine} />
        ))}
        <Columns columns={columns} maxCount={2 * step} />
      </View>
    </View>
  );
}

/** Returns the smallest round integer that is at least half of `maxCount`. */
function getAxisStep(maxCount: number): number {
  const minStep = Math.max(1, Math.ceil(maxCount / 2));
  const magnitude = 10 ** Math.floor(Math.log10(minStep));
  const steps = STEP_MULTIPLIERS.map((multiplier) => multiplier * magnitude);
  return steps.find((step) => step >= minStep) ?? minStep;
}

const useStyles = createThemedStyles(({ colors }) => ({
  chart: {
    flexGrow: 1,
    minHeight: MIN_PLOT_HEIGHT,
    maxHeight: MAX_PLOT_HEIGHT,
    flexDirection: 'row',
    gap: spacing.xs,
    marginTop: COLUMN_LABEL_HEIGHT,
    marginBottom: COLUMN_LABEL_HEIGHT + spacing.xxs,
  },
  axis: {
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    marginVertical: -TICK_LABEL_HEIGHT / 2,
  },
  plot: { flex: 1, justifyContent: 'space-between' },
  gridLine: { height: 1, backgroundColor: colors.outlineVariant },
}));
