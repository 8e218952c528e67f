import type { KioskSettings } from '@form-kiosk/domain';
import { getKioskSettings, saveKioskSettings } from '../../../database/kioskSettings';
import { deleteAttachments } from '../../../storage/attachments';
import type { Storage } from '../../../storage/Storage';

/** Stores `settings`, then deletes the previous logo's file if they no longer refer to it. */
export async function replaceKioskSettings(
  { database, files }: Storage,
  formId: string,
  settings: KioskSettings,
): Promise<void> {
  const previousLogoPath = await database.runTransaction(async (transaction) => {
    const { logoPath } = await getKioskSettings(transaction, formId);
    await saveKioskSettings(transaction, formId, settings);
    return logoPath;
  });
  if (previousLogoPath !== null && previousLogoPath !== settings.logoPath) {
    await deleteAttachments(files, [previousLogoPath]);
  }
}
