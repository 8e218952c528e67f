import { sumBy } from 'es-toolkit';
import type { QuestionStatistics } from './listQuestionStatistics';

const NO_VALUE = '—';

const NPS_GROUPS = [
  { name: 'Promoters', minScore: 9, maxScore: 10, weight: 1 },
  { name: 'Passives', minScore: 7, maxScore: 8, weight: 0 },
  { name: 'Detractors', minScore: 0, maxScore: 6, weight: -1 },
];

type NpsGroup = (typeof NPS_GROUPS)[number] & { categoryKeys: string[]; count: number };

/** Returns `80.0%`, or a dash if `totalCount` is 0. */
export function formatPercentage(count: number, totalCount: number): string {
  return totalCount === 0 ? NO_VALUE : `${formatQuotient(100 * count, totalCount)}%`;
}

/** Returns the mean of the answered ratings as `4.2`, or a dash if there is none. */
export function formatAverageRating({ categories, answerCount }: QuestionStatistics): string {
  const ratingSum = sumBy(categories, ({ key, count }) => Number(key) * count);
  return answerCount === 0 ? NO_VALUE : formatQuotient(ratingSum, answerCount);
}

export function listNpsGroups({ categories }: QuestionStatistics): NpsGroup[] {
  return NPS_GROUPS.map((group) => {
    const members = categories.filter(
      ({ key }) => Number(key) >= group.minScore && Number(key) <= group.maxScore,
    );
    const count = sumBy(members, (member) => member.count);
    return { ...group, categoryKeys: members.map(({ key }) => key), count };
  });
}

/** Returns the percentage of promoters minus that of detractors, as `+40`, `0` or `−15`. */
export function formatNetPromoterScore(statistics: QuestionStatistics): string {
  if (statistics.answerCount === 0) {
    return NO_VALUE;
  }
  const netCount = sumBy(listNpsGroups(statistics), ({ weight, count }) => weight * count);
  const magnitude = Math.round((100 * Math.abs(netCount)) / statistics.answerCount);
  const sign = netCount > 0 ? '+' : '−';
  return magnitude === 0 ? '0' : `${sign}${magnitude}`;
}

/** Scaling before the division rounds halves up. `(87 / 20).toFixed(1)` gives 4.3, not 4.4. */
function formatQuotient(dividend: number, divisor: number): string {
  return (Math.round((10 * dividend) / divisor) / 10).toFixed(1);
}
