import {
  answerValueSchema,
  getLocalDate,
  type ExportAttachment,
  type ExportRecord,
  type ResponseFilter,
} from '@form-kiosk/domain';
import { and, count, desc, eq, inArray, isNotNull, sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import type { Queryable } from './createDatabase';
import { buildFilterCondition } from './responses';
import { answers, responses } from './schema';

const answerValuesSchema = z.compile(z.record(z.string(), answerValueSchema));

/** Returns the newest responses first, one row each. `previous` is the last record of the previous page. */
export async function listExportRecords(
  database: Queryable,
  filter: ResponseFilter,
  limit: number,
  previous?: ExportRecord,
): Promise<ExportRecord[]> {
  const valuesJson = database
    .select({ json: sql`json_group_object(${answers.questionId}, json(${answers.value}))` })
    .from(answers)
    .where(eq(answers.responseId, responses.id));
  return database
    .select({
      id: responses.id,
      versionId: responses.versionId,
      status: responses.status,
      submittedAt: responses.submittedAt,
      utcOffsetMinutes: responses.utcOffsetMinutes,
      language: responses.language,
      deviceName: responses.deviceName,
      values: sql`${valuesJson}`.mapWith(parseAnswerValues),
    })
    .from(responses)
    .where(buildPageCondition(filter, previous))
    .orderBy(desc(responses.localDate), desc(responses.submittedAt), desc(responses.id))
    .limit(limit);
}

function buildPageCondition(filter: ResponseFilter, previous?: ExportRecord): SQL | undefined {
  if (previous === undefined) {
    return buildFilterCondition(filter);
  }
  const localDate = getLocalDate(previous.submittedAt, previous.utcOffsetMinutes);
  return and(
    // The cursor implies `endDate`. With both bounds, SQLite may scan from `endDate` for each page.
    buildFilterCondition({ ...filter, endDate: undefined }),
    sql`(${responses.localDate}, ${responses.submittedAt}, ${responses.id}) < (${localDate}, ${previous.submittedAt}, ${previous.id})`,
  );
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
