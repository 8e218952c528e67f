import {
  BACKUP_FORMAT_VERSION,
  getResponsePagePath,
  getResponsePageSize,
  MANIFEST_FILE_NAME,
} from '@form-kiosk/domain';
import type { BackupForm, BackupManifest, FormVersion } from '@form-kiosk/domain';
import { sumBy } from 'es-toolkit';
import { getBackupForm, listResponsesAfter } from '../../../database/backupRows';
import type { FormSummary } from '../../../database/formSummaries';
import { getPreferences } from '../../../database/preferences';
import type { TaskControl } from '../../../queries/useCancellableTask';
import type { AppServices } from '../../../services/AppServices';
import { ATTACHMENT_DIRECTORY, resolveDataPath } from '../../../storage/attachments';
import { mapAttachmentPaths } from './mapAttachmentPaths';
import { createProgressCounter } from '../../../queries/taskProgress';

export interface BackupSelection {
  kind: BackupManifest['kind'];
  forms: Pick<FormSummary, 'id' | 'responseCount'>[];
}

type BackupServices = Pick<AppServices, 'database' | 'files' | 'clock'>;

interface BackupJob extends BackupServices {
  kind: BackupManifest['kind'];
  outputDirectory: string;
  signal: AbortSignal;
  missingAttachmentCount: number;
  addProgress(responseCount: number): void;
}

/** Writes the contents of a backup into `outputDirectory`, one page of responses at a time. */
export async function writeBackupDirectory(
  services: BackupServices,
  { kind, forms }: BackupSelection,
  outputDirectory: string,
  control: TaskControl,
): Promise<{ missingAttachmentCount: number }> {
  const { database, files, clock } = services;
  const responseCount = sumBy(forms, (form) => form.responseCount);
  const addProgress = createProgressCounter(control, responseCount);
  const job: BackupJob = {
    ...services,
    kind,
    outputDirectory,
    signal: control.signal,
    missingAttachmentCount: 0,
    addProgress,
  };
  const manifest: BackupManifest = {
    formatVersion: BACKUP_FORMAT_VERSION,
    kind,
    createdAt: clock.getTime(),
    deviceName: (await getPreferences(database)).deviceName,
    forms: [],
  };

  await files.createDirectory(`${outputDirectory}/responses`);
  await files.createDirectory(`${outputDirectory}/${ATTACHMENT_DIRECTORY}`);
  for (const { id } of forms) {
    manifest.forms.push(await writeFormFiles(job, id));
  }
  const manifestJson = JSON.stringify(manifest);
  await files.writeFile(`${outputDirectory}/${MANIFEST_FILE_NAME}`, manifestJson, 'utf8');
  return { missingAttachmentCount: job.missingAttachmentCount };
}

async function writeFormFiles(job: BackupJob, formId: string): Promise<BackupForm> {
  const form = await getBackupForm(job.database, formId);
  const { logoPath } = form.kioskSettings;
  return {
    ...form,
    kioskSettings: {
      ...form.kioskSettings,
      logoPath: logoPath === null ? null : await copyAttachment(job, logoPath),
    },
    responsePageCount:
      job.kind === 'backup' ? await writeResponsePages(job, formId, form.versions) : 0,
  };
}

/** Returns the number of pages. */
async function writeResponsePages(
  job: BackupJob,
  formId: string,
  versions: FormVersion[],
): Promise<number> {
  const pageSize = getResponsePageSize(versions);
  let pageCount = 0;
  let page = await listResponsesAfter(job.database, formId, pageSize);
  while (page.length > 0) {
    job.signal.throwIfAborted();
    const responses = await mapAttachmentPaths(page, (path) => copyAttachment(job, path));
    const pagePath = `${job.outputDirectory}/${getResponsePagePath(formId, pageCount)}`;
    await job.files.writeFile(pagePath, JSON.stringify(responses), 'utf8');
    pageCount += 1;
    job.addProgress(page.length);
    page = await listResponsesAfter(job.database, formId, pageSize, page.at(-1));
  }
  return pageCount;
}

/** Returns null if the file is missing, so that one lost image does not prevent every backup. */
async function copyAttachment(job: BackupJob, attachmentPath: string): Promise<string | null> {
  job.signal.throwIfAborted();
  const sourcePath = resolveDataPath(job.files, attachmentPath);
  if (!(await job.files.hasPath(sourcePath))) {
    job.missingAttachmentCount += 1;
    return null;
  }
  await job.files.copyFile(sourcePath, `${job.outputDirectory}/${attachmentPath}`);
  return attachmentPath;
}
