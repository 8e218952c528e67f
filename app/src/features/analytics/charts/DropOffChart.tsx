import { DROP_OFF_METRIC, getTotalCount, type DropOffStep } from '@form-kiosk/domain';
import { maxBy, orderBy } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import type { Analytics } from '../../../database/analytics';
import { formatCount, formatNumber } from '../../../ui';
import { ChartSection } from '../marks/ChartSection';
import { COLLAPSED_ROW_COUNT, ExpandButton } from '../marks/ExpandButton';
import { useDrillDown } from '../useDrillDown';
import { DropOffRow } from './DropOffRow';

const TITLE = 'Where people drop off';

export function DropOffChart({ analytics }: { analytics: Analytics }): ReactNode {
  const { dropOffSteps: steps, totals, versions, filter } = analytics;
  const drillDown = useDrillDown(filter, TITLE);
  const [isExpanded, setIsExpanded] = useState(false);
  const totalCount = getTotalCount(totals);
  const stepsWithDropOff = steps.filter((step) => step.dropOffCount > 0);
  const worstStep = maxBy(stepsWithDropOff, (step) => step.dropOffCount);
  const isCollapsible = steps.length > COLLAPSED_ROW_COUNT;
  const mainSteps = orderBy(stepsWithDropOff, ['dropOffCount'], ['desc']).slice(
    0,
    COLLAPSED_ROW_COUNT,
  );
  const visibleSteps = steps.filter(
    (step) => !isCollapsible || isExpanded || mainSteps.includes(step),
  );

  function openDropOffs({ question }: DropOffStep): void {
    const versionIds = versions.map(({ id }) => id);
    const counter = { questionId: question.id, versionIds, metrics: [DROP_OFF_METRIC] };
    drillDown(`Stopped at “${question.label}”`, { counter });
  }

  return (
    <ChartSection
      title={TITLE}
      subtitle={formatSubtitle(worstStep, totals.partialCount)}
      summary={`${formatNumber(totals.completeCount)} of ${formatCount(totalCount, 'person', 'people')} submitted the form.`}
    >
      {visibleSteps.map((step) => (
        <DropOffRow
          key={step.question.id}
          label={step.question.label}
          questionNumber={step.questionNumber}
          remainingCount={step.remainingCount}
          dropOffCount={step.dropOffCount}
          totalCount={totalCount}
          kind={step === worstStep ? 'worst' : 'question'}
          onPress={() => openDropOffs(step)}
        />
      ))}
      <DropOffRow
        label="Submitted"
        remainingCount={totals.completeCount}
        dropOffCount={(steps.at(-1)?.remainingCount ?? totalCount) - totals.completeCount}
        totalCount={totalCount}
        kind="submission"
        onPress={() => drillDown('Submitted', { status: 'complete' })}
      />
      {isCollapsible && (
        <ExpandButton rowCount={steps.length} isExpanded={isExpanded} onChange={setIsExpanded} />
      )}
    </ChartSection>
  );
}

function formatSubtitle(worstStep: DropOffStep | undefined, partialCount: number): string {
  if (worstStep === undefined) {
    return partialCount === 0
      ? 'Everyone who started also finished'
      : `${formatCount(partialCount, 'person', 'people')} didn’t finish`;
  }
  const { questionNumber } = worstStep;
  const name = questionNumber === undefined ? 'A removed question' : `Question ${questionNumber}`;
  return `${name} loses the most people`;
}
