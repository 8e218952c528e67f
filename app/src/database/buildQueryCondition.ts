import {
  ANSWERED_METRIC,
  DROP_OFF_METRIC,
  parseSearchTerms,
  type CounterSelection,
  type ResponseQuery,
} from '@form-kiosk/domain';
import { and, eq, inArray, or, sql, type SQL } from 'drizzle-orm';
import { buildFilterCondition } from './responses';
import { answers, questionCounts, responses } from './schema';

const LIKE_METACHARACTERS = /[\\%_]/g;

/** The SQL equivalent of `listCategoryKeys`, as a JSON array. */
const CATEGORY_KEYS = sql`case json_type(${answers.value})
  when 'object' then ${answers.value} -> 'optionIds'
  when 'true' then '["yes"]'
  when 'false' then '["no"]'
  else json_array(${answers.value}) end`;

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
  const answerCondition = and(
    eq(answers.responseId, responses.id),
    eq(answers.questionId, questionId),
    metric === ANSWERED_METRIC
      ? undefined
      : sql`exists (select 1 from json_each(${CATEGORY_KEYS}) where atom = ${metric})`,
  );
  return sql`exists (select 1 from ${answers} where ${answerCondition})`;
}
