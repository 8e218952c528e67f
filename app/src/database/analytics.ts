import {
  buildDropOffSteps,
  buildTimeline,
  getTotalCount,
  listQuestionStatistics,
  sumStatusCounts,
} from '@form-kiosk/domain';
import type {
  DailyCount,
  DropOffStep,
  FormVersion,
  LocalDate,
  QuestionCount,
  QuestionStatistics,
  ResponseFilter,
  ResponseStatus,
  StatusCounts,
  Timeline,
} from '@form-kiosk/domain';
import { sql, type SQL } from 'drizzle-orm';
import { buildCounterCondition } from './counters';
import type { Queryable } from './createDatabase';
import { listFormVersions } from './formVersions';
import { questionCounts, responseCounts } from './schema';

export interface Analytics {
  filter: ResponseFilter;
  /** Every version of the form, whatever the filter. */
  versions: FormVersion[];
  totals: StatusCounts;
  timeline: Timeline;
  questions: QuestionStatistics[];
  dropOffSteps: DropOffStep[];
}

/** Reads only counters, so its cost depends on the number of days and not of responses. */
export async function getAnalytics(
  database: Queryable,
  filter: ResponseFilter,
  today: LocalDate,
): Promise<Analytics> {
  const versions = await listFormVersions(database, filter.formId);
  const dailyCounts = await listDailyCounts(database, filter);
  const counts = await listQuestionCounts(database, filter);

  const selectedVersions = versions.filter(
    ({ id }) => filter.versionId === undefined || id === filter.versionId,
  );
  const totals = sumStatusCounts(dailyCounts);
  return {
    filter,
    versions,
    totals,
    timeline: buildTimeline(dailyCounts, filter, today),
    questions: listQuestionStatistics(selectedVersions, counts),
    dropOffSteps: buildDropOffSteps(selectedVersions, counts, getTotalCount(totals)),
  };
}

function listDailyCounts(database: Queryable, filter: ResponseFilter): Promise<DailyCount[]> {
  return database
    .select({
      localDate: responseCounts.localDate,
      completeCount: sumStatus('complete'),
      partialCount: sumStatus('partial'),
    })
    .from(responseCounts)
    .where(buildCounterCondition(responseCounts, filter))
    .groupBy(responseCounts.localDate)
    .orderBy(responseCounts.localDate);
}

function sumStatus(status: ResponseStatus): SQL<number> {
  return sql`sum(iif(${responseCounts.status} = ${status}, ${responseCounts.count}, 0))`;
}

function listQuestionCounts(database: Queryable, filter: ResponseFilter): Promise<QuestionCount[]> {
  const { versionId, questionId, metric, count } = questionCounts;
  return database
    .select({ versionId, questionId, metric, count: sql<number>`sum(${count})` })
    .from(questionCounts)
    .where(buildCounterCondition(questionCounts, filter))
    .groupBy(versionId, questionId, metric);
}
