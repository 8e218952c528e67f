import { hasKioskPin } from '../../database/kioskPins';
import { listPendingResponses } from '../../database/pendingResponses';
import { getPreferences, updatePreferences } from '../../database/preferences';
import { logError } from '../../logError';
import { abandonResponse } from '../../storage/finishResponse';
import type { Storage } from '../../storage/Storage';

/** Stores each kiosk response that a restart interrupted. One that fails stays for the next start. */
export async function recoverKioskResponses(storage: Storage): Promise<void> {
  for (const pendingResponse of await listPendingResponses(storage.database, 'kiosk')) {
    await abandonResponse(storage, pendingResponse).catch((error: unknown) =>
      logError(`Recovering a response failed: responseId=${pendingResponse.id}`, error),
    );
  }
}

/** Only a kiosk with a PIN continues after a restart. */
export async function closeKioskWithoutPin({ database }: Storage): Promise<void> {
  const { activeKioskFormId } = await getPreferences(database);
  if (activeKioskFormId !== null && !(await hasKioskPin(database, activeKioskFormId))) {
    await updatePreferences(database, { activeKioskFormId: null });
  }
}
