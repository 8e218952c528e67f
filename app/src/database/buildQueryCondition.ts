import {
  DROP_OFF_METRIC,
  parseSearchTerms,
  type CounterSelection,
  type ResponseQuery,
} from '@form-kiosk/domain';
import { and, eq, inArray, or, sql, type SQL } from 'drizzle-orm';
import { ANSWER_METRICS_JSON } from './counters';
import { buildFilterCondition } from './responses';
import { answers, questionCounts, responses } from './schema';

const LIKE_METACHARACTERS = /[\\%_]/g;

/** Returns the condition on `responses` that selects the rows matching `query`. */
export function buildQueryCondition(query: ResponseQuery): SQL | undefined {
  const { status, searchText = '', counter } = query;
  return and(
    buildFilterCondition(query),
    status && eq(responses.status, status),
    ...parseSearchTerms(searchText).map((term) => or(...term.map(buildContainsCondition))),
    counter && buildDrillDownCondition(counter),
  );
}

/** Returns the condition on `questionCounts` that selects the rows of `counter`. */
export function buildSelectionCondition(counter: CounterSelection): SQL | undefined {
  return and(
    inArray(questionCounts.versionId, counter.versionIds),
    eq(questionCounts.questionId, counter.questionId),
    inArray(questionCounts.metric, counter.metrics),
  );
}

function buildContainsCondition(text: string): SQL {
  const pattern = `%${text.replace(LIKE_METACHARACTERS, '\\$&')}%`;
  return sql`${responses.searchText} like ${pattern} escape '\\'`;
}

function buildDrillDownCondition(counter: CounterSelection): SQL | undefined {
  return and(
    // The counters name the days that have a match, so a rare answer needs no full scan.
    sql`${responses.localDate} in (
      select ${questionCounts.localDate} from ${questionCounts}
      where ${buildSelectionCondition(counter)})`,
    inArray(responses.versionId, counter.versionIds),
    or(...counter.metrics.map((metric) => buildMetricCondition(counter.questionId, metric))),
  );
}

function buildMetricCondition(questionId: string, metric: string): SQL {
  if (metric === DROP_OFF_METRIC) {
    return eq(responses.dropOffQuestionId, questionId);
  }
  return sql`exists (
    select 1 from ${answers}, json_each(${ANSWER_METRICS_JSON}) as metrics
    where ${answers.responseId} = ${responses.id}
      and ${answers.questionId} = ${questionId}
      and metrics.atom = ${metric})`;
}
