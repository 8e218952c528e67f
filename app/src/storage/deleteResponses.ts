import type { FormResponse } from '@form-kiosk/domain';
import { inArray } from 'drizzle-orm';
import { chunk, groupBy, uniq } from 'es-toolkit';
import { adjustCounters, deleteZeroCounters } from '../database/counters';
import type { Queryable } from '../database/createDatabase';
import { getFormVersion } from '../database/formVersions';
import { listResponsesByIds } from '../database/responses';
import { responses } from '../database/schema';
import { purgeDeletedData } from './purgeDeletedData';
import type { Storage } from './Storage';

const PAGE_SIZE = 500;

/** Deletes the responses and updates the counters in one transaction, then deletes their files. */
export async function deleteResponses(storage: Storage, responseIds: string[]): Promise<void> {
  const attachmentPaths: string[] = [];
  await storage.database.runTransaction(async (transaction) => {
    const versionIds = new Set<string>();
    for (const pageIds of chunk(uniq(responseIds), PAGE_SIZE)) {
      const page = await listResponsesByIds(transaction, pageIds);
      await decrementCounters(transaction, page);
      await transaction.delete(responses).where(inArray(responses.id, pageIds));
      for (const response of page) {
        versionIds.add(response.versionId);
        attachmentPaths.push(...response.answers.flatMap((answer) => answer.attachmentPath ?? []));
      }
    }
    for (const versionId of versionIds) {
      await deleteZeroCounters(transaction, versionId);
    }
  });
  await purgeDeletedData(storage, attachmentPaths);
}

async function decrementCounters(transaction: Queryable, page: FormResponse[]): Promise<void> {
  const responsesByVersionId = groupBy(page, (response) => response.versionId);
  for (const [versionId, versionResponses] of Object.entries(responsesByVersionId)) {
    const { definition } = await getFormVersion(transaction, versionId);
    for (const response of versionResponses) {
      await adjustCounters(transaction, response, definition.questions, -1);
    }
  }
}
