import { inArray, type SQL } from 'drizzle-orm';
import type { Queryable } from '../database/createDatabase';
import { responses } from '../database/schema';
import { forEachPage } from '../queries/taskProgress';
import type { TaskControl } from '../queries/useCancellableTask';

/**
 * Does the bulk of a form's cascade, which as one statement has no progress or cancellation.
 * It leaves the counters unchanged, so `transaction` must go on to delete the responses' forms.
 */
export async function startFormCascade(
  transaction: Queryable,
  control: TaskControl,
  condition?: SQL,
): Promise<void> {
  const rows = await transaction.select({ id: responses.id }).from(responses).where(condition);
  const responseIds = rows.map(({ id }) => id);
  await forEachPage(responseIds, control, async (pageIds) => {
    await transaction.delete(responses).where(inArray(responses.id, pageIds));
  });
}
