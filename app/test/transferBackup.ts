import { listFormSummaries } from '../src/database/formSummaries';
import { applyRestore } from '../src/features/backup/files/applyRestore';
import { deleteBackupCopy, openBackup } from '../src/features/backup/files/openBackup';
import { shareBackup } from '../src/features/backup/files/shareBackup';
import { getCurrentDate } from '../src/services/Clock';
import { createTaskControl } from './createTaskControl';

const ARCHIVE_PATH = '/temporary/picked';

/** Returns the bytes of a backup of every form. `request` overrides fields of `BackupRequest`. */
export async function createBackupFile(services, request = {}) {
  const forms = await listFormSummaries(services.database, getCurrentDate(services.clock));
  const defaults = { kind: 'backup', fileName: 'backup.zip', forms };
  await shareBackup(services, { ...defaults, ...request }, createTaskControl());
  return services.sharedFiles.at(-1).bytes;
}

/** Returns the `RestorePlan` or the `RestoreRefusal`. */
export async function openBackupFile(services, bytes, passphrase) {
  await deleteBackupCopy(services.files, ARCHIVE_PATH);
  await services.files.writeBytes(ARCHIVE_PATH, Uint8Array.from(bytes));
  return openBackup(services, { archivePath: ARCHIVE_PATH, passphrase }, createTaskControl());
}

export async function restoreBackupFile(services, bytes, passphrase) {
  const plan = await openBackupFile(services, bytes, passphrase);
  if ('problem' in plan) {
    throw new Error(`Backup was refused: problem=${plan.problem}`);
  }
  await applyRestore(services, plan, createTaskControl());
}

export async function transferBackup(source, target, request) {
  await restoreBackupFile(target, await createBackupFile(source, request));
}
