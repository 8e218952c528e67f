import { getResponsePagePath, parseResponsePage } from '@form-kiosk/domain';
import type { BackupForm, FormResponse } from '@form-kiosk/domain';
import type { FileSystem } from '../../../services/FileSystem';

/** Returns `undefined` if the page is missing from `directory` or invalid. */
export async function readResponsePage(
  { files, directory }: { files: FileSystem; directory: string },
  form: BackupForm,
  pageIndex: number,
): Promise<FormResponse[] | undefined> {
  const path = `${directory}/${getResponsePagePath(form.id, pageIndex)}`;
  if (!(await files.hasPath(path))) {
    return undefined;
  }
  return parseResponsePage(await files.readFile(path, 'utf8'), form.versions);
}
