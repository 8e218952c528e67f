import { listPhotoPaths } from '@form-kiosk/domain';
import { and, eq, isNotNull, type Column, type SQL } from 'drizzle-orm';
import { compact } from 'es-toolkit';
import type { Queryable } from './createDatabase';
import { answers, kioskConfigs, pendingResponses, responses } from './schema';

/** Returns the attachments that answers, pending responses and logos use, in one form or in all. */
export async function listAttachmentPaths(database: Queryable, formId?: string): Promise<string[]> {
  const matchForm = (column: Column): SQL | undefined =>
    formId === undefined ? undefined : eq(column, formId);

  const answerRows = await database
    .select({ attachmentPath: answers.attachmentPath })
    .from(answers)
    .innerJoin(responses, eq(responses.id, answers.responseId))
    .where(and(isNotNull(answers.attachmentPath), matchForm(responses.formId)));
  const pendingRows = await database
    .select({ inputs: pendingResponses.inputs })
    .from(pendingResponses)
    .where(matchForm(pendingResponses.formId));
  const configRows = await database
    .select({ settings: kioskConfigs.settings })
    .from(kioskConfigs)
    .where(matchForm(kioskConfigs.formId));

  return compact([
    ...answerRows.map((row) => row.attachmentPath),
    ...pendingRows.flatMap((row) => listPhotoPaths(row.inputs)),
    ...configRows.map((row) => row.settings.logoPath),
  ]);
}
