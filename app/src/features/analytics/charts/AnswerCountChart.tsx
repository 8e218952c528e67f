import { ANSWERED_METRIC, getTotalCount, type QuestionStatistics } from '@form-kiosk/domain';
import type { ReactNode } from 'react';
import type { Analytics } from '../../../database/analytics';
import { formatCount } from '../../../ui';
import { ChartSection } from '../marks/ChartSection';
import { LabelledBars } from '../marks/LabelledBars';
import { useDrillDown } from '../useDrillDown';

interface AnswerCountChartProps {
  analytics: Analytics;
  /** Those whose answers are not counted by value, such as texts and signatures. */
  questions: QuestionStatistics[];
}

export function AnswerCountChart({ analytics, questions }: AnswerCountChartProps): ReactNode {
  const drillDown = useDrillDown(analytics.filter, 'People who answered');
  const totalCount = getTotalCount(analytics.totals);
  const bars = questions.map(({ key, question, versionIds, answerCount }) => ({
    key,
    label: question.label,
    count: answerCount,
    counter: { questionId: question.id, versionIds, metrics: [ANSWERED_METRIC] },
  }));
  return (
    <ChartSection
      title={questions.length === analytics.questions.length ? 'Answers' : 'Other questions'}
      subtitle="How many people answered each"
      summary={`${formatCount(questions.length, 'question')}, out of ${formatCount(totalCount, 'response')}.`}
    >
      <LabelledBars
        bars={bars}
        totalCount={totalCount}
        onPress={({ label, counter }) => drillDown(label, { counter })}
      />
    </ChartSection>
  );
}
