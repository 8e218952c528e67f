import type { QuestionStatistics } from '@form-kiosk/domain';

export interface CategoryChartProps {
  statistics: QuestionStatistics;
  /** Opens the responses whose answer is in one of `categoryKeys`. */
  onSelect(barLabel: string, categoryKeys: string[]): void;
}
