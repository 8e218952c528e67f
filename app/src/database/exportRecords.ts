import {
  answerValueSchema,
  getLocalDate,
  type AnswerValue,
  type ExportAttachment,
  type ExportRecord,
  type ResponseFilter,
} from '@form-kiosk/domain';
import { and, count, eq, inArray, isNotNull, sql, type SQL } from 'drizzle-orm';
import { memoize, zipObject } from 'es-toolkit';
import { z } from 'zod';
import type { Queryable } from './createDatabase';
import { buildFilterCondition } from './responses';
import { buildNextPageCondition, NEWEST_FIRST } from './responseSearch';
import { answers, responses } from './schema';

const answerValuesSchema = z.compile(z.array(answerValueSchema));

type RecordRow = [
  id: string,
  versionId: string,
  status: ExportRecord['status'],
  submittedAt: number,
  utcOffsetMinutes: number,
  language: ExportRecord['language'],
  deviceName: string,
  /** Comma-separated question ids, then a JSON array of their values. */
  encodedAnswers: string,
];

/** Returns the newest responses first, one row each. `previous` is the last record of the previous page. */
export async function listExportRecords(
  database: Queryable,
  filter: ResponseFilter,
  limit: number,
  previous?: ExportRecord,
): Promise<ExportRecord[]> {
  const rows = await database.values<RecordRow>(sql`
    select id, version_id, status, submitted_at, utc_offset_minutes, language, device_name, (
      select concat(group_concat(question_id), '[', group_concat(value), ']')
      from ${answers} where response_id = ${responses.id}
    )
    from ${responses} where ${buildPageCondition(filter, previous)}
    order by ${sql.join(NEWEST_FIRST, sql`, `)} limit ${limit}`);

  // Most responses answer the same questions, so each distinct list of ids is split once.
  const splitIds = memoize((idList: string) => (idList === '' ? [] : idList.split(',')));
  return rows.map((row) => {
    const [id, versionId, status, submittedAt, utcOffsetMinutes, language, deviceName, text] = row;
    const arrayIndex = text.indexOf('[');
    const values = zipObject(
      splitIds(text.slice(0, arrayIndex)),
      parseAnswerValues(text.slice(arrayIndex)),
    );
    return { id, versionId, status, submittedAt, utcOffsetMinutes, language, deviceName, values };
  });
}

function buildPageCondition(filter: ResponseFilter, previous?: ExportRecord): SQL | undefined {
  if (previous === undefined) {
    return buildFilterCondition(filter);
  }
  const localDate = getLocalDate(previous.submittedAt, previous.utcOffsetMinutes);
  return buildNextPageCondition(filter, { ...previous, localDate });
}

function parseAnswerValues(json: string): AnswerValue[] {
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
