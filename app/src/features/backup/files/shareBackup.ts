import { buildFileName, exceedsBackupLimits, truncateCodePoints } from '@form-kiosk/domain';
import type { LocalDate } from '@form-kiosk/domain';
import { recordBackup } from '../../../database/formBackups';
import type { TaskControl } from '../../../queries/useCancellableTask';
import type { AppServices } from '../../../services/AppServices';
import { shareTemporaryFile } from '../../../storage/shareTemporaryFile';
import type { ShareResult, WrittenFile } from '../../../storage/shareTemporaryFile';
import { createStepControl } from '../../../queries/taskProgress';
import { writeBackupDirectory, type BackupSelection } from './writeBackupDirectory';

/** Leaves room in the file name for the device name, which tells several devices' backups apart. */
const MAX_TITLE_LENGTH = 28;

export interface BackupRequest extends BackupSelection {
  fileName: string;
  /** Without it, the file is not encrypted. */
  passphrase?: string;
}

export class BackupLimitError extends Error {}

export function buildBackupFileName(title: string, deviceName: string, today: LocalDate): string {
  const name = `${truncateCodePoints(title, MAX_TITLE_LENGTH)} ${deviceName}`;
  return buildFileName(name, `backup-${today}`, 'zip');
}

/** Writes the file and opens the share sheet. Only a backup that was shared is recorded. */
export async function shareBackup(
  services: AppServices,
  request: BackupRequest,
  control: TaskControl,
): Promise<ShareResult> {
  const startedAt = services.clock.getTime();
  const result = await shareTemporaryFile(services, control.signal, (outputDirectory) =>
    writeArchive(services, request, outputDirectory, control),
  );
  if (result.outcome === 'shared' && request.kind === 'backup') {
    const formIds = request.forms.map(({ id }) => id);
    await recordBackup(services.database, formIds, startedAt);
  }
  return result;
}

async function writeArchive(
  services: AppServices,
  request: BackupRequest,
  outputDirectory: string,
  control: TaskControl,
): Promise<WrittenFile> {
  const { files, archiver } = services;
  const directory = `${outputDirectory}/contents`;
  const archivePath = `${outputDirectory}/${request.fileName}`;

  const { missingAttachmentCount } = await writeBackupDirectory(
    services,
    request,
    directory,
    createStepControl(control, 0, 0.6),
  );
  await archiver.createArchive({
    archivePath,
    directory,
    passphrase: request.passphrase,
    ...createStepControl(control, 0.6, 1),
  });
  await files.deletePath(directory);

  // A file that Restore would refuse must never pass for a backup.
  const entries = await archiver.readEntries(archivePath);
  if (entries === undefined) {
    throw new Error(`Written archive is unreadable: kind=${request.kind}`);
  }
  if (exceedsBackupLimits(entries)) {
    throw new BackupLimitError(`Backup exceeds BACKUP_LIMITS: entryCount=${entries.length}`);
  }
  return { path: archivePath, mimeType: 'application/zip', missingAttachmentCount };
}
