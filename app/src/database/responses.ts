import type { FormResponse, ResponseFilter } from '@form-kiosk/domain';
import { and, eq, getTableColumns, gte, inArray, lte, type SQL } from 'drizzle-orm';
import { groupBy, keyBy, omit } from 'es-toolkit';
import type { Queryable } from './createDatabase';
import { answers, responses } from './schema';

const RESPONSE_COLUMNS = omit(getTableColumns(responses), ['localDate', 'searchText']);

export function buildFilterCondition(filter: ResponseFilter): SQL | undefined {
  const { formId, versionId, startDate, endDate } = filter;
  return and(
    eq(responses.formId, formId),
    versionId === undefined ? undefined : eq(responses.versionId, versionId),
    startDate === undefined ? undefined : gte(responses.localDate, startDate),
    endDate === undefined ? undefined : lte(responses.localDate, endDate),
  );
}

/** Returns the existing responses with their answers, in the order of `responseIds` (one page). */
export async function listResponsesByIds(
  database: Queryable,
  responseIds: string[],
): Promise<FormResponse[]> {
  const answerRows = await database
    .select()
    .from(answers)
    .where(inArray(answers.responseId, responseIds));
  // Reading this table last omits a response that is deleted between the two statements.
  const responseRows = await database
    .select(RESPONSE_COLUMNS)
    .from(responses)
    .where(inArray(responses.id, responseIds));

  const responsesById = keyBy(responseRows, (row) => row.id);
  const answersByResponseId = groupBy(answerRows, (row) => row.responseId);
  return responseIds.flatMap((id) => {
    const response = responsesById[id];
    const responseAnswers = (answersByResponseId[id] ?? []).map(({ responseId, ...rest }) => rest);
    return response === undefined ? [] : [{ ...response, answers: responseAnswers }];
  });
}

export async function findResponse(
  database: Queryable,
  responseId: string,
): Promise<FormResponse | undefined> {
  const [response] = await listResponsesByIds(database, [responseId]);
  return response;
}
