import { sum } from 'es-toolkit';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles, formatCount } from '../../../ui';

const HEIGHT = 28;
const MIN_BAR_HEIGHT = 3;

/** One bar per day. The last one is today. */
export function Sparkline({ counts, barWidth }: { counts: number[]; barWidth: number }): ReactNode {
  const styles = useStyles();
  const maxCount = Math.max(1, ...counts);
  const summary = `${formatCount(sum(counts), 'response')} in the last ${counts.length} days`;
  return (
    <View accessible role="img" aria-label={summary} style={styles.chart}>
      {counts.map((count, index) => (
        <View
          key={index}
          style={[
            styles.bar,
            { width: barWidth, height: Math.max(MIN_BAR_HEIGHT, (count / maxCount) * HEIGHT) },
            index === counts.length - 1 && styles.todayBar,
            count === 0 && styles.emptyBar,
          ]}
        />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  chart: { height: HEIGHT, flexDirection: 'row', alignItems: 'flex-end', gap: 3 },
  bar: { borderRadius: 2, backgroundColor: colors.chartMuted },
  todayBar: { backgroundColor: colors.primary },
  emptyBar: { height: 1, backgroundColor: colors.outlineVariant },
}));
