import { mergeForm, type BackupForm } from '@form-kiosk/domain';
import {
  findFormWithVersions,
  listNewResponses,
  saveFormMerge,
} from '../../../database/backupRows';
import { saveFormBackupTime } from '../../../database/formBackups';
import { saveKioskSettings } from '../../../database/kioskSettings';
import { saveResponses } from '../../../database/saveResponse';
import type { TaskControl } from '../../../queries/useCancellableTask';
import type { AppServices } from '../../../services/AppServices';
import {
  ATTACHMENT_DIRECTORY,
  deleteAttachments,
  resolveDataPath,
} from '../../../storage/attachments';
import { mapAttachmentPaths } from './mapAttachmentPaths';
import { countResponsePages, type RestorePlan } from './planRestore';
import { readResponsePage } from './readResponsePage';
import { createProgressCounter } from '../../../queries/taskProgress';

type RestoreServices = Pick<AppServices, 'database' | 'files' | 'generateId'>;
type RestoreJob = RestoreServices & RestorePlan & Pick<TaskControl, 'signal'>;

/** Copies a file of the backup into the data directory, and returns its new attachment path. */
type ImportAttachment = (backupPath: string) => Promise<string>;

/**
 * Adds what the database lacks. Each form and each page of responses is one transaction, so an
 * interruption leaves consistent data, and repeating the restore completes it.
 */
export async function applyRestore(
  services: RestoreServices,
  plan: RestorePlan,
  control: TaskControl,
): Promise<void> {
  const job = { ...services, ...plan, signal: control.signal };
  const addProgress = createProgressCounter(control, countResponsePages(plan.manifest));
  for (const form of plan.manifest.forms) {
    await runImport(job, (importAttachment) => restoreForm(job, form, importAttachment));
    for (let pageIndex = 0; pageIndex < form.responsePageCount; pageIndex += 1) {
      await runImport(job, (importAttachment) =>
        restorePage(job, form, pageIndex, importAttachment),
      );
      addProgress(1);
    }
  }
}

/** Runs one transaction, and deletes the attachments that it imported if it fails. */
async function runImport(
  { files, directory, generateId, signal }: RestoreJob,
  commitRows: (importAttachment: ImportAttachment) => Promise<void>,
): Promise<void> {
  const importedPaths: string[] = [];
  signal.throwIfAborted();
  try {
    await commitRows(async (backupPath) => {
      signal.throwIfAborted();
      // The backup never chooses the stored name, so it cannot overwrite or claim an existing file.
      const attachmentPath = `${ATTACHMENT_DIRECTORY}/${generateId()}.${backupPath.split('.').at(-1)}`;
      importedPaths.push(attachmentPath);
      await files.copyFile(`${directory}/${backupPath}`, resolveDataPath(files, attachmentPath));
      return attachmentPath;
    });
  } catch (error) {
    await deleteAttachments(files, importedPaths);
    throw error;
  }
}

function restoreForm(
  { database, manifest }: RestoreJob,
  form: BackupForm,
  importAttachment: ImportAttachment,
): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const merge = mergeForm(form, await findFormWithVersions(transaction, form.id));
    await saveFormMerge(transaction, merge);
    if (!merge.isNewForm) {
      return;
    }
    const { logoPath } = form.kioskSettings;
    await saveKioskSettings(transaction, form.id, {
      ...form.kioskSettings,
      logoPath: logoPath === null ? null : await importAttachment(logoPath),
    });
    if (manifest.kind === 'backup') {
      await saveFormBackupTime(transaction, form.id, manifest.createdAt);
    }
  });
}

async function restorePage(
  job: RestoreJob,
  form: BackupForm,
  pageIndex: number,
  importAttachment: ImportAttachment,
): Promise<void> {
  const page = await readResponsePage(job, form, pageIndex);
  if (page === undefined) {
    throw new Error(`Validated page is unreadable: formId=${form.id}, pageIndex=${pageIndex}`);
  }
  const newResponses = await listNewResponses(job.database, page);
  await saveResponses(job.database, await mapAttachmentPaths(newResponses, importAttachment));
}
