import {
  getRetentionCutoff,
  MANIFEST_FILE_NAME,
  mergeForm,
  parseManifest,
} from '@form-kiosk/domain';
import type { BackupForm, BackupManifest, FormMerge, RestoreProblem } from '@form-kiosk/domain';
import { isEqual, sumBy } from 'es-toolkit';
import {
  findFormWithVersions,
  hasFormVersion,
  listNewResponses,
} from '../../../database/backupRows';
import { findRetentionPolicy } from '../../../database/retentionPolicies';
import type { TaskControl } from '../../../queries/useCancellableTask';
import type { AppServices } from '../../../services/AppServices';
import type { FileSystem } from '../../../services/FileSystem';
import { ATTACHMENT_DIRECTORY } from '../../../storage/attachments';
import { readResponsePage } from './readResponsePage';
import { createProgressCounter } from '../../../queries/taskProgress';

interface ResponseCounts {
  responseCount: number;
  newResponseCount: number;
  /** The new responses that this device's retention policy will delete again. */
  expiredResponseCount: number;
}

export type FormChange = FormMerge & ResponseCounts;

export interface RestorePlan {
  /** Holds the extracted backup. */
  directory: string;
  manifest: BackupManifest;
  changes: FormChange[];
}

export interface RestoreRefusal {
  problem: RestoreProblem;
  /** Present for `insufficient_space`. */
  missingByteCount?: number;
}

type PlanServices = Pick<AppServices, 'database' | 'files' | 'clock'>;

interface PlanJob extends PlanServices {
  directory: string;
  /** The backup's attachments that no answer or logo has referred to yet. */
  unclaimedPaths: Set<string>;
  signal: AbortSignal;
  addProgress(pageCount: number): void;
}

/** Validates the whole backup in `directory` and compares it with the database. It only reads. */
export async function planRestore(
  services: PlanServices,
  directory: string,
  control: TaskControl,
): Promise<RestorePlan | RestoreRefusal> {
  const { files } = services;
  const manifest = parseManifest(
    await files.readFile(`${directory}/${MANIFEST_FILE_NAME}`, 'utf8'),
  );
  if ('problem' in manifest) {
    return manifest;
  }
  const job: PlanJob = {
    ...services,
    directory,
    unclaimedPaths: new Set(await listBackupAttachments(files, directory)),
    signal: control.signal,
    addProgress: createProgressCounter(control, countResponsePages(manifest)),
  };

  const changes: FormChange[] = [];
  for (const form of manifest.forms) {
    const change = await planFormChange(job, form);
    if ('problem' in change) {
      return change;
    }
    changes.push(change);
  }
  return { directory, manifest, changes };
}

export function countResponsePages({ forms }: BackupManifest): number {
  return sumBy(forms, (form) => form.responsePageCount);
}

async function listBackupAttachments(files: FileSystem, directory: string): Promise<string[]> {
  const path = `${directory}/${ATTACHMENT_DIRECTORY}`;
  const entries = (await files.hasPath(path)) ? await files.listDirectory(path) : [];
  return entries
    .filter((entry) => !entry.isDirectory)
    .map((entry) => `${ATTACHMENT_DIRECTORY}/${entry.name}`);
}

async function planFormChange(
  job: PlanJob,
  form: BackupForm,
): Promise<FormChange | RestoreRefusal> {
  const merge = mergeForm(form, await findFormWithVersions(job.database, form.id));
  if (await hasVersionConflict(job, form, merge)) {
    return { problem: 'conflicting_version' };
  }
  const counts = await countResponses(job, form);
  if (counts === undefined || !claimAttachment(job, form.kioskSettings.logoPath)) {
    return { problem: 'damaged_content' };
  }
  return { ...merge, ...counts };
}

/** A version conflicts if its id is stored with other content or in another form. */
async function hasVersionConflict(
  { database }: PlanJob,
  form: BackupForm,
  merge: FormMerge,
): Promise<boolean> {
  for (const { id } of merge.newVersions) {
    if (await hasFormVersion(database, id)) {
      return true;
    }
  }
  const versionsById = new Map(merge.versions.map((version) => [version.id, version]));
  return form.versions.some((version) => !isEqual(version, versionsById.get(version.id)));
}

/** Returns `undefined` if a page or an attachment is invalid. */
async function countResponses(job: PlanJob, form: BackupForm): Promise<ResponseCounts | undefined> {
  const policy = await findRetentionPolicy(job.database, form.id);
  const cutoff = policy ? getRetentionCutoff(policy.retentionDays, job.clock.getTime()) : -Infinity;
  const counts = { responseCount: 0, newResponseCount: 0, expiredResponseCount: 0 };

  for (let pageIndex = 0; pageIndex < form.responsePageCount; pageIndex += 1) {
    job.signal.throwIfAborted();
    const page = await readResponsePage(job, form, pageIndex);
    const hasOwnAttachments = page
      ?.flatMap((response) => response.answers)
      .every((answer) => claimAttachment(job, answer.attachmentPath));
    if (page === undefined || !hasOwnAttachments) {
      return undefined;
    }
    const newResponses = await listNewResponses(job.database, page);
    const expiredResponses = newResponses.filter(({ submittedAt }) => submittedAt < cutoff);
    counts.responseCount += page.length;
    counts.newResponseCount += newResponses.length;
    counts.expiredResponseCount += expiredResponses.length;
    job.addProgress(1);
  }
  return counts;
}

/** Returns false if the backup lacks the file, or if another answer or logo already claimed it. */
function claimAttachment({ unclaimedPaths }: PlanJob, attachmentPath: string | null): boolean {
  return attachmentPath === null || unclaimedPaths.delete(attachmentPath);
}
