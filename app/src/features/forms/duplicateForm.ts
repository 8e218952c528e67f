import { copyDefinition, LIMITS, truncateCodePoints } from '@form-kiosk/domain';
import { getForm, saveDraft } from '../../database/forms';
import { getKioskSettings, saveKioskSettings } from '../../database/kioskSettings';
import type { AppServices } from '../../services/AppServices';
import { ATTACHMENT_DIRECTORY, resolveDataPath } from '../../storage/attachments';

const TITLE_SUFFIX = ' (copy)';

/** Copies the working copy and the kiosk settings to a new draft, and returns its id. */
export async function duplicateForm(services: AppServices, sourceFormId: string): Promise<string> {
  const { database, clock, generateId } = services;
  const { title, draft } = await getForm(database, sourceFormId);
  const settings = await getKioskSettings(database, sourceFormId);

  const formId = generateId();
  const definition = {
    ...copyDefinition(draft, generateId),
    title: truncateCodePoints(title, LIMITS.titleLength - TITLE_SUFFIX.length) + TITLE_SUFFIX,
  };
  const logoPath = settings.logoPath && (await copyLogo(services, settings.logoPath));
  await database.runTransaction(async (transaction) => {
    await saveDraft(transaction, { formId, definition, now: clock.getTime() });
    await saveKioskSettings(transaction, formId, { ...settings, logoPath });
  });
  return formId;
}

/** Each form owns its logo file, because deleting a form deletes that file. */
async function copyLogo({ files, generateId }: AppServices, sourcePath: string): Promise<string> {
  const extension = sourcePath.slice(sourcePath.lastIndexOf('.'));
  const logoPath = `${ATTACHMENT_DIRECTORY}/${generateId()}${extension}`;
  await files.copyFile(resolveDataPath(files, sourcePath), resolveDataPath(files, logoPath));
  return logoPath;
}
