import { listResponsesByIds } from '../src/database/responses';
import { responses } from '../src/database/schema';

/** Returns each stored response's status and its answer values by question id, oldest first. */
export async function listStoredResponses({ database }) {
  const rows = await database.select().from(responses).orderBy(responses.submittedAt);
  const storedResponses = await listResponsesByIds(
    database,
    rows.map((row) => row.id),
  );
  return storedResponses.map(({ status, answers }) => ({
    status,
    values: Object.fromEntries(answers.map(({ questionId, value }) => [questionId, value])),
  }));
}
