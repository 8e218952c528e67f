import { resolveLocale } from '@form-kiosk/domain';
import { getForm } from '../../database/forms';
import { getFormVersion } from '../../database/formVersions';
import { listPendingResponses } from '../../database/pendingResponses';
import type { AppServices } from '../../services/AppServices';
import type { EntryRecord } from './StaffEntry';

export const UNFINISHED_ENTRIES_QUERY_KEY = ['unfinishedEntries'];

/** Returns the most recently edited entry first. */
export async function listUnfinishedEntries({ database }: AppServices): Promise<EntryRecord[]> {
  const pendingResponses = await listPendingResponses(database, 'staff');
  return Promise.all(
    pendingResponses.map(async (pendingResponse) => {
      const { definition } = await getFormVersion(database, pendingResponse.versionId);
      return { definition, pendingResponse };
    }),
  );
}

export async function getUnfinishedEntry(
  services: AppServices,
  entryId: string,
): Promise<EntryRecord> {
  const entries = await listUnfinishedEntries(services);
  const entry = entries.find(({ pendingResponse }) => pendingResponse.id === entryId);
  if (entry === undefined) {
    throw new Error(`Unfinished entry not found: entryId=${entryId}`);
  }
  return entry;
}

/** Returns an entry on the form's current version. It has no row until its first change. */
export async function createBlankEntry(
  { database, clock, deviceInfo, generateId }: AppServices,
  formId: string,
): Promise<EntryRecord> {
  const { currentVersionId } = await getForm(database, formId);
  if (currentVersionId === null) {
    throw new Error(`Form is not published: formId=${formId}`);
  }
  const { definition } = await getFormVersion(database, currentVersionId);
  return {
    definition,
    pendingResponse: {
      id: generateId(),
      formId,
      versionId: currentVersionId,
      source: 'staff',
      language: definition.language,
      locale: resolveLocale(definition.language, deviceInfo.getLocale()),
      startedAt: clock.getTime(),
      lastActivityAt: clock.getTime(),
      utcOffsetMinutes: clock.getUtcOffsetMinutes(),
      currentQuestionId: null,
      inputs: {},
    },
  };
}
