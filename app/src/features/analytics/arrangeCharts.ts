import type { QuestionStatistics } from '@form-kiosk/domain';
import { chunk, partition } from 'es-toolkit';
import type { Breakpoint } from '../../ui';

export type Chart = { key: string } & (
  | { kind: 'timeline' | 'dropOff' }
  | { kind: 'question'; statistics: QuestionStatistics }
  | { kind: 'answerCounts'; questions: QuestionStatistics[] }
);

const TIMELINE: Chart = { key: 'timeline', kind: 'timeline' };
const DROP_OFF: Chart = { key: 'dropOff', kind: 'dropOff' };

/** Returns rows of one or two charts. Questions that are not counted by value share one chart. */
export function arrangeCharts(questions: QuestionStatistics[], breakpoint: Breakpoint): Chart[][] {
  const [categorical, others] = partition(questions, ({ categories }) => categories.length > 0);
  const charts = categorical.map((statistics): Chart => ({
    key: statistics.key,
    kind: 'question',
    statistics,
  }));
  if (others.length > 0) {
    charts.push({ key: 'answerCounts', kind: 'answerCounts', questions: others });
  }

  switch (breakpoint) {
    case 'compact':
      return chunk([TIMELINE, ...charts, DROP_OFF], 1);
    case 'medium':
      return [[TIMELINE], ...chunk(charts, 2), [DROP_OFF]];
    case 'expanded':
      return chunk([TIMELINE, ...charts.slice(0, 1), DROP_OFF, ...charts.slice(1)], 2);
  }
}
