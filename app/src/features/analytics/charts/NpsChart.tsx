import {
  formatNetPromoterScore,
  formatPercentage,
  listNpsGroups,
  type QuestionStatistics,
} from '@form-kiosk/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles, spacing, Text } from '../../../ui';
import { COLUMN_LABEL_HEIGHT, Columns, type Column } from '../marks/Columns';
import { LabelledBars } from '../marks/LabelledBars';
import { getMarkTone } from '../marks/useMarkStyles';
import type { CategoryChartProps } from './CategoryChartProps';

export function NpsChart({ statistics, onSelect }: CategoryChartProps): ReactNode {
  const { categories, answerCount } = statistics;
  const styles = useStyles();
  const groupBars = listNpsGroups(statistics).map((group) => ({
    ...group,
    key: group.name,
    label: `${group.name} (${group.minScore}–${group.maxScore})`,
  }));
  const columns = categories.map(({ key, count }): Column => ({
    key,
    segments: [{ count, tone: getMarkTone(count, categories) }],
    axisLabel: key,
    onPress: () => onSelect(`${key} out of 10`, [key]),
  }));

  return (
    <>
      <View style={styles.overview}>
        <View>
          <Text variant="numberLarge">{formatNetPromoterScore(statistics)}</Text>
          <Text variant="bodySmall" color="onSurfaceVariant">
            Net Promoter Score
          </Text>
        </View>
        <View style={styles.histogram}>
          <Columns columns={columns} maxCount={Math.max(...categories.map(({ count }) => count))} />
        </View>
      </View>
      <LabelledBars
        bars={groupBars}
        totalCount={answerCount}
        onPress={({ label, categoryKeys }) => onSelect(label, categoryKeys)}
      />
    </>
  );
}

export function summarizeNps(statistics: QuestionStatistics): string {
  const shares = listNpsGroups(statistics).map(
    ({ name, count }) => `${name}, ${formatPercentage(count, statistics.answerCount)}`,
  );
  return `The Net Promoter Score is ${formatNetPromoterScore(statistics)}. ${shares.join('; ')}.`;
}

const useStyles = createThemedStyles(({ colors }) => ({
  overview: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    gap: spacing.md,
    marginBottom: spacing.sm,
  },
  histogram: {
    flexGrow: 1,
    minWidth: 190,
    maxWidth: 420,
    height: 52,
    marginBottom: COLUMN_LABEL_HEIGHT,
    borderBottomWidth: 1,
    borderBottomColor: colors.outlineVariant,
  },
}));
