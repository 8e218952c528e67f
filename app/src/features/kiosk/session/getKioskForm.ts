import type { FormVersion, KioskSettings } from '@form-kiosk/domain';
import type { Queryable } from '../../../database/createDatabase';
import { getForm } from '../../../database/forms';
import { getFormVersion } from '../../../database/formVersions';
import { getKioskSettings } from '../../../database/kioskSettings';

export interface KioskForm {
  version: FormVersion;
  settings: KioskSettings;
}

export async function getKioskForm(database: Queryable, formId: string): Promise<KioskForm> {
  const { currentVersionId } = await getForm(database, formId);
  if (currentVersionId === null) {
    throw new Error(`Form has no published version: formId=${formId}`);
  }
  return {
    version: await getFormVersion(database, currentVersionId),
    settings: await getKioskSettings(database, formId),
  };
}
