import {
  buildDropOffSteps,
  buildTimeline,
  getTotalCount,
  listQuestionMetrics,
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
import { and, sql, type SQL } from 'drizzle-orm';
import { buildCounterCondition, buildDateCondition } from './counters';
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
  const selectedVersions = versions.filter(
    ({ id }) => filter.versionId === undefined || id === filter.versionId,
  );
  const dailyCounts = await listDailyCounts(database, filter);
  const counts = await listQuestionCounts(database, selectedVersions, filter);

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

/** Naming each counter's key lets SQLite seek to the date range instead of scanning every day. */
async function listQuestionCounts(
  database: Queryable,
  versions: FormVersion[],
  filter: ResponseFilter,
): Promise<QuestionCount[]> {
  const keys = versions.flatMap(({ id, definition }) =>
    definition.questions.flatMap((question) =>
      listQuestionMetrics(question).map((metric) => [id, question.id, metric]),
    ),
  );
  const condition = and(
    sql`(version_id, question_id, metric) = (value ->> 0, value ->> 1, value ->> 2)`,
    buildDateCondition(questionCounts, filter),
  );
  const rows = await database.values<[string, string, string, number]>(sql`
    select value ->> 0, value ->> 1, value ->> 2,
      (select total(count) from ${questionCounts} where ${condition})
    from json_each(${JSON.stringify(keys)})`);
  return rows
    .map(([versionId, questionId, metric, count]) => ({ versionId, questionId, metric, count }))
    .filter(({ count }) => count > 0);
}
