import { formatPercentage, type CategoryCount, type QuestionStatistics } from '@form-kiosk/domain';
import { orderBy } from 'es-toolkit';
import type { ReactNode } from 'react';
import { COLLAPSED_ROW_COUNT } from '../marks/ExpandButton';
import { LabelledBars } from '../marks/LabelledBars';
import type { CategoryChartProps } from './CategoryChartProps';

const SPOKEN_OPTION_COUNT = 3;

/** A short list keeps the form's order, which may be a scale. A long one is sorted by count. */
export function ChoiceChart({ statistics, onSelect }: CategoryChartProps): ReactNode {
  const { categories, answerCount } = statistics;
  return (
    <LabelledBars
      bars={categories.length > COLLAPSED_ROW_COUNT ? sortByCount(categories) : categories}
      totalCount={answerCount}
      onPress={({ label, key }) => onSelect(label, [key])}
    />
  );
}

export function summarizeChoices({ categories, answerCount }: QuestionStatistics): string {
  const shares = sortByCount(categories.filter(({ count }) => count > 0))
    .slice(0, SPOKEN_OPTION_COUNT)
    .map(({ label, count }) => `${label}, ${formatPercentage(count, answerCount)}`);
  return `Most chosen: ${shares.join('; ')}.`;
}

function sortByCount(categories: CategoryCount[]): CategoryCount[] {
  return orderBy(categories, ['count'], ['desc']);
}
