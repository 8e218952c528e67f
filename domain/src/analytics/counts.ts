import { sumBy } from 'es-toolkit';
import type { CounterKey } from '../responses';
import type { LocalDate } from '../time';

export interface StatusCounts {
  completeCount: number;
  partialCount: number;
}

export interface DailyCount extends StatusCounts {
  localDate: LocalDate;
}

/** One question counter of one version, summed over a date range. */
export interface QuestionCount extends CounterKey {
  versionId: string;
  count: number;
}

export function sumStatusCounts(counts: StatusCounts[]): StatusCounts {
  return {
    completeCount: sumBy(counts, ({ completeCount }) => completeCount),
    partialCount: sumBy(counts, ({ partialCount }) => partialCount),
  };
}

export function getTotalCount({ completeCount, partialCount }: StatusCounts): number {
  return completeCount + partialCount;
}
