import { formatPercentage, type CategoryCount } from '@form-kiosk/domain';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatNumber, spacing, Text } from '../../../ui';
import { Bar } from './Bar';
import { BarButton } from './BarButton';
import { COLLAPSED_ROW_COUNT, ExpandButton } from './ExpandButton';
import { getMarkTone } from './useMarkStyles';

interface LabelledBarsProps<TBar> {
  bars: TBar[];
  /** The denominator of each percentage. */
  totalCount: number;
  onPress(bar: TBar): void;
}

/** Bars, each below its label, count and percentage. A long list starts collapsed. */
export function LabelledBars<TBar extends CategoryCount>(
  props: LabelledBarsProps<TBar>,
): ReactNode {
  const { bars, totalCount, onPress } = props;
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <View>
      {(isExpanded ? bars : bars.slice(0, COLLAPSED_ROW_COUNT)).map((bar) => {
        const { key, label, count } = bar;
        const percentage = formatPercentage(count, totalCount);
        return (
          <BarButton
            key={key}
            label={`${label}: ${formatNumber(count)}, ${percentage}`}
            responseCount={count}
            onPress={() => onPress(bar)}
            style={styles.row}
          >
            <View style={styles.texts}>
              <Text numberOfLines={3} style={styles.label}>
                {label}
              </Text>
              <Text color="onSurfaceVariant">{formatNumber(count)}</Text>
              <Text variant="titleSmall" style={styles.percentage}>
                {percentage}
              </Text>
            </View>
            <Bar segments={[{ count, tone: getMarkTone(count, bars) }]} totalCount={totalCount} />
          </BarButton>
        );
      })}
      {bars.length > COLLAPSED_ROW_COUNT && (
        <ExpandButton rowCount={bars.length} isExpanded={isExpanded} onChange={setIsExpanded} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.xxs, paddingVertical: spacing.xs },
  texts: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.xs },
  label: { flex: 1 },
  percentage: { minWidth: 52, textAlign: 'right' },
});
