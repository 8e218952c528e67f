import { getVersionName, type QuestionStatistics } from '@form-kiosk/domain';
import { compact } from 'es-toolkit';
import type { ReactNode } from 'react';
import type { Analytics } from '../../../database/analytics';
import { QUESTION_TYPE_LABELS } from '../../../questions/questionTypeLabels';
import { formatCount, Text } from '../../../ui';
import { ChartSection } from '../marks/ChartSection';
import { useDrillDown } from '../useDrillDown';
import { ChoiceChart, summarizeChoices } from './ChoiceChart';
import { NpsChart, summarizeNps } from './NpsChart';
import { RatingChart, summarizeRatings } from './RatingChart';

const MAX_NAMED_VERSION_COUNT = 3;

const CHART_KINDS = {
  rating: { Chart: RatingChart, buildSummary: summarizeRatings },
  nps: { Chart: NpsChart, buildSummary: summarizeNps },
  choice: { Chart: ChoiceChart, buildSummary: summarizeChoices },
};

interface QuestionChartProps {
  analytics: Analytics;
  statistics: QuestionStatistics;
}

/** The chart of one question whose answers are counted by value. */
export function QuestionChart({ analytics, statistics }: QuestionChartProps): ReactNode {
  const { question, versionIds, answerCount } = statistics;
  const { id: questionId, type, label } = question;
  const drillDown = useDrillDown(analytics.filter, label);
  const { Chart, buildSummary } =
    CHART_KINDS[type === 'rating' || type === 'nps' ? type : 'choice'];
  const subtitle = compact([
    QUESTION_TYPE_LABELS[type].name,
    formatCount(answerCount, 'answer'),
    formatVersionScope(analytics, versionIds),
  ]).join(' · ');

  if (answerCount === 0) {
    return (
      <ChartSection title={label} subtitle={subtitle} summary="">
        <Text color="onSurfaceVariant">No one has answered this question.</Text>
      </ChartSection>
    );
  }
  return (
    <ChartSection title={label} subtitle={subtitle} summary={buildSummary(statistics)}>
      <Chart
        statistics={statistics}
        onSelect={(barLabel, metrics) =>
          drillDown(barLabel, { counter: { questionId, versionIds, metrics } })
        }
      />
    </ChartSection>
  );
}

/** Names `versionIds` if they are only some of the versions that the filter selects. */
function formatVersionScope(
  { filter, versions }: Analytics,
  versionIds: string[],
): string | undefined {
  if (filter.versionId !== undefined || versionIds.length === versions.length) {
    return undefined;
  }
  if (versionIds.length > MAX_NAMED_VERSION_COUNT) {
    return `${versionIds.length} of ${versions.length} versions`;
  }
  const labels = versions
    .filter(({ id }) => versionIds.includes(id))
    .map((version) => `v${getVersionName(version, versions)}`);
  return `${labels.join(', ')} only`;
}
