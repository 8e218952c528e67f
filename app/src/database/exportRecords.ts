import {
  answerValueSchema,
  getLocalDate,
  type ExportAttachment,
  type ExportRecord,
  type ResponseFilter,
} from '@form-kiosk/domain';
import { and, count, eq, inArray, isNotNull, sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import type { Queryable } from './createDatabase';
import { buildFilterCondition } from './responses';
import { buildNextPageCondition, NEWEST_FIRST } from './responseSearch';
import { answers, responses } from './schema';

const answerValuesSchema = z.compile(z.record(z.string(), answerValueSchema));

type RecordRow = [
  id: string,
  versionId: string,
  status: ExportRecord['status'],
  submittedAt: number,
  utcOffsetMinutes: number,
  language: ExportRecord['language'],
  deviceName: string,
  valuesJson: string,
];

/** Returns the newest responses first, one row each. `previous` is the last record of the previous page. */
export async function listExportRecords(
  database: Queryable,
  filter: ResponseFilter,
  limit: number,
  previous?: ExportRecord,
): Promise<ExportRecord[]> {
  // Unlike `json_group_object`, concatenation does not parse the values. Ids need no escaping.
  const members = sql`group_concat(concat('"', ${answers.questionId}, '":', ${answers.value}))`;
  const valuesJson = database
    .select({ json: sql`concat('{', ${members}, '}')` })
    .from(answers)
    .where(eq(answers.responseId, responses.id));
  const { id, versionId, status, submittedAt, utcOffsetMinutes, language, deviceName } = responses;
  const columns = { id, versionId, status, submittedAt, utcOffsetMinutes, language, deviceName };
  const query = database
    .select({ ...columns, valuesJson: sql`${valuesJson}` })
    .from(responses)
    .where(buildPageCondition(filter, previous))
    .orderBy(...NEWEST_FIRST)
    .limit(limit);
  // drizzle's generic row mapper takes several percent of a large export.
  return (await database.values<RecordRow>(query)).map(parseRecord);
}

function parseRecord(row: RecordRow): ExportRecord {
  const [id, versionId, status, submittedAt, utcOffsetMinutes, language, deviceName, json] = row;
  const values = parseAnswerValues(json);
  return { id, versionId, status, submittedAt, utcOffsetMinutes, language, deviceName, values };
}

function buildPageCondition(filter: ResponseFilter, previous?: ExportRecord): SQL | undefined {
  if (previous === undefined) {
    return buildFilterCondition(filter);
  }
  const localDate = getLocalDate(previous.submittedAt, previous.utcOffsetMinutes);
  return buildNextPageCondition(filter, { ...previous, localDate });
}

function parseAnswerValues(json: string): ExportRecord['values'] {
  const values: unknown = JSON.parse(json);
  // `validate` does not copy its input. `parse` runs only to throw the error.
  return z.validate(answerValuesSchema, values) ? values : answerValuesSchema.parse(values);
}

export async function countExportAttachments(
  database: Queryable,
  filter: ResponseFilter,
): Promise<number> {
  const [row] = await database
    .select({ count: count() })
    .from(answers)
    .innerJoin(responses, eq(responses.id, answers.responseId))
    .where(and(isNotNull(answers.attachmentPath), buildFilterCondition(filter)));
  return row?.count ?? 0;
}

/** Returns the signatures and photos of one page of responses. */
export async function listExportAttachments(
  database: Queryable,
  responseIds: string[],
): Promise<(ExportAttachment & { responseId: string })[]> {
  return database
    .select({
      responseId: answers.responseId,
      questionId: answers.questionId,
      attachmentPath: sql<string>`${answers.attachmentPath}`,
    })
    .from(answers)
    .where(and(inArray(answers.responseId, responseIds), isNotNull(answers.attachmentPath)));
}
