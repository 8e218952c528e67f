import { inspectArchive, listPassphraseCandidates } from '@form-kiosk/domain';
import type { TaskControl } from '../../../queries/useCancellableTask';
import type { AppServices } from '../../../services/AppServices';
import type { ExtractionOutcome } from '../../../services/Archiver';
import type { FileSystem } from '../../../services/FileSystem';
import { planRestore, type RestorePlan, type RestoreRefusal } from './planRestore';
import { createStepControl } from '../../../queries/taskProgress';

export interface OpenRequest {
  /** A private copy in the temporary directory. */
  archivePath: string;
  /** As typed. */
  passphrase?: string;
}

/**
 * Extracts and validates a backup, and changes no stored data. Whatever the result, the caller
 * calls `deleteBackupCopy` when it no longer needs the archive or the plan.
 */
export async function openBackup(
  services: AppServices,
  request: OpenRequest,
  control: TaskControl,
): Promise<RestorePlan | RestoreRefusal> {
  const entries = await services.archiver.readEntries(request.archivePath);
  if (entries === undefined) {
    return { problem: 'unreadable_archive' };
  }
  const layout = inspectArchive(entries);
  if ('problem' in layout) {
    return layout;
  }
  const missingByteCount = layout.requiredByteCount - (await services.files.getFreeByteCount());
  if (missingByteCount > 0) {
    return { problem: 'insufficient_space', missingByteCount };
  }
  if (request.passphrase === undefined && entries.some((entry) => entry.isEncrypted)) {
    return { problem: 'passphrase_required' };
  }

  const outcome = await extractBackup(services, request, createStepControl(control, 0, 0.4));
  if (outcome !== 'extracted') {
    return { problem: outcome === 'wrong_passphrase' ? outcome : 'damaged_content' };
  }
  const rootDirectory = getExtractionDirectory(request.archivePath) + layout.rootPath;
  return planRestore(services, rootDirectory, createStepControl(control, 0.4, 1));
}

/** Deletes the private copy of an archive and its decrypted contents. */
export async function deleteBackupCopy(files: FileSystem, archivePath: string): Promise<void> {
  await files.deletePath(getExtractionDirectory(archivePath));
  await files.deletePath(archivePath);
}

async function extractBackup(
  { archiver, files }: AppServices,
  { archivePath, passphrase: typedText }: OpenRequest,
  control: TaskControl,
): Promise<ExtractionOutcome> {
  const directory = getExtractionDirectory(archivePath);
  const candidates = typedText === undefined ? [undefined] : listPassphraseCandidates(typedText);
  for (const passphrase of candidates) {
    let outcome: ExtractionOutcome | undefined;
    try {
      await files.createDirectory(directory);
      outcome = await archiver.extractArchive({ archivePath, directory, passphrase, ...control });
    } finally {
      if (outcome !== 'extracted') {
        await files.deletePath(directory);
      }
    }
    if (outcome !== 'wrong_passphrase') {
      return outcome;
    }
  }
  return 'wrong_passphrase';
}

function getExtractionDirectory(archivePath: string): string {
  return `${archivePath}-contents`;
}
