import { getTotalCount } from '@form-kiosk/domain';
import { maxBy } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Analytics } from '../../../database/analytics';
import { formatDateRange } from '../../../responseFilters/formatDateRange';
import { getCurrentDate } from '../../../services/Clock';
import { useServices } from '../../../services/useServices';
import { formatCount, formatNumber, spacing, Text } from '../../../ui';
import { ChartSection } from '../marks/ChartSection';
import { ColumnChart } from '../marks/ColumnChart';
import type { Column } from '../marks/Columns';
import { useMarkStyles, type MarkTone } from '../marks/useMarkStyles';
import { useDrillDown } from '../useDrillDown';
import { formatBusiestPeriod, listAxisLabels } from './timelineLabels';

export function TimelineChart({ analytics }: { analytics: Analytics }): ReactNode {
  const { timeline, filter } = analytics;
  const { unit, periods } = timeline;
  const title = `Responses per ${unit}`;
  const { clock } = useServices();
  const drillDown = useDrillDown(filter, title);
  const [plotWidth, setPlotWidth] = useState(0);

  const busiestPeriod = maxBy(periods, getTotalCount);
  if (busiestPeriod === undefined) {
    return null;
  }
  const maxCount = getTotalCount(busiestPeriod);
  const range = { startDate: periods[0]?.startDate, endDate: periods.at(-1)?.endDate };
  const axisLabels = listAxisLabels(timeline, plotWidth, getCurrentDate(clock));
  const columns = periods.map((period, index): Column => {
    const { startDate, endDate, completeCount, partialCount } = period;
    return {
      key: startDate,
      segments: [
        { count: completeCount, tone: 'leading' },
        { count: partialCount, tone: 'partial' },
      ],
      valueLabel: period === busiestPeriod ? formatNumber(maxCount) : undefined,
      axisLabel: axisLabels[index],
      onPress: () => drillDown(formatDateRange(period), { startDate, endDate }),
    };
  });

  return (
    <ChartSection
      title={title}
      subtitle={formatBusiestPeriod(busiestPeriod.startDate, unit)}
      summary={`That ${unit} had ${formatCount(maxCount, 'response')}. The chart covers ${formatDateRange(range)}.`}
      legend={
        <View aria-hidden style={styles.legend}>
          <LegendItem tone="leading" label="Complete" />
          <LegendItem tone="partial" label="Partial" />
        </View>
      }
    >
      <ColumnChart columns={columns} maxCount={maxCount} onChangePlotWidth={setPlotWidth} />
    </ChartSection>
  );
}

function LegendItem({ tone, label }: { tone: MarkTone; label: string }): ReactNode {
  const markStyles = useMarkStyles();
  return (
    <View style={styles.legendItem}>
      <View style={[styles.swatch, markStyles[tone]]} />
      <Text variant="bodySmall" color="onSurfaceVariant">
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', gap: spacing.sm },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  swatch: { width: 10, height: 10, borderRadius: 3 },
});
