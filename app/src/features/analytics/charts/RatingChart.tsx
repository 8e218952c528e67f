import { formatAverageRating, formatPercentage, type QuestionStatistics } from '@form-kiosk/domain';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RatingStars } from '../../../questions/answerViews/RatingStars';
import { formatCount, formatNumber, Icon, spacing, Text } from '../../../ui';
import { Bar } from '../marks/Bar';
import { BarButton } from '../marks/BarButton';
import { useCountStyle } from '../marks/useCountStyle';
import { getMarkTone } from '../marks/useMarkStyles';
import type { CategoryChartProps } from './CategoryChartProps';

export function RatingChart({ statistics, onSelect }: CategoryChartProps): ReactNode {
  const { categories, answerCount } = statistics;
  const countStyle = useCountStyle(answerCount);
  const average = formatAverageRating(statistics);
  const ratingMax = categories.length;
  return (
    <>
      <View style={styles.average}>
        <Text variant="numberLarge">{average}</Text>
        <View style={styles.fill}>
          <RatingStars rating={Number(average)} ratingMax={ratingMax} />
          <Text variant="bodySmall" color="onSurfaceVariant">
            average out of {ratingMax}
          </Text>
        </View>
      </View>
      {[...categories].reverse().map(({ key, count }) => {
        const label = formatCount(Number(key), 'star');
        return (
          <BarButton
            key={key}
            label={`${label}: ${formatNumber(count)}, ${formatPercentage(count, answerCount)}`}
            responseCount={count}
            onPress={() => onSelect(label, [key])}
            style={styles.row}
          >
            <View style={[styles.rating, ratingMax > 9 && styles.wideRating]}>
              <Text variant="labelMedium">{key}</Text>
              <Icon name="star" size={14} />
            </View>
            <Bar
              segments={[{ count, tone: getMarkTone(count, categories) }]}
              totalCount={answerCount}
              style={styles.fill}
            />
            <Text variant="labelMedium" style={countStyle}>
              {formatNumber(count)}
            </Text>
          </BarButton>
        );
      })}
    </>
  );
}

export function summarizeRatings(statistics: QuestionStatistics): string {
  return `The average is ${formatAverageRating(statistics)} out of ${statistics.categories.length}.`;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  average: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  rating: {
    minWidth: 26,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  wideRating: { minWidth: 32 },
});
